import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale, useToday } from '@/context/session';
import { addDays, type CalendarDate, type IsoDate, weekOf } from '@/planner/day/day';
import { formatDate, formatDateSpan } from '@/planner/text/format';
import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Cluster } from '@/ui/Stack';

import { GUTTER, Screen } from '../layout/Screen';
import { SyncNotice } from '../sources/SyncNotice';
import { DayView } from './DayView';
import { WeekView } from './WeekView';

const SPANS = [
  { value: 'day', text: 'Day' },
  { value: 'week', text: 'Week' },
] as const;

export function Calendar(): ReactNode {
  const locale = useLocale();
  const today: IsoDate = useToday();
  // Null follows the date, for a screen that is left open overnight.
  const [chosen, setDate] = useState<CalendarDate | null>(null);
  const date = chosen ?? today;
  const [span, setSpan] = useState<'day' | 'week'>('day');
  const week = weekOf(date, locale.firstWeekday);
  const step = span === 'day' ? 1 : 7;
  const subtitle =
    span === 'day'
      ? formatDate(locale, date, 'long', today)
      : formatDateSpan(locale, week[0] ?? date, week[6] ?? date, today);

  const move = (days: number): void => setDate((from) => addDays(from ?? today, days));
  const openDay = (day: CalendarDate): void => {
    setDate(day);
    setSpan('day');
  };

  return (
    <Screen title="Calendar" subtitle={subtitle}>
      <Cluster style={styles.controls}>
        <Choice label="Show" options={SPANS} value={span} onChange={setSpan} />
        <Cluster gap={0}>
          <IconButton icon="back" label={`Previous ${span}`} pages onPress={() => move(-step)} />
          <Button text="Today" surface="plain" onPress={() => setDate(null)} />
          <IconButton icon="forward" label={`Next ${span}`} pages onPress={() => move(step)} />
        </Cluster>
      </Cluster>
      <View style={styles.notice}>
        <SyncNotice of="anything" />
      </View>
      {span === 'day' ? (
        <DayView key={date} date={date} />
      ) : (
        <WeekView key={week[0]} dates={week} onOpen={openDay} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', paddingHorizontal: GUTTER, paddingBottom: 4 },
  notice: { paddingHorizontal: GUTTER },
});
