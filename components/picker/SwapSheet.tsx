import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { useMasterTasks } from '@/context/master-tasks';
import { useSubmission } from '@/context/submission';
import { type SlotOfDay, useTaskActions } from '@/context/task-actions';
import { hasKeysAtHand } from '@/device/keyboard';
import { EmptyState } from '@/ui/EmptyState';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { TaskPicker } from './TaskPicker';

export function SwapSheet(target: SlotOfDay): ReactNode {
  const actions = useTaskActions();
  const { failure, submit } = useSubmission(useSheets().close);
  const search = useRef<TextInput>(null);
  return (
    <Sheet title={`A task for slot ${target.slot}`}>
      {failure && <Failure {...failure} />}
      <View style={{ height: 420 }}>
        <TaskPicker
          searchRef={search}
          autoFocus={hasKeysAtHand()}
          tasks={useMasterTasks(target.date)}
          onPick={({ id }) => {
            submit(() => actions.change(id, {}, target));
            return false;
          }}
          onAdd={(title) => submit(() => actions.createInSlot(title, target))}
          empty={
            <EmptyState icon="list" title="No other open tasks" text="Type a new one above." />
          }
        />
      </View>
    </Sheet>
  );
}
