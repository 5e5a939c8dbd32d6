import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useCheckInAdder } from '@/context/adding';
import { useSession } from '@/context/session';
import { useTasks } from '@/context/tasks';
import { counted } from '@/planner/text/format';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { focusAtEnd } from '@/ui/TextField/caret';

import { AddTaskField } from '../tasks/AddTaskField';

/** It only writes: no task shows before step 3. */
export function NoteField({
  takesFocus,
  onDone,
}: {
  takesFocus: boolean;
  onDone(): void;
}): ReactNode {
  const field = useRef<TextInput>(null);
  const justAdded = useSession((state) => state.justAdded);
  const [before] = useState(justAdded);
  const noted = useTasks()?.filter(({ id }) => justAdded.has(id) && !before.has(id)).length ?? 0;
  useEffect(() => {
    if (takesFocus) focusAtEnd(field.current);
  }, [takesFocus]);
  return (
    <Stack gap={6}>
      <AddTaskField adder={useCheckInAdder()} fieldRef={field} onReturnWhenEmpty={onDone} />
      {noted > 0 && (
        <Text
          kind="caption"
          tone="quiet"
          style={styles.note}
        >{`${counted(noted, 'task')} noted for step 3.`}</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: 14 } });
