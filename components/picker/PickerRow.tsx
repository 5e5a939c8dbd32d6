import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { taskCommands, useCommands } from '@/context/commands';
import { useSession } from '@/context/session';
import { isPutOff } from '@/planner/tasks/putting-off';
import type { Task } from '@/planner/tasks/task';
import { taskWords } from '@/planner/tasks/wording';
import { TextButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';

import type { RowLook } from '../tasks/row-look';
import { useRowStyles } from '../tasks/row-styles';
import type { TaskRowProps } from '../tasks/TaskRows';
import { TaskText } from '../tasks/TaskText';
import { MARK_SIZE, PickMark } from './PickMark';
import type { RowFocus } from './row-focus';

export type PickerControls = RowFocus & {
  toggle(task: Task, picked: boolean): void;
  doAgain(task: Task): void;
  openOptions?(task: Task): void;
};

type Props = TaskRowProps & {
  look: RowLook;
  remark: string | undefined;
  /** The slot that the task has in a finished day, or 0. */
  slot: number;
  /** Return would pick this row. */
  targeted: boolean;
  controls: PickerControls;
};

type PickProps = Pick<Props, 'task' | 'index' | 'slot' | 'targeted' | 'controls'> & {
  label: string;
  children: ReactNode;
};

/** Apart from the row's text, so that a pick draws nothing else again. */
function Pickable({
  task,
  index,
  targeted,
  controls,
  label,
  children,
  ...props
}: PickProps): ReactNode {
  const styles = useRowStyles();
  const drafted = useSession(
    ({ draft }) => draft.picks.findIndex((pick) => pick?.id === task.id) + 1,
  );
  const slot = drafted || props.slot;
  const picked = slot > 0;
  const { openOptions } = controls;
  return (
    <Tappable
      ref={(view) => controls.registerRow(index, view)}
      role="checkbox"
      label={picked ? `${label}, slot ${slot}` : label}
      subject={task.id}
      checked={picked}
      surface={picked ? 'filled' : 'plain'}
      wide
      onPress={() => controls.toggle(task, picked)}
      onLongPress={openOptions && (() => openOptions(task))}
      onArrow={(direction) => controls.focusRow(index + direction, direction)}
      onEscape={() => controls.focusRow(-1, -1)}
      style={[styles.main, targeted && styles.target]}
    >
      <PickMark slot={slot} />
      {children}
    </Tappable>
  );
}

const CLOSED = {
  gone: { name: 'No longer open', icon: 'close' },
  done: { name: 'Done', icon: 'checkCircle' },
  putOff: { name: 'Put off', icon: 'moon' },
} as const;

function closedState({ task, gone, kind, look }: Props): keyof typeof CLOSED | null {
  if (gone) return 'gone';
  if (task.done) return 'done';
  return kind !== 'later' && kind !== 'results' && isPutOff(task, look.today) ? 'putOff' : null;
}

const OPTIONS_ICON = <Icon name="more" weight={2.6} tone="quiet" />;
const BACK_ICON = <Icon name="undo" size={20} />;

export const PickerRow = memo(function PickerRow(props: Props): ReactNode {
  const { task, look, remark, index, slot, targeted, controls } = props;
  const styles = useRowStyles();
  const { perform } = useCommands();
  const closed = closedState(props);
  // A row that has closed keeps its details, or its height would change.
  const words = taskWords(closed ? { ...props.laidOut, title: task.title } : task, look, remark);
  const { openOptions } = controls;
  // Beside "Since Monday", only a deadline that is still to come adds anything.
  const shown =
    remark && (task.repeat || (task.due ?? '') < look.today) ? { ...words, dates: [] } : words;
  const text = (
    <TaskText
      task={task}
      words={shown}
      look={look}
      remark={remark}
      struck={closed === 'done' || closed === 'gone'}
      waiting={closed === 'putOff'}
      badge
    />
  );
  return (
    <View style={[styles.row, look.packed && styles.packed]}>
      {closed ? (
        <View
          accessible
          role="note"
          aria-label={`${CLOSED[closed].name}: ${words.title}`}
          style={styles.main}
        >
          <Icon name={CLOSED[closed].icon} size={MARK_SIZE} tone="quiet" weight={1.2} />
          {text}
        </View>
      ) : (
        <Pickable
          task={task}
          index={index}
          slot={slot}
          targeted={targeted}
          controls={controls}
          label={words.label}
        >
          {text}
        </Pickable>
      )}
      {closed === 'done' && props.kind === 'finished' && (
        <TextButton
          text="Do again"
          label={`Do again: ${words.title}`}
          onPress={() => controls.doAgain(task)}
        />
      )}
      {openOptions &&
        (closed === 'gone' ? (
          <View style={styles.side} />
        ) : (
          <Tappable
            label={`${closed === 'putOff' ? 'Bring back' : 'Options'}: ${words.title}`}
            subject={task.id}
            onPress={() =>
              closed === 'putOff' ? perform(taskCommands.bringBack(task.id)) : openOptions(task)
            }
            style={styles.side}
          >
            {closed === 'putOff' ? BACK_ICON : OPTIONS_ICON}
          </Tappable>
        ))}
    </View>
  );
});
