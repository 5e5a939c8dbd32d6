import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayCommands, useCommands, useShownDone } from '@/context/commands';
import { useToday } from '@/context/session';
import { cardTitle, type FocusCard, isTicked } from '@/planner/check-in/focus';
import { Button, IconButton } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import type { TappableProps } from '@/ui/Tappable/surfaces';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { useColumns } from './columns';
import { DropTarget } from './DropTarget';
import { useOpenTaskForm } from '../forms/open-task-form';
import { SwapSheet } from '../picker/SwapSheet';
import { TaskText, useTaskWords } from '../tasks/TaskText';

const RING = <CheckMark checked={false} />;
const TICK = <CheckMark checked />;

type TickProps = Pick<TappableProps, 'label' | 'onLongPress' | 'style' | 'children'> & {
  card: FocusCard;
};

/**
 * All that a tick draws again before it is stored. Both marks are there already, so its first frame
 * needs no layout.
 */
function Tick({ card, children, ...tappable }: TickProps): ReactNode {
  const date = useToday();
  const { perform } = useCommands();
  const done = useShownDone(card.task.id, isTicked(card));
  return (
    <Tappable
      {...tappable}
      role="checkbox"
      checked={done}
      wide
      onPress={() => perform(dayCommands.tickCard(date, card.task.id, !done))}
    >
      <View>
        {RING}
        <View style={done ? styles.shownTick : styles.hiddenTick}>{TICK}</View>
      </View>
      {children}
    </Tappable>
  );
}

/** One of the Focus 4. Where it is narrow, its buttons go under the title and leave it the width. */
export function SlotCard({ card, handle }: { card: FocusCard; handle: ReactNode }): ReactNode {
  const { task, slot } = card;
  const date = useToday();
  const { split, broadCards } = useColumns();
  const { textScale } = useBreakpoints();
  const words = useTaskWords(task);
  const sheets = useSheets();
  const openForm = useOpenTaskForm();
  const edit = (): void => openForm(task);
  const swap = (): void => sheets.open(<SwapSheet date={date} slot={slot} />);

  if (task.deleted) {
    return (
      <DropTarget slot={slot} accepts={split} empty>
        <View style={styles.line}>
          {handle}
          <Cluster style={[styles.beside, styles.removed]}>
            <Text tone="accent">{cardTitle(card)}</Text>
            <Button text="Pick replacement" onPress={swap} />
          </Cluster>
        </View>
      </DropTarget>
    );
  }

  const tick = (
    <Tick
      card={card}
      label={words.label}
      onLongPress={edit}
      style={[styles.main, broadCards ? styles.beside : styles.above]}
    >
      <TaskText
        words={words}
        struck={isTicked(card)}
        large={broadCards}
        lines={Math.round(3 * textScale)}
      />
    </Tick>
  );
  return (
    <DropTarget slot={slot} accepts={split}>
      {!broadCards && tick}
      <View style={styles.line}>
        {handle}
        {broadCards ? tick : <View style={styles.spacer} />}
        <IconButton icon="pencil" label={`Edit ${words.title}`} onPress={edit} />
        <IconButton icon="swap" label={`Swap ${words.title}`} onPress={swap} />
      </View>
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  line: { ...ROW, paddingHorizontal: 4 },
  main: { ...ROW, gap: 12, borderRadius: RADIUS.card - 2 },
  beside: { flex: 1, minHeight: 62, paddingHorizontal: 8, paddingVertical: 6 },
  above: { minHeight: TARGET, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 2 },
  shownTick: { position: 'absolute' },
  hiddenTick: { position: 'absolute', opacity: 0 },
  spacer: { flex: 1 },
  removed: { justifyContent: 'space-between' },
});
