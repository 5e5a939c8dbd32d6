import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useRuntime } from '@/context/runtime';
import { useSession } from '@/context/session';
import { parseList } from '@/planner/tasks/list-parser';
import {
  fitsInDraft,
  isList,
  listRefusal,
  MAX_CODE_UNITS,
  tasksProblem,
} from '@/planner/tasks/pasted-list';
import { counterFor, isBlank, TEXT_LIMITS } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { TextField } from '@/ui/TextField';
import { useBreakpoints } from '@/ui/theme/breakpoints';

/** The field has half a line, and its placeholder must not wrap. */
function placeholderFor({ ample, tight }: { ample: boolean; tight: boolean }): string {
  return ample ? 'Add a task, or paste a list' : tight ? 'Add' : 'Add task';
}

/** Takes one task after another, or a pasted list at once. */
export function AddTaskField(): ReactNode {
  const { act, addList } = useCheckIn();
  const { session } = useRuntime();
  const value = useSession((state) => state.draft.newTask);
  const [refusal, setRefusal] = useState<string | null>(null);
  const field = useRef<TextInput>(null);
  const list = useMemo(() => parseList(value), [value]);
  const noTasks = list.tasks.length === 0 && isList(value) ? 'That list has no tasks in it.' : null;
  const problem = tasksProblem(list.tasks) ?? noTasks;

  const change = (text: string): void => {
    // A list too long to be corrected here is not laid out either.
    const refused =
      listRefusal(text) ?? (fitsInDraft(text) ? null : tasksProblem(parseList(text).tasks));
    setRefusal(refused);
    if (refused) return;
    act({ kind: 'type', field: 'newTask', text });
    // Only a paste can bring several lines or cells. One that had to be corrected waits for Return.
    if (isList(text) && !isList(value)) void addList(parseList(text));
  };
  const add = (): void => {
    void addList(parseList(session.state.getState().draft.newTask));
    field.current?.focus();
  };

  return (
    <TextField
      ref={field}
      label="Add task"
      placeholder={placeholderFor(useBreakpoints())}
      // Only a multiline field keeps the line breaks of a paste.
      multiline
      enterKeyHint="done"
      value={value}
      pasteLimit={MAX_CODE_UNITS}
      onChangeText={change}
      onReturn={add}
      problem={refusal ?? problem}
      counter={isList(value) ? null : counterFor(value, TEXT_LIMITS.title)}
      before={<Icon name="plus" />}
      after={
        !isBlank(value) && (
          <Button
            text="Add"
            surface="primary"
            disabled={problem !== null}
            onPress={add}
            style={styles.add}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ add: { margin: 1 } });
