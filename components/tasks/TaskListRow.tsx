import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { tick, useCommands, useShownDone } from '@/context/commands';
import type { Task } from '@/planner/tasks/task';
import { taskWords } from '@/planner/tasks/wording';
import { CheckMark } from '@/ui/CheckMark';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { scaled } from '@/ui/theme/type-size';

import { useOpenTaskForm } from '../forms/open-task-form';
import type { RowLook } from './row-look';
import { useRowStyles } from './row-styles';
import type { TaskRowProps } from './TaskRows';
import { TaskText } from './TaskText';

export type TaskListRowProps = Partial<TaskRowProps> & {
  task: Task;
  look: RowLook;
  inFocus?: boolean;
  /** Says whether a press was really the end of a drag. */
  wasDragged?(): boolean;
  after?: ReactNode;
};

/** A task to tick, or to open in the form. */
export const TaskListRow = memo(function TaskListRow(props: TaskListRowProps): ReactNode {
  const { task, laidOut = task, gone, kind, look, inFocus, wasDragged, after } = props;
  const styles = useRowStyles();
  const { perform } = useCommands();
  const openForm = useOpenTaskForm();
  const done = useShownDone(task.id, task.done);
  const remark = inFocus ? 'Focus 4' : undefined;
  // A tick leaves the dates standing, or the row's height would change.
  const words = taskWords({ ...task, done: laidOut.done }, look, remark);
  const text = (
    <TaskText
      task={task}
      words={words}
      look={look}
      remark={remark}
      struck={done || gone}
      badge={kind !== 'list'}
    />
  );
  if (gone) {
    return (
      <View accessible role="note" aria-label={`No longer here: ${words.title}`} style={styles.row}>
        <View style={styles.side}>
          <Icon name="close" size={scaled(25)} tone="quiet" weight={1.2} />
        </View>
        <View style={styles.main}>{text}</View>
        {after}
      </View>
    );
  }
  const unlessDragged = (action: () => unknown) => (): void => void (wasDragged?.() || action());
  const open = unlessDragged(() => openForm(task));
  return (
    <View style={styles.row}>
      <Tappable
        role="checkbox"
        label={`Done: ${words.title}`}
        subject={task.id}
        checked={done}
        onPress={unlessDragged(() => perform(tick(task.id, !done)))}
        style={styles.side}
      >
        <CheckMark checked={done} />
      </Tappable>
      <Tappable
        label={words.label}
        subject={task.id}
        wide
        onPress={open}
        onLongPress={open}
        style={styles.main}
      >
        {text}
      </Tappable>
      {after}
    </View>
  );
});
