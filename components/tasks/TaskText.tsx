import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { noteSnippet } from '@/planner/search/marks';
import type { Task } from '@/planner/tasks/task';
import type { TaskWords } from '@/planner/tasks/wording';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { Marked, QueryContext } from './Marked';
import { type RowLook, SOURCE_ICONS } from './row-look';
import { useRowStyles } from './row-styles';

const BADGE_SIZE = 15;
const NOTE_MARK = <Icon name="note" size={BADGE_SIZE} tone="quiet" />;

/** The task's parent, and the part of its notes that a search found. */
function Aside({ task, parent }: { task: Task; parent: string | null }): ReactNode {
  const query = useContext(QueryContext);
  const text = [parent, query && task.notes && noteSnippet(task, query)]
    .filter(Boolean)
    .join(' · ');
  return (
    text !== '' && (
      <Text kind="caption" tone="quiet" numberOfLines={1}>
        <Marked text={text} />
      </Text>
    )
  );
}

type Props = {
  task: Task;
  words: TaskWords;
  look: RowLook;
  /** Stands with the dates. */
  remark?: string;
  struck?: boolean;
  /** Out of the way, though not finished. */
  waiting?: boolean;
  /** Names the source and the list, which a heading may have done already. */
  badge: boolean;
};

/** A row's title, and its details beside it or under it. */
export function TaskText({ task, words, look, remark, struck, waiting, badge }: Props): ReactNode {
  const styles = useRowStyles();
  const { oneLine, packed } = look;
  const facts = [...words.dates, remark].filter(Boolean).join(' · ');
  const named = badge && !(look.tight && facts !== '');
  const noted = task.notes !== null;
  const hasAside = noted || words.parent !== null;
  const hasDetails = !oneLine && (badge || facts !== '');
  const alone = !hasAside && !hasDetails;
  const column = [styles.text, !packed && styles.airy];
  const title = (
    <Text
      tone={struck || waiting ? 'quiet' : 'text'}
      numberOfLines={packed ? 2 : 3}
      style={[alone && column, struck && styles.struck]}
    >
      <Marked text={words.title} />
    </Text>
  );
  const dates = facts !== '' && (
    <Text kind="caption" tone="quiet" style={oneLine ? styles.factsBeside : styles.facts}>
      {named && !oneLine ? `· ${facts}` : facts}
    </Text>
  );
  const source = badge && (
    <>
      <Icon name={SOURCE_ICONS[task.source]} size={BADGE_SIZE} tone="quiet" />
      {named && (
        <Text
          kind="caption"
          tone="quiet"
          numberOfLines={1}
          style={oneLine ? [styles.listBeside, look.ample && styles.listColumn] : styles.list}
        >
          <Marked text={task.listName} />
        </Text>
      )}
    </>
  );
  return (
    <>
      {alone ? (
        title
      ) : (
        <View style={column}>
          {title}
          {hasDetails && (
            <View style={styles.details}>
              {source}
              {dates}
            </View>
          )}
          {hasAside && <Aside task={task} parent={words.parent} />}
        </View>
      )}
      {noted && !look.tight && NOTE_MARK}
      {oneLine && dates}
      {oneLine && source}
    </>
  );
}
