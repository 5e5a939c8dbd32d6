import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { dayCommands, type SlotOfDay, useCommands } from '@/context/commands';
import { useFocus } from '@/context/queries';
import { useSubmission } from '@/context/submission';
import { useTasks } from '@/context/tasks';
import { hasKeysAtHand } from '@/device/keyboard';
import { focusIdsOf, isTicked } from '@/planner/check-in/focus';
import { quoted } from '@/planner/tasks/task';
import { EmptyState } from '@/ui/EmptyState';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Text } from '@/ui/Text';

import { SyncNotice } from '../sources/SyncNotice';
import { ListChips, useChosenList } from '../tasks/ListChips';
import { TaskPicker } from './TaskPicker';

/** Step 3's picker, for one slot of a finished day. */
export function SwapSheet(target: SlotOfDay): ReactNode {
  const commands = useCommands();
  const { close } = useSheets();
  const { failure, submit } = useSubmission(close);
  const search = useRef<TextInput>(null);
  const [chosen, choose] = useChosenList();
  const tasks = useTasks();
  // As they stood, or the swap would have the whole list ranked again just as it closes.
  const [cards] = useState(useFocus(target.date));
  const slotIds = focusIdsOf(cards ?? []);
  const outgoing = cards?.[target.slot - 1];
  return (
    <Sheet title={`A task for slot ${target.slot}`} tall>
      {failure && <Failure {...failure} />}
      <TaskPicker
        searchRef={search}
        autoFocus={hasKeysAtHand()}
        tasks={tasks}
        slotIds={slotIds}
        chosen={chosen}
        oneLine={false}
        onPick={({ id }) => {
          submit(() => commands.submit(dayCommands.swap(target, id)));
          return false;
        }}
        onAdd={(title, { id: listId }, notes) => {
          submit(() => commands.submit(dayCommands.createInSlot(target, { title, listId, notes })));
          return false;
        }}
        header={
          <>
            <ListChips chosen={chosen} onChoose={choose} />
            {outgoing && !outgoing.task.deleted && (
              <Text kind="caption" tone="quiet" style={styles.note}>
                {`${quoted(outgoing.task)} ${isTicked(outgoing) ? 'stays in today’s record.' : 'goes back to the master list.'}`}
              </Text>
            )}
            <SyncNotice of="tasks" />
          </>
        }
        footer={
          tasks?.every(({ id, done }) => done || slotIds.includes(id)) && (
            <EmptyState icon="list" title="No other open tasks" text="Type a new one above." />
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 12, paddingTop: 4 } });
