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
import { COLUMN, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { PastDaySheet } from './PastDaySheet';
import { GUTTER, Screen } from '../layout/Screen';

/** Entries are read in growing batches, so that ten years open as fast as a month. */
const FIRST_BATCH = 32;

function DayRow({ row }: { row: HistoryRow }): ReactNode {
  const styles = useStyles();
  const sheets = useSheets();
  const locale = useLocale();
  const today = useToday();
  const dates =
    row.kind === 'skipped' && row.until !== row.date
      ? formatDateSpan(locale, row.date, row.until, today)
      : formatDate(locale, row.date, 'long', today);
  const done = row.kind === 'done';
  const status = done ? 'Done' : 'No check-in';
  const words = (
    <>
      <Text tone={done ? 'text' : 'accent'} style={styles.dates}>
        {dates}
      </Text>
      <Text kind={done ? 'captionStrong' : 'caption'} tone="accent">
        {status}
      </Text>
    </>
  );
  return (
    <View style={styles.place}>
      {row.kind === 'skipped' ? (
        <View accessible style={[styles.row, styles.skipped]}>
          {words}
        </View>
      ) : (
        <Tappable
          label={`${dates}, ${status}`}
          surface={done ? 'filled' : 'plain'}
          wide
          onPress={() => sheets.open(<PastDaySheet date={row.date} title={dates} />)}
          style={[styles.row, !done && styles.unfinished]}
        >
          {words}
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
    ...ROW,
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 10,
    minHeight: 60,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  skipped: { minHeight: TARGET },
  unfinished: { borderWidth: 1, borderColor: colors.border },
  dates: { flexGrow: 1, maxWidth: '100%' },
  first: { padding: 24, textAlign: 'center' },
}));
