import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { dayCommands, type SlotOfDay, useCommands } from '@/context/commands';
import { useMasterTasks } from '@/context/master-tasks';
import { useFocus } from '@/context/queries';
import { useSubmission } from '@/context/submission';
import { hasKeysAtHand } from '@/device/keyboard';
import { isTicked } from '@/planner/check-in/focus';
import { shortTitle } from '@/planner/tasks/task';
import { EmptyState } from '@/ui/EmptyState';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Text } from '@/ui/Text';

import { TaskPicker } from './TaskPicker';
import { SyncNotice } from '../sources/SyncNotice';

/** Step 3's picker, for one slot of a finished day. */
export function SwapSheet(target: SlotOfDay): ReactNode {
  const commands = useCommands();
  const { failure, submit } = useSubmission(useSheets().close);
  const search = useRef<TextInput>(null);
  const tasks = useMasterTasks(target.date);
  const cards = useFocus(target.date);
  const outgoing = cards?.[target.slot - 1];
  return (
    <Sheet title={`A task for slot ${target.slot}`} tall>
      {failure && <Failure {...failure} />}
      <TaskPicker
        searchRef={search}
        autoFocus={hasKeysAtHand()}
        tasks={tasks}
        cards={cards}
        onPick={({ id }) => {
          submit(() => commands.submit(dayCommands.swap(target, id)));
          return false;
        }}
        onAdd={(title) => {
          submit(() => commands.submit(dayCommands.createInSlot(target, title)));
          return false;
        }}
        header={
          <>
            {outgoing && !outgoing.task.deleted && (
              <Text kind="caption" tone="accent">
                “{shortTitle(outgoing.task)}”{' '}
                {isTicked(outgoing) ? 'stays in today’s record.' : 'goes back to the master list.'}
              </Text>
            )}
            <SyncNotice of="tasks" />
          </>
        }
        footer={
          tasks?.length === 0 && (
            <EmptyState icon="list" title="No other open tasks" text="Type a new one above." />
          )
        }
      />
    </Sheet>
  );
}
