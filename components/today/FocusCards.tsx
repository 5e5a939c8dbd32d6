import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { dayCommands, useCommands, useShownDone } from '@/context/commands';
import { cardTitle, type FocusCard, isFocusComplete, isTicked } from '@/planner/check-in/focus';
import type { PlannerDay } from '@/planner/day/day';
import { Button, IconButton } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import { Notice } from '@/ui/Notice';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster, Section, Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADIUS, ROW, TARGET } from '@/ui/theme/shapes';

import { DropTarget } from './DropTarget';
import { useOpenTaskForm } from '../forms/open-task-form';
import { SwapSheet } from '../picker/SwapSheet';
import { TaskText, useTaskWords } from '../tasks/TaskText';

type CardProps = { date: PlannerDay; card: FocusCard };

function TaskCard({ date, card }: CardProps): ReactNode {
  const { task } = card;
  const { perform } = useCommands();
  const openForm = useOpenTaskForm();
  const words = useTaskWords(task);
  const { ample } = useBreakpoints();
  const done = useShownDone(task.id, isTicked(card));
  return (
    <>
      <Tappable
        role="checkbox"
        label={words.label}
        checked={done}
        wide
        onPress={() => perform(dayCommands.tickCard(date, task.id, !done))}
        onLongPress={() => openForm(task)}
        style={styles.main}
      >
        <CheckMark checked={done} />
        <TaskText words={words} struck={done} large={ample} />
      </Tappable>
      <IconButton
        icon="pencil"
        label={`Edit ${words.title}`}
        onPress={() => openForm(task)}
        style={styles.edit}
      />
    </>
  );
}

function RemovedCard({ date, card }: CardProps): ReactNode {
  const sheets = useSheets();
  return (
    <Cluster style={[styles.main, styles.removed]}>
      <Text tone="accent">{cardTitle(card)}</Text>
      <Button
        text="Pick replacement"
        onPress={() => sheets.open(<SwapSheet date={date} slot={card.slot} />)}
      />
    </Cluster>
  );
}

type Props = { date: PlannerDay; cards: readonly FocusCard[]; acceptDrops: boolean };

export function FocusCards({ date, cards, acceptDrops }: Props): ReactNode {
  return (
    <Section title="Focus 4">
      {cards.map((card) => (
        <DropTarget
          key={card.slot}
          slot={card.slot}
          accepts={acceptDrops}
          empty={card.task.deleted}
        >
          {card.task.deleted ? (
            <RemovedCard date={date} card={card} />
          ) : (
            <TaskCard date={date} card={card} />
          )}
        </DropTarget>
      ))}
      {isFocusComplete(cards) && (
        <Notice text="All four are done. The rest of the day is yours." centered />
      )}
    </Section>
  );
}

/** The four slots in little room, to drop a task on. */
export function SlotTray({ cards }: Pick<Props, 'cards'>): ReactNode {
  return (
    <Stack gap={6}>
      {cards.map((card) => (
        <DropTarget key={card.slot} slot={card.slot} accepts>
          <View style={[styles.main, styles.compact]}>
            <CheckMark checked={false} number={card.slot} />
            <Text numberOfLines={1} style={styles.title}>
              {cardTitle(card)}
            </Text>
          </View>
        </DropTarget>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  main: {
    ...ROW,
    flex: 1,
    gap: 14,
    minHeight: 70,
    paddingLeft: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.card - 2,
  },
  edit: { marginRight: 6 },
  removed: { justifyContent: 'space-between', paddingRight: 10 },
  compact: { minHeight: TARGET, paddingVertical: 0, paddingRight: 16 },
  title: { flex: 1 },
});
