import { dequal } from 'dequal';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { usePastDay } from '@/context/history';
import { useLocale, useToday } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { liveOutcome, outcomeWords, slotOutcome, type SlotOutcome } from '@/planner/day/history';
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
        <Text kind="caption" tone="quiet">
          {outcomeWords(outcome, dayEnded)}
        </Text>
      </View>
    </View>
  );
}

type PagerProps = { name: string; icon: IconName; disabled: boolean; onPress(): void };

function Pager({ name, icon, ...rest }: PagerProps): ReactNode {
  const button = { ...rest, pages: true, style: styles.turn };
  return useBreakpoints().tight ? (
    <IconButton {...button} icon={icon} label={name} surface={rest.disabled ? 'plain' : 'filled'} />
  ) : (
    <Button {...button} text={name} />
  );
}

/** A day as it ended, or as it stands. Nothing here can be changed. */
export function PastDaySheet({ first }: { first: PlannerDay }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const [turn, setTurn] = useState({ from: first, pages: 0 });
  const day = usePastDay(turn);
  const name = day && formatDate(locale, day.date, 'long', today);
  const turned = Boolean(day?.turn.pages);
  useEffect(() => {
    if (name && turned) announce(name);
  }, [name, turned]);
  if (!day || !name) return null;

  const dayEnded = day.date !== today;
  // Taps that come before their day has been read add up.
  const page = (pages: number): void =>
    setTurn((asked) =>
      dequal(asked, day.turn)
        ? { from: day.date, pages }
        : { ...asked, pages: asked.pages + pages },
    );

  // Tall, so that Previous and Next stay under the finger from one day to the next.
  return (
    <Sheet tall title={name}>
      <ScrollView key={day.date} tabIndex={0} contentContainerStyle={styles.page}>
        <DayLines lines={day.lines} />
        {day.cards.length === 0 ? (
          <Text tone="quiet">This check-in was not finished. These are the words it had.</Text>
        ) : (
          <Section title="Focus 4">
            {day.cards.map((card) => (
              <TaskRecord
                key={card.slot}
                title={card.titleAtSelection}
                outcome={dayEnded ? slotOutcome(card) : liveOutcome(card)}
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
        <Pager name="Previous" icon="back" disabled={!day.previous} onPress={() => page(-1)} />
        <Pager name="Next" icon="forward" disabled={!day.next} onPress={() => page(1)} />
      </Cluster>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  page: { gap: 24 },
  task: { ...ROW, gap: 12, minHeight: 32 },
  words: { flex: 1 },
  inLine: { ...ROW, gap: 12 },
  turns: { paddingBottom: 22 },
  turn: { flex: 1 },
});
