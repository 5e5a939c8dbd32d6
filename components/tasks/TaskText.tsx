import { createContext, type ReactNode, useContext } from 'react';
import { Text as NativeText, View } from 'react-native';

import { useLocale, useCalendarDate } from '@/context/session';
import { markMatches } from '@/planner/search/search';
import { displayTitle, SOURCE_NAMES, type Task } from '@/planner/tasks/task';
import { formatDue } from '@/planner/text/format';
import { Text } from '@/ui/Text';

import { useRowStyles } from './row-styles';

export type TaskWords = { title: string; source: string; details: string; label: string };

/** What a row says of its task, to the eye and to a screen reader. */
export function useTaskWords(task: Task, ...extras: (string | false | undefined)[]): TaskWords {
  const locale = useLocale();
  const today = useCalendarDate();
  const title = displayTitle(task);
  const source = SOURCE_NAMES[task.source];
  const due = task.due !== null && !task.done && formatDue(locale, task.due, today);
  const details = [due, ...extras].filter(Boolean);
  return {
    title,
    source,
    details: details.join(' · '),
    label: [title, source, ...details].join(', '),
  };
}

/** The search that titles mark. A context, so that a keystroke redraws titles and not rows. */
export const QueryContext = createContext('');

function MarkedTitle({ title }: { title: string }): ReactNode {
  const styles = useRowStyles();
  const query = useContext(QueryContext);
  if (!query) return title;
  return markMatches(title, query).map(({ text, matched }, index) =>
    matched ? (
      <NativeText key={index} style={styles.mark}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

type Props = { words: TaskWords; struck?: boolean; large?: boolean };

export function TaskText({ words, struck, large }: Props): ReactNode {
  const styles = useRowStyles();
  return (
    <View style={styles.text}>
      <Text
        kind={large ? 'lead' : 'body'}
        tone={struck ? 'accent' : 'text'}
        style={struck && styles.struck}
      >
        <MarkedTitle title={words.title} />
      </Text>
      <View style={styles.details}>
        <Text kind="caption" tone="accent" style={styles.badge}>
          {words.source}
        </Text>
        {words.details !== '' && (
          <Text kind="caption" tone="accent">
            {words.details}
          </Text>
        )}
      </View>
    </View>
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
