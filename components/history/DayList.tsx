import { type ReactElement, type ReactNode, useState } from 'react';

import { FIRST_BATCH, useHistory } from '@/context/history';
import { useLocale, useToday } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { type HistoryRow, historyRows } from '@/planner/day/history';
import { formatMonth } from '@/planner/text/format';
import { TextButton } from '@/ui/Button';
import { PlainList } from '@/ui/PlainList';
import { Text } from '@/ui/Text';
import { FIT } from '@/ui/theme/shapes';

import { styles } from './day-styles';
import { DayRow, SkippedRow } from './DayRow';

const ROW_HEIGHT = 125;

/** The days up to `until`, newest first, under their months. */
export function DayList({ until, onToday }: { until: PlannerDay; onToday(): void }): ReactNode {
  const locale = useLocale();
  const today = useToday();
  const [limit, setLimit] = useState(FIRST_BATCH);
  const batch = useHistory(until, limit);
  if (!batch) return null;

  const draw = ({ item: row }: { item: HistoryRow }): ReactElement => {
    if (row.kind === 'day') return <DayRow entry={row.entry} />;
    if (row.kind === 'skipped') return <SkippedRow first={row.since} last={row.date} />;
    return (
      <Text kind="label" tone="accent" level={2} style={styles.heading}>
        {formatMonth(locale, row.date)}
      </Text>
    );
  };
  return (
    <PlainList
      rowHeight={ROW_HEIGHT}
      data={historyRows(locale, batch.entries, until, batch.oldest)}
      keyExtractor={({ kind, date }) => kind + date}
      renderItem={draw}
      onEndReached={() => batch.hasMore && setLimit(batch.entries.length * 4)}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        until < today ? (
          <TextButton icon="up" text="Back to today" onPress={onToday} style={FIT} />
        ) : null
      }
      ListFooterComponent={
        batch.oldest === today ? (
          <Text tone="quiet" style={styles.note}>
            This is your first day. Each morning’s Power List is kept here.
          </Text>
        ) : null
      }
    />
  );
}
