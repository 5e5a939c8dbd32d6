import { memo, type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { attempt } from '@/context/failure';
import { linger } from '@/context/lingering';
import { useTaskActions } from '@/context/task-actions';
import { shortTitle, type Task } from '@/planner/tasks/task';
import { CheckMark } from '@/ui/CheckMark';
import { passFocusToNextRow } from '@/ui/List/row-focus';
import { Tappable } from '@/ui/Tappable';
import { showToast } from '@/ui/Toast';

import { useRowStyles } from './row-styles';
import { TaskText, useTaskWords } from './TaskText';
import { useTick } from './tick';
import { useOpenTaskForm } from '../forms/open-task-form';

type Props = {
  task: Task;
  inFocus?: boolean;
  /** Says whether a press was really the end of a drag. */
  wasDragged?(): boolean;
  after?: ReactNode;
};

/** A task to tick, or to open in the form. */
export const TaskListRow = memo(function TaskListRow(props: Props): ReactNode {
  const { task, inFocus, wasDragged, after } = props;
  const styles = useRowStyles();
  const actions = useTaskActions();
  const openForm = useOpenTaskForm();
  const words = useTaskWords(task, inFocus && 'Focus 4');
  const checkbox = useRef<View>(null);
  const [done, toggle] = useTick(task.id, task.done, async (nowDone) => {
    linger({ ...task, done: nowDone }, () => passFocusToNextRow(checkbox.current));
    await actions.change(task.id, { done: nowDone });
    showToast(`“${shortTitle(task)}” is ${nowDone ? 'done' : 'open again'}.`, {
      label: 'Undo',
      onClick: () => void attempt(() => actions.change(task.id, { done: !nowDone })),
    });
  });
  const unlessDragged = (action: () => void) => (): void => void (wasDragged?.() || action());
  const open = unlessDragged(() => openForm(task));
  return (
    <View style={styles.row}>
      <Tappable
        ref={checkbox}
        role="checkbox"
        label={`Done: ${words.title}`}
        checked={done}
        onPress={unlessDragged(toggle)}
        style={styles.side}
      >
        <CheckMark checked={done} />
      </Tappable>
      <Tappable label={words.label} wide onPress={open} onLongPress={open} style={styles.main}>
        <TaskText words={words} struck={done} />
      </Tappable>
      {after}
    </View>
  );
});
