import { memo, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { taskCommands, useBeforeLeaving, useCommands, useShownDone } from '@/context/commands';
import type { Task } from '@/planner/tasks/task';
import type { Section } from '@/planner/tasks/task-rows';
import { CheckMark } from '@/ui/CheckMark';
import { passFocusToNextRow } from '@/ui/List/row-focus';
import { Tappable } from '@/ui/Tappable';

import { useRowStyles } from './row-styles';
import { TaskText, useTaskWords } from './TaskText';
import { useOpenTaskForm } from '../forms/open-task-form';

type Props = {
  task: Task;
  /** The kind of heading above, whose words the row does not repeat. */
  under?: Section['kind'];
  inFocus?: boolean;
  /** Says whether a press was really the end of a drag. */
  wasDragged?(): boolean;
  after?: ReactNode;
};

/** A task to tick, or to open in the form. */
export const TaskListRow = memo(function TaskListRow(props: Props): ReactNode {
  const { task, under, inFocus, wasDragged, after } = props;
  const styles = useRowStyles();
  const { perform } = useCommands();
  const openForm = useOpenTaskForm();
  const words = useTaskWords(task, inFocus && 'Focus 4');
  const checkbox = useRef<View>(null);
  const done = useShownDone(task.id, task.done);
  const toggle = (): void => void perform(taskCommands.tick(task.id, !done));
  useBeforeLeaving(task.id, () => passFocusToNextRow(checkbox.current));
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
        style={[styles.side, tickStyles.inset]}
      >
        <CheckMark checked={done} />
      </Tappable>
      <Tappable label={words.label} wide onPress={open} onLongPress={open} style={styles.main}>
        <TaskText
          words={words}
          struck={done}
          underList={under === 'list'}
          underDueToday={under === 'dueToday'}
        />
      </Tappable>
      {after}
    </View>
  );
});

// Keeps the ring in line with the page's edge when large text outgrows its target.
const tickStyles = StyleSheet.create({ inset: { paddingHorizontal: 9 } });
