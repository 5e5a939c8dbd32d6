import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useSession } from '@/context/session';
import { isList, listRefusal, titlesFrom, titlesProblem } from '@/planner/tasks/pasted-list';
import { counterFor, isBlank, TEXT_LIMITS } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { TextField } from '@/ui/TextField';

/** Takes one task after another, or a pasted list at once. */
export function AddTaskField(): ReactNode {
  const { act, addTasks } = useCheckIn();
  const value = useSession((state) => state.draft.newTask);
  const [refusal, setRefusal] = useState<string | null>(null);
  const field = useRef<TextInput>(null);
  const problem = titlesProblem(titlesFrom(value));

  const change = (text: string): void => {
    const refused = listRefusal(text);
    setRefusal(refused);
    if (refused) return;
    act({ kind: 'type', field: 'newTask', text });
    // Only a paste can bring several lines. One that had to be corrected waits for Return.
    if (isList(text) && !isList(value)) void addTasks();
  };
  const add = (): void => {
    void addTasks();
    field.current?.focus();
  };

  return (
    <TextField
      ref={field}
      label="Add task"
      placeholder="Add a task, or paste a list"
      // Only a multiline field keeps the line breaks of a paste.
      multiline
      enterKeyHint="done"
      value={value}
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
