import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayCommands, useCommands, useShownDone } from '@/context/commands';
import { useToday } from '@/context/session';
import { cardTitle, type FocusCard, isTicked } from '@/planner/check-in/focus';
import { displayTitle } from '@/planner/tasks/task';
import { Button, IconButton } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { useColumns } from './columns';
import { DropTarget } from './DropTarget';
import { useOpenTaskForm } from '../forms/open-task-form';
import { SwapSheet } from '../picker/SwapSheet';
import { TaskText, useTaskWords } from '../tasks/TaskText';

type TickProps = { card: FocusCard; broad: boolean; onEdit(): void };

/** All that a tick draws again before it is stored. */
function Tick({ card, broad, onEdit }: TickProps): ReactNode {
  const { task } = card;
  const date = useToday();
  const { perform } = useCommands();
  const { textScale } = useBreakpoints();
  const words = useTaskWords(task);
  const done = useShownDone(task.id, isTicked(card));
  return (
    <Tappable
      role="checkbox"
      label={words.label}
      checked={done}
      wide
      onPress={() => perform(dayCommands.tickCard(date, task.id, !done))}
      onLongPress={onEdit}
      style={[styles.main, broad ? styles.beside : styles.above]}
    >
      <CheckMark checked={done} />
      <TaskText words={words} struck={done} large={broad} lines={Math.round(3 * textScale)} />
    </Tappable>
  );
}

/** One of the Focus 4. Where it is narrow, its buttons go under the title and leave it the width. */
export function SlotCard({ card, handle }: { card: FocusCard; handle: ReactNode }): ReactNode {
  const { task, slot } = card;
  const date = useToday();
  const { split, broadCards } = useColumns();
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

  const tick = <Tick card={card} broad={broadCards} onEdit={edit} />;
  return (
    <DropTarget slot={slot} accepts={split}>
      {!broadCards && tick}
      <View style={styles.line}>
        {handle}
        {broadCards ? tick : <View style={styles.spacer} />}
        <IconButton icon="pencil" label={`Edit ${displayTitle(task)}`} onPress={edit} />
        <IconButton icon="swap" label={`Swap ${displayTitle(task)}`} onPress={swap} />
      </View>
    </DropTarget>
  );
}

const styles = StyleSheet.create({
  line: { ...ROW, paddingHorizontal: 4 },
  main: { ...ROW, gap: 12, borderRadius: RADIUS.card - 2 },
  beside: { flex: 1, minHeight: 62, paddingHorizontal: 8, paddingVertical: 6 },
  above: { minHeight: TARGET, paddingHorizontal: 14, paddingTop: 12, paddingBottom: 2 },
  spacer: { flex: 1 },
  removed: { justifyContent: 'space-between' },
});
