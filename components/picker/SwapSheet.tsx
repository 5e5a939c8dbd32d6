import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { dayCommands, type SlotOfDay, useCommands } from '@/context/commands';
import { useMasterTasks } from '@/context/master-tasks';
import { useSubmission } from '@/context/submission';
import { hasKeysAtHand } from '@/device/keyboard';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { TaskPicker } from './TaskPicker';

export function SwapSheet(target: SlotOfDay): ReactNode {
  const commands = useCommands();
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
            submit(() => commands.submit(dayCommands.swap(target, id)));
            return false;
          }}
          onAdd={(title) => submit(() => commands.submit(dayCommands.createInSlot(target, title)))}
        />
      </View>
    </Sheet>
  );
}
