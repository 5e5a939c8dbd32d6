import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { taskCommands, useCommands } from '@/context/commands';
import { useSession } from '@/context/session';
import { lightTap } from '@/device/haptics';
import type { Task } from '@/planner/tasks/task';
import type { TaskRow } from '@/planner/tasks/task-rows';
import { announce } from '@/ui/announce';
import { CheckMark } from '@/ui/CheckMark';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { useRowStyles } from '../tasks/row-styles';
import { RowHeading, TaskText, useTaskWords } from '../tasks/TaskText';

export type PickerControls = {
  toggle(task: Task, picked: boolean): void;
  focusRow(index: number, direction: 1 | -1): void;
  registerRow(index: number, view: View | null): void;
  /** The tasks marked "Already done" here, whose rows offer Undo. */
  doneHere: Set<string>;
};

type Props = TaskRow & {
  index: number;
  targeted: boolean;
  controls: PickerControls;
};

function AlreadyDone({
  task,
  gone,
  title,
  doneHere,
}: TaskRow & { title: string; doneHere: Set<string> }): ReactNode {
  const styles = useRowStyles();
  const { perform } = useCommands();
  const { ample, tight } = useBreakpoints();
  const [busy, setBusy] = useState(false);
  const closedElsewhere = gone && !doneHere.has(task.id);

  async function mark(): Promise<void> {
    if (busy) return;
    setBusy(true);
    doneHere.add(task.id);
    lightTap();
    if (await perform(taskCommands.edit(task.id, { done: !gone }))) {
      announce(gone ? `${title} is open again` : `${title} is done`);
    }
    setBusy(false);
  }

  return (
    <Tappable
      label={`${gone ? 'Undo' : 'Already done'}: ${title}`}
      onPress={mark}
      disabled={closedElsewhere}
      style={styles.action}
    >
      {tight ? (
        !closedElsewhere && <Icon name={gone ? 'undo' : 'checkCircle'} size={30} />
      ) : (
        <>
          {/* Always there, so that the row's width, and with it its height, never changes. */}
          <Text kind="caption" tone="accent" style={[styles.actionText, gone && styles.unseen]}>
            {ample ? 'Already done' : 'Already\ndone'}
          </Text>
          {gone && !closedElsewhere && (
            <Text kind="captionStrong" tone="accent" style={styles.over}>
              Undo
            </Text>
          )}
        </>
      )}
    </Tappable>
  );
}

export const PickerRow = memo(function PickerRow(props: Props): ReactNode {
  const { task, heading, gone, index, targeted, controls } = props;
  const styles = useRowStyles();
  const slot = useSession(({ draft }) => draft.picks.findIndex((pick) => pick?.id === task.id) + 1);
  const words = useTaskWords(task);
  const picked = slot > 0;
  return (
    <>
      <RowHeading text={heading} />
      <View style={styles.row}>
        {gone ? (
          <View
            accessible
            role="note"
            aria-label={`No longer open: ${words.title}`}
            style={styles.main}
          >
            <View style={styles.goneMark}>
              <Icon name={controls.doneHere.has(task.id) ? 'check' : 'close'} size={18} />
            </View>
            <TaskText words={words} struck />
          </View>
        ) : (
          <Tappable
            ref={(view) => controls.registerRow(index, view)}
            role="checkbox"
            label={picked ? `${words.label}, slot ${slot}` : words.label}
            checked={picked}
            surface={picked ? 'selected' : 'plain'}
            wide
            onPress={() => controls.toggle(task, picked)}
            onArrow={(direction) => controls.focusRow(index + direction, direction)}
            onEscape={() => controls.focusRow(-1, -1)}
            // While searching, the outline shows what Return will pick.
            style={[styles.main, targeted && styles.target]}
          >
            <CheckMark checked={picked} number={slot} />
            <TaskText words={words} />
          </Tappable>
        )}
        <AlreadyDone task={task} gone={gone} title={words.title} doneHere={controls.doneHere} />
      </View>
    </>
  );
});
