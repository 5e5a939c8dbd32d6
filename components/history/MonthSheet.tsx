import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWrittenDates } from '@/context/history';
import { useLocale } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { newestOfEachMonth } from '@/planner/day/months';
import { formatMonth, formatMonthName, formatYear } from '@/planner/text/format';
import { Chip } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster } from '@/ui/Stack';
import { TARGET } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

/** The months that have something to read, a year at a time. `onChoose` gets a month's last such day. */
export function MonthSheet({ onChoose }: { onChoose(until: PlannerDay): void }): ReactNode {
  const locale = useLocale();
  const { close } = useSheets();
  const dates = useWrittenDates();
  const [chosenYear, setYear] = useState<string>();
  if (!dates) return null;

  const months = newestOfEachMonth(locale, dates);
  const years = [...new Set(months.map((date) => formatYear(locale, date)))];
  const year = chosenYear ?? years[0] ?? '';
  return (
    <Sheet title="Go to month">
      <Choice
        label="Year"
        options={years.map((value) => ({ value, text: value }))}
        value={year}
        onChange={setYear}
      />
      <Cluster style={styles.months}>
        {months
          .filter((date) => formatYear(locale, date) === year)
          .reverse()
          .map((date) => (
            <Chip
              key={date}
              text={formatMonthName(locale, date)}
              label={formatMonth(locale, date)}
              style={styles.month}
              onPress={() => {
                onChoose(date);
                close();
              }}
            />
          ))}
      </Cluster>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Room for twelve, so that the years stay in place when one has fewer.
  months: { minHeight: 3 * TARGET + 16, alignContent: 'flex-start' },
  month: { width: '22.5%', minWidth: scaled(62), paddingHorizontal: 4 },
});
