import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocus, useLines } from '@/context/queries';
import type { PlannerDay } from '@/planner/day/day';
import { displayTitle } from '@/planner/tasks/task';
import { CheckMark } from '@/ui/CheckMark';
import { Sheet } from '@/ui/Sheet';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { ROW } from '@/ui/theme/shapes';

import { DayLines } from '../today/DayLines';

/** A day as it ended. Nothing here can be changed. */
export function PastDaySheet({ date, title }: { date: PlannerDay; title: string }): ReactNode {
  const lines = useLines(date);
  const cards = useFocus(date);
  if (!lines || !cards) return null;
  return (
    <Sheet title={title}>
      <DayLines lines={lines} />
      {cards.length === 0 ? (
        <Text tone="accent">This check-in was not finished. These are the words it had.</Text>
      ) : (
        <Section title="Focus 4">
          {cards.map(({ slot, titleAtSelection, doneAtEndOfDay }) => (
            <View key={slot} accessible style={styles.task}>
              <CheckMark checked={doneAtEndOfDay} />
              <Text style={styles.title}>{displayTitle({ title: titleAtSelection })}</Text>
              <Text kind="caption" tone="accent">
                {doneAtEndOfDay ? 'Completed' : 'Left open'}
              </Text>
            </View>
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ task: { ...ROW, gap: 12, minHeight: 32 }, title: { flex: 1 } });
