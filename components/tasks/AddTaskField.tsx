import {
  type ReactNode,
  type RefObject,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import type { Adder } from '@/context/adding';
import { useOpenLists } from '@/context/queries';
import { parseList } from '@/planner/tasks/list-parser';
import { MY_LIST } from '@/planner/tasks/lists';
import {
  fitsInDraft,
  isList,
  listProblem,
  listRefusal,
  MAX_CODE_UNITS,
  type PastedList,
  tasksProblem,
} from '@/planner/tasks/pasted-list';
import type { TaskList } from '@/planner/tasks/task';
import { counterFor, isBlank, TEXT_LIMITS } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { TextField } from '@/ui/TextField';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { DateOffer } from './DateOffer';

type Props = {
  adder: Adder;
  /** The chosen list. Without one, tasks go to My list. */
  list?: TaskList;
  /** There is room to mention pasting. */
  roomy?: boolean;
  fieldRef?: RefObject<TextInput | null>;
  onReturnWhenEmpty?(): void;
};

/** Takes one task after another, or a pasted list at once. */
export function AddTaskField({
  adder,
  list,
  roomy,
  fieldRef,
  onReturnWhenEmpty,
}: Props): ReactNode {
  const value = useSyncExternalStore(adder.subscribe, adder.read);
  const [refusal, setRefusal] = useState<string | null>(null);
  const hasChoice = useOpenLists().length > 1;
  const { tight } = useBreakpoints();
  const ownRef = useRef<TextInput>(null);
  const field = fieldRef ?? ownRef;
  const target = list ?? MY_LIST;

  const parsed = useMemo(() => parseList(value), [value]);
  const { tasks } = parsed;
  const problem = isList(value) ? listProblem(parsed) : tasksProblem(tasks);
  const [typed] = problem || isList(value) ? [] : tasks;

  function add(pasted: PastedList): void {
    if (!listProblem(pasted)) adder.add(pasted, target);
    field.current?.focus();
  }

  const change = (text: string): void => {
    // A list too long to be corrected here is not laid out either.
    const refused =
      listRefusal(text) ?? (fitsInDraft(text) ? null : tasksProblem(parseList(text).tasks));
    setRefusal(refused);
    if (refused) return;
    // Only a paste can bring several lines or cells. One that had to be corrected waits for Return.
    const pasted = isList(text) && !isList(adder.read());
    adder.type(text);
    if (pasted) add(parseList(text));
  };

  const addTyped = (): void => add(parseList(adder.read()));
  const prompt = hasChoice && (list || !tight) ? `Add to ${target.name}` : 'Add a task';

  return (
    <Stack gap={6}>
      <TextField
        ref={field}
        label="Add task"
        placeholder={roomy ? `${prompt}, or paste a list` : prompt}
        outlined
        // Only a multiline field keeps the line breaks of a paste.
        multiline
        enterKeyHint="done"
        value={value}
        pasteLimit={MAX_CODE_UNITS}
        onChangeText={change}
        onReturn={() => (isBlank(adder.read()) ? onReturnWhenEmpty?.() : addTyped())}
        problem={refusal ?? problem}
        counter={isList(value) ? null : counterFor(value, TEXT_LIMITS.title)}
        before={<Icon name="pencil" size={20} />}
        after={
          !isBlank(value) && (
            <Button
              text="Add"
              surface="primary"
              disabled={problem !== null}
              onPress={addTyped}
              style={styles.add}
            />
          )
        }
      />
      {typed && !typed.done && (
        <DateOffer
          task={typed}
          mayRepeat={target.source === 'local'}
          onTake={(task) => isBlank(adder.read()) || add({ ...parseList(''), tasks: [task] })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ add: { margin: 1 } });
