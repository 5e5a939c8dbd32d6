import { type ReactNode, useEffect, useRef } from 'react';
import { type FlatList, View } from 'react-native';

import { useJournal } from '@/context/history';
import { useLocale, useToday } from '@/context/session';
import { checkInWords } from '@/planner/day/history';
import { type FoundLine, foundLines, type JournalDay, searchDays } from '@/planner/search/days';
import { counted, formatDate } from '@/planner/text/format';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { PlainList } from '@/ui/PlainList';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { scaled } from '@/ui/theme/type-size';

import { Marked } from '../tasks/Marked';
import { styles } from './day-styles';
import { PastDaySheet } from './PastDaySheet';

const ROW_HEIGHT = 72;

const ICONS: Record<FoundLine['kind'], IconName> = {
  gratitude: 'heart',
  excitement: 'sparkle',
  task: 'target',
};

function FoundDay({ day, query }: { day: JournalDay; query: string }): ReactNode {
  const sheets = useSheets();
  const date = formatDate(useLocale(), day.date, 'long', useToday());
  const lines = foundLines(day, query);
  return (
    <Tappable
      label={[date, checkInWords(day.complete), ...lines.map(({ text }) => text)].join(', ')}
      subject={day.date}
      wide
      onPress={() => sheets.open(<PastDaySheet first={day.date} />)}
      style={[styles.row, styles.words]}
    >
      <Text kind="caption" tone="quiet">
        {date}
      </Text>
      {lines.map(({ kind, text, matched }, line) => (
        <View key={line} style={styles.marked}>
          <View style={styles.icon}>
            <Icon name={ICONS[kind]} size={scaled(18)} />
          </View>
          <Text style={styles.text}>
            <Marked text={text} query={matched} />
          </Text>
        </View>
      ))}
    </Tappable>
  );
}

/** The days that match, each with its matching lines. With no query it only loads the days. */
export function FoundDays({ query }: { query: string | null }): ReactNode {
  const list = useRef<FlatList<JournalDay>>(null);
  const journal = useJournal();
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  if (query === null) return null;
  if (!journal)
    return (
      <Text tone="quiet" style={styles.note}>
        Searching…
      </Text>
    );

  const days = searchDays(journal, query);
  return (
    <PlainList
      rowHeight={ROW_HEIGHT}
      windowSize={1.5}
      ref={list}
      data={days}
      renderItem={({ item }) => <FoundDay day={item} query={query} />}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View aria-live="polite">
          {days.length > 0 ? (
            <Text kind="label" tone="accent" style={styles.heading}>
              {counted(days.length, 'day')}
            </Text>
          ) : (
            <EmptyState
              icon="search"
              title="No day matches"
              text="Try fewer words, or other ones."
            />
          )}
        </View>
      }
    />
  );
}
