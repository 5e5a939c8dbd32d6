import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/context/session';
import type { Task } from '@/planner/tasks/task';
import type { Section } from '@/planner/tasks/task-rows';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { CENTERED, TARGET } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

import { PickMark } from './PickMark';
import { SectionHeading } from './SectionHeading';
import { useRowStyles } from '../tasks/row-styles';
import { TaskText, useTaskWords } from '../tasks/TaskText';

export type PickerControls = {
  /** The slot that a task has in a finished day, or 0. */
  slotOf(task: Task): number;
  titleLines: number;
  toggle(task: Task, picked: boolean): void;
  pickAll?(section: Section): void;
  openOptions?(task: Task): void;
  showAllOverdue(): void;
  focusRow(index: number, direction: 1 | -1): void;
  registerRow(index: number, view: View | null): void;
};

type Props = {
  task: Task;
  kind: Section['kind'];
  /** The section that this row opens. */
  opens: Section | undefined;
  gone: boolean | undefined;
  index: number;
  /** Return would pick this row. */
  targeted: boolean;
  controls: PickerControls;
};

type PickProps = Pick<Props, 'task' | 'index' | 'targeted' | 'controls'> & {
  label: string;
  children: ReactNode;
};

/** Apart from the row's text, so that a pick draws nothing else again. */
function Pickable({ task, index, targeted, controls, label, children }: PickProps): ReactNode {
  const styles = useRowStyles();
  const drafted = useSession(
    ({ draft }) => draft.picks.findIndex((pick) => pick?.id === task.id) + 1,
  );
  const slot = drafted || controls.slotOf(task);
  const picked = slot > 0;
  const { openOptions } = controls;
  return (
    <Tappable
      ref={(view) => controls.registerRow(index, view)}
      role="checkbox"
      label={picked ? `${label}, slot ${slot}` : label}
      checked={picked}
      surface={picked ? 'selected' : 'plain'}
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

const OPTIONS_ICON = <Icon name="more" weight={2.6} />;

export const PickerRow = memo(function PickerRow(props: Props): ReactNode {
  const { task, kind, opens, gone, index, targeted, controls } = props;
  const rowStyles = useRowStyles();
  const words = useTaskWords(task);
  const closed = gone || task.done;
  const { openOptions } = controls;
  const text = (
    <TaskText
      words={words}
      struck={closed}
      lines={controls.titleLines}
      underList={kind === 'list'}
      underDueToday={kind === 'dueToday'}
    />
  );
  return (
    <>
      {opens && <SectionHeading section={opens} controls={controls} />}
      <View style={rowStyles.row}>
        {closed ? (
          <View
            accessible
            role="note"
            aria-label={`${gone ? 'No longer open' : 'Done'}: ${words.title}`}
            style={rowStyles.main}
          >
            <View style={styles.mark}>
              <Icon name={gone ? 'close' : 'checkCircle'} size={scaled(20)} />
            </View>
            {text}
          </View>
        ) : (
          <Pickable
            task={task}
            index={index}
            targeted={targeted}
            controls={controls}
            label={words.label}
          >
            {text}
          </Pickable>
        )}
        {openOptions &&
          (gone ? (
            <View style={styles.gap} />
          ) : (
            <Tappable
              label={`Options: ${words.title}`}
              onPress={() => openOptions(task)}
              style={rowStyles.side}
            >
              {OPTIONS_ICON}
            </Tappable>
          ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  mark: { ...CENTERED, width: scaled(26) },
  gap: { width: TARGET },
});
