import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePastDay } from '@/context/history';
import { useLocale, useToday } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { outcomeWords, type SlotOutcome, slotOutcome } from '@/planner/day/history';
import { displayTitle } from '@/planner/tasks/task';
import { formatDate } from '@/planner/text/format';
import { announce } from '@/ui/announce';
import { Button, IconButton } from '@/ui/Button';
import { CheckMark } from '@/ui/CheckMark';
import type { IconName } from '@/ui/Icon/paths';
import { Sheet } from '@/ui/Sheet';
import { Cluster, Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { ROW } from '@/ui/theme/shapes';

import { DayLines } from '../today/DayLines';

type RecordProps = { title: string; outcome: SlotOutcome; dayEnded: boolean };

function TaskRecord({ title, outcome, dayEnded }: RecordProps): ReactNode {
  const { tight } = useBreakpoints();
  return (
    <View accessible style={styles.task}>
      <CheckMark checked={outcome === 'done'} />
      <View style={[styles.words, !tight && styles.inLine]}>
        <Text style={!tight && styles.words}>{displayTitle({ title })}</Text>
        <Text kind="caption" tone="accent">
          {outcomeWords(outcome, dayEnded)}
        </Text>
      </View>
    </View>
  );
}

type TurnProps = {
  name: string;
  icon: IconName;
  to: PlannerDay | null;
  onTurn(to: PlannerDay): void;
};

function Turn({ name, icon, to, onTurn }: TurnProps): ReactNode {
  const button = { disabled: !to, style: styles.turn, onPress: () => void (to && onTurn(to)) };
  return useBreakpoints().tight ? (
    <IconButton {...button} icon={icon} label={name} surface={to ? 'filled' : 'plain'} />
  ) : (
    <Button {...button} text={name} />
  );
}

/** A day as it ended, or as it stands. Nothing here can be changed. */
export function PastDaySheet({ first }: { first: PlannerDay }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const [wanted, setWanted] = useState(first);
  const day = usePastDay(wanted);
  if (!day) return null;

  const dayEnded = day.date !== today;
  const nameOf = (date: PlannerDay): string => formatDate(locale, date, 'long', today);
  const turn = (date: PlannerDay): void => {
    setWanted(date);
    announce(nameOf(date));
  };

  // Tall, so that Previous and Next stay under the finger from one day to the next.
  return (
    <Sheet tall title={nameOf(day.date)}>
      <ScrollView key={day.date} tabIndex={0} contentContainerStyle={styles.page}>
        <DayLines lines={day.lines} />
        {day.cards.length === 0 ? (
          <Text tone="accent">This check-in was not finished. These are the words it had.</Text>
        ) : (
          <Section title="Focus 4">
            {day.cards.map((card) => (
              <TaskRecord
                key={card.slot}
                title={card.titleAtSelection}
                outcome={slotOutcome(card)}
                dayEnded={dayEnded}
              />
            ))}
          </Section>
        )}
        {day.swappedOut.length > 0 && (
          <Section title="Also finished">
            {day.swappedOut.map((title, index) => (
              <TaskRecord key={index} title={title} outcome="done" dayEnded={dayEnded} />
            ))}
          </Section>
        )}
      </ScrollView>
      <Cluster style={styles.turns}>
        <Turn name="Previous" icon="back" to={day.previous} onTurn={turn} />
        <Turn name="Next" icon="forward" to={day.next} onTurn={turn} />
      </Cluster>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { gap: 18 },
  task: { ...ROW, gap: 12, minHeight: 32 },
  words: { flex: 1 },
  inLine: { ...ROW, gap: 12 },
  turns: { paddingBottom: 22 },
  turn: { flex: 1 },
});
