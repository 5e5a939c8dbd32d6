import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useCalendarDate, useLocale } from '@/context/session';
import { markMatches, noteSnippet } from '@/planner/search/marks';
import { displayTitle, type Source, SOURCE_NAMES, type Task } from '@/planner/tasks/task';
import { formatDue } from '@/planner/text/format';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Text } from '@/ui/Text';

import { useRowStyles } from './row-styles';

export const SOURCE_ICONS: Record<Source, IconName> = {
  local: 'device',
  apple: 'apple',
  google: 'google',
};

const BADGE_SIZE = 15;

export type TaskWords = {
  task: Task;
  title: string;
  /** Null for a local task, since there is only one such list. */
  list: string | null;
  parent: string | null;
  due: string | null;
  dueToday: boolean;
  extras: string[];
  label: string;
};

/** What a row says of its task, to the eye and to a screen reader. */
export function useTaskWords(task: Task, extra?: string | false): TaskWords {
  const locale = useLocale();
  const today = useCalendarDate();
  const title = displayTitle(task);
  const list = task.source === 'local' ? null : task.listName;
  const parent = task.parent && `Part of ${displayTitle(task.parent)}`;
  const due = task.due === null || task.done ? null : formatDue(locale, task.due, today);
  const extras = extra ? [extra] : [];
  const label = [title, SOURCE_NAMES[task.source], list, parent, due, ...extras]
    .filter(Boolean)
    .join(', ');
  return { task, title, list, parent, due, dueToday: task.due === today, extras, label };
}

/** The search whose matches are marked. */
export const QueryContext = createContext('');

function marked(text: string, query: string, style: object): ReactNode {
  if (!query) return text;
  return markMatches(text, query).map((part, index) =>
    part.matched ? (
      <NativeText key={index} style={style}>
        {part.text}
      </NativeText>
    ) : (
      part.text
    ),
  );
}

type Props = {
  words: TaskWords;
  struck?: boolean;
  large?: boolean;
  lines?: number;
  /** The heading above already names the list, or says that it is due today. */
  underList?: boolean;
  underDueToday?: boolean;
};

/** The title, and a second line only where that has something to say. */
export function TaskText({
  words,
  struck,
  large,
  lines = 3,
  underList,
  underDueToday,
}: Props): ReactNode {
  const styles = useRowStyles();
  const query = useContext(QueryContext);
  const { task } = words;
  const list = underList ? null : words.list;
  const place = [list, words.parent].filter(Boolean).join(' · ');
  const facts = [!(underDueToday && words.dueToday) && words.due, ...words.extras]
    .filter(Boolean)
    .join(' · ');
  const snippet = query && task.notes ? noteSnippet(task, query) : null;
  const badge = <Icon name={SOURCE_ICONS[task.source]} size={BADGE_SIZE} />;
  const noteMark = task.notes !== null && !snippet && <Icon name="note" size={BADGE_SIZE} />;
  const hasDetails = place !== '' || facts !== '';
  return (
    <>
      <View style={styles.text}>
        <Text
          kind={large ? 'lead' : 'body'}
          tone={struck ? 'accent' : 'text'}
          numberOfLines={lines}
          style={struck && styles.struck}
        >
          {marked(words.title, query, styles.mark)}
        </Text>
        {hasDetails && (
          <View style={styles.details}>
            {badge}
            {place !== '' && (
              <Text kind="caption" tone="accent" numberOfLines={1} style={styles.place}>
                {marked(place, query, styles.mark)}
              </Text>
            )}
            {facts !== '' && (
              <Text kind="caption" tone="accent" numberOfLines={1} style={styles.facts}>
                {place ? `· ${facts}` : facts}
              </Text>
            )}
            {noteMark}
          </View>
        )}
        {snippet !== null && (
          <Text kind="caption" tone="accent" numberOfLines={1}>
            {marked(snippet, query, styles.mark)}
          </Text>
        )}
      </View>
      {!hasDetails &&
        (noteMark ? (
          <View style={styles.marks}>
            {badge}
            {noteMark}
          </View>
        ) : (
          badge
        ))}
    </>
  );
}

export function RowHeading({ text }: { text: string | undefined }): ReactNode {
  const styles = useRowStyles();
  return (
    text && (
      <Text kind="label" tone="accent" style={styles.heading}>
        {text}
      </Text>
    )
  );
}
