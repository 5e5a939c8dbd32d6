import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { markMatches, noteSnippet } from '@/planner/search/marks';
import type { Task } from '@/planner/tasks/task';
import type { TaskWords } from '@/planner/tasks/wording';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { type RowLook, SOURCE_ICONS } from './row-look';
import { useRowStyles } from './row-styles';

const BADGE_SIZE = 15;
const NOTE_MARK = <Icon name="note" size={BADGE_SIZE} tone="quiet" />;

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
  task: Task;
  words: TaskWords;
  look: RowLook;
  /** Stands with the dates. */
  remark?: string;
  struck?: boolean;
  /** Names the source and the list, which a heading may have done already. */
  badge: boolean;
};

/** A row's title, and its details beside it or under it. */
export function TaskText({ task, words, look, remark, struck, badge }: Props): ReactNode {
  const styles = useRowStyles();
  const { query, oneLine } = look;
  const facts = [...words.dates, remark].filter(Boolean).join(' · ');
  const snippet = query && task.notes ? noteSnippet(task, query) : null;
  const aside = [words.parent, snippet].filter(Boolean).join(' · ');
  const noted = task.notes !== null && !snippet;
  const title = (
    <Text
      tone={struck ? 'quiet' : 'text'}
      numberOfLines={look.packed ? 2 : 3}
      style={struck && styles.struck}
    >
      {marked(words.title, query, styles.mark)}
    </Text>
  );
  const dates = facts !== '' && (
    <Text kind="caption" tone="quiet" style={oneLine ? styles.factsBeside : styles.facts}>
      {badge && !oneLine ? `· ${facts}` : facts}
    </Text>
  );
  const source = badge && (
    <>
      <Icon name={SOURCE_ICONS[task.source]} size={BADGE_SIZE} tone="quiet" />
      <Text
        kind="caption"
        tone="quiet"
        numberOfLines={1}
        style={oneLine ? styles.listBeside : styles.list}
      >
        {marked(task.listName, query, styles.mark)}
      </Text>
    </>
  );
  return (
    <>
      <View style={[styles.text, !look.packed && styles.airy]}>
        {title}
        {!oneLine && (source || dates) && (
          <View style={styles.details}>
            {source}
            {dates}
          </View>
        )}
        {aside !== '' && (
          <Text kind="caption" tone="quiet" numberOfLines={1}>
            {marked(aside, query, styles.mark)}
          </Text>
        )}
      </View>
      {noted && NOTE_MARK}
      {oneLine && dates}
      {oneLine && source}
    </>
  );
}
