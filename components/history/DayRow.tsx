import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale, useToday } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { checkInWords, type HistoryEntry } from '@/planner/day/history';
import { formatDate, formatDateSpan, formatMonth } from '@/planner/text/format';
import { Icon } from '@/ui/Icon';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { FILL } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

import { styles } from './day-styles';
import { PastDaySheet } from './PastDaySheet';

/** A morning's words beside its date. */
export function DayRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { date, complete, gratitudes, excitement } = entry;
  const sheets = useSheets();
  const locale = useLocale();
  const today = useToday();
  const { narrow, tight } = useBreakpoints();
  const status = checkInWords(complete);
  const weekday = formatDate(locale, date, 'weekday', today);
  // A phone has no room for a third column.
  const underDate = narrow && complete;
  return (
    <Tappable
      label={`${formatDate(locale, date, 'long', today)}, ${status}`}
      subject={date}
      wide
      onPress={() => sheets.open(<PastDaySheet first={date} />)}
      style={[styles.row, !tight && styles.beside]}
    >
      <Text kind="caption" tone="quiet" style={!tight && styles.date}>
        <Text kind="heading" tone="accent">
          {formatDate(locale, date, 'day', today)}
        </Text>
        {tight ? ` ${weekday}` : `\n${weekday}`}
        {underDate && (tight ? ` · ${status}` : `\n${status}`)}
      </Text>
      <View style={[styles.words, !tight && FILL]}>
        {gratitudes.map((line, index) => line !== '' && <Text key={index}>{line}</Text>)}
        {excitement !== '' && (
          <View style={styles.marked}>
            <View style={styles.icon}>
              <Icon name="sparkle" size={scaled(14)} tone="quiet" />
            </View>
            <Text kind="caption" tone="quiet" style={styles.text}>
              {excitement}
            </Text>
          </View>
        )}
        {narrow && !complete && (
          <Text kind="caption" tone="quiet">
            {status}
          </Text>
        )}
      </View>
      {!narrow && (
        <Text kind="caption" tone="quiet">
          {status}
        </Text>
      )}
    </Tappable>
  );
}

/** A run of dates with no check-in. */
export function SkippedRow({ first, last }: { first: PlannerDay; last: PlannerDay }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const name =
    first === last
      ? formatDate(locale, first, 'long', today)
      : formatDateSpan(locale, first, last, today);
  const days = [...new Set([first, last])].map((date) => formatDate(locale, date, 'day', today));
  const inOneMonth = formatMonth(locale, first) === formatMonth(locale, last);
  const status = checkInWords(false);
  return (
    <View accessible role="group" aria-label={`${name}, ${status}`} style={styles.skipped}>
      <Text kind="caption" tone="quiet" style={styles.date}>
        {inOneMonth ? days.join('–') : name}
      </Text>
      <Text kind="caption" tone="quiet">
        {status}
      </Text>
    </View>
  );
}
