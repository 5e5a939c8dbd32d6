import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useHistory } from '@/context/history';
import { useLocale, useToday } from '@/context/session';
import type { HistoryRow } from '@/planner/day/history';
import { formatDate, formatDateSpan } from '@/planner/text/format';
import { List } from '@/ui/List';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { PastDaySheet } from './PastDaySheet';
import { SlotMarks } from './SlotMarks';
import { GUTTER, Screen } from '../layout/Screen';

/** Entries are read in growing batches, so that ten years open as fast as a month. */
const FIRST_BATCH = 32;

function DayRow({ row }: { row: HistoryRow }): ReactNode {
  const styles = useStyles();
  const sheets = useSheets();
  const locale = useLocale();
  const today = useToday();
  const { tight } = useBreakpoints();
  const dates =
    row.kind === 'skipped' && row.until !== row.date
      ? formatDateSpan(locale, row.date, row.until, today)
      : formatDate(locale, row.date, 'long', today);
  const done = row.kind === 'done';
  const status = done ? 'Done' : 'No check-in';
  const marks = done && <SlotMarks slots={row.slots} />;
  const headline = (
    <View style={styles.line}>
      <Text kind={done ? 'strong' : 'body'} tone={done ? 'text' : 'accent'} style={styles.dates}>
        {dates}
      </Text>
      <Text kind={done ? 'captionStrong' : 'caption'} tone="accent">
        {status}
      </Text>
      {tight && marks}
    </View>
  );
  return (
    <View style={styles.place}>
      {row.kind === 'skipped' ? (
        <View accessible style={[styles.row, styles.skipped]}>
          {headline}
        </View>
      ) : (
        <Tappable
          label={`${dates}, ${status}`}
          surface={done ? 'filled' : 'plain'}
          wide
          onPress={() => sheets.open(<PastDaySheet first={row.date} />)}
          style={[styles.row, !done && styles.unfinished]}
        >
          {headline}
          <View style={styles.glimpse}>
            <Text tone="accent" numberOfLines={tight ? 2 : 1} style={styles.gratitude}>
              {row.gratitude}
            </Text>
            {!tight && marks}
          </View>
        </Tappable>
      )}
    </View>
  );
}

export function History(): ReactNode {
  const styles = useStyles();
  const [limit, setLimit] = useState(FIRST_BATCH);
  const history = useHistory(limit);
  return (
    <Screen title="History" column>
      <List
        data={history?.rows}
        renderItem={({ item }) => <DayRow row={item} />}
        onEndReached={() => history?.hasMore && setLimit(limit * 4)}
        contentContainerStyle={styles.rows}
        ListFooterComponent={
          history?.rows.length === 1 ? (
            <Text tone="accent" style={styles.first}>
              This is your first day. Each morning’s Power List is kept here.
            </Text>
          ) : null
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { paddingBottom: 24 },
  place: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 4 },
  row: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 60,
    paddingHorizontal: 18,
    paddingVertical: 11,
    borderRadius: RADIUS.card,
  },
  skipped: { minHeight: TARGET },
  unfinished: { borderWidth: 1, borderColor: colors.border },
  line: { ...ROW, flexWrap: 'wrap', columnGap: 10 },
  glimpse: { ...ROW, gap: 14 },
  gratitude: { flex: 1 },
  dates: { flexGrow: 1, maxWidth: '100%' },
  first: { padding: 24, textAlign: 'center' },
}));
