import { type ReactNode, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  type Command,
  dayCommands,
  taskCommands,
  together,
  useCommands,
  withoutUndo,
} from '@/context/commands';
import { useFocus } from '@/context/queries';
import { useSession, useToday } from '@/context/session';
import { useChangeSettings } from '@/context/settings';
import { useSubmission } from '@/context/submission';
import { type TaskForm, useKeptForm } from '@/context/unsaved-forms';
import { focusIdsOf, slotRefusal } from '@/planner/check-in/focus';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import type { Until } from '@/planner/tasks/putting-off';
import type { Task } from '@/planner/tasks/task';
import { changesFrom, changesProblem, type TaskFormValues } from '@/planner/tasks/task-form';
import { isBlank } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Failure, Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { ConfirmDiscard } from '../layout/Confirm';
import { ANOTHER_DAY_TITLE, AnotherDay } from '../tasks/PutOffTiles';
import { DELETE_TITLE, DeleteQuestion } from './DeleteQuestion';
import { useListNamed } from './new-list';
import { PutOffField } from './PutOffField';
import { SlotChoice } from './SlotChoice';
import { TaskFields } from './TaskFields';

const TITLES = {
  form: 'Edit task',
  slots: 'Which slot?',
  delete: DELETE_TITLE,
  day: ANOTHER_DAY_TITLE,
  discard: 'Discard changes?',
};

type Page = keyof typeof TITLES;

const GROW = { flexGrow: 1 };

/** Without a task, the form makes a new one: also from the words of one that has been deleted. */
export function TaskSheet({ form, task: opened }: { form: TaskForm; task?: Task }): ReactNode {
  const commands = useCommands();
  const [task, setTask] = useState(opened);
  const orphaned = !task && form.taskId !== null;
  const before = task ? form.initial : null;

  const { control, handleSubmit, getValues, formState } = useForm<TaskFormValues>({
    defaultValues: form.values,
    mode: 'onChange',
  });
  const values = { ...form.values, ...useWatch({ control }) } as TaskFormValues;
  const { edited, warning, finish } = useKeptForm({ ...form, values });
  const { failure, submit, dismiss } = useSubmission(finish);
  // An empty title leaves Save enabled, so that pressing it can say what is wrong.
  const overLimit = Boolean(
    formState.errors.notes ?? (!isBlank(values.title) && formState.errors.title),
  );

  const dayEnded = useToday() !== form.date;
  const hasSlots = useSession((state) => state.gate === 'open') && !dayEnded;
  const cards = useFocus(form.date) ?? [];
  const cannotMove = hasSlots && task && slotRefusal(task, focusIdsOf(cards));

  const [chosenPage, setPage] = useState<Page>('form');
  const outdated = (chosenPage === 'slots' && !hasSlots) || (chosenPage !== 'discard' && !task);
  const page = outdated ? 'form' : chosenPage;
  const show = (next: Page) => (): void => {
    dismiss();
    setPage(next);
  };

  const lastAsked = useRef<Command>(undefined);
  const listNamed = useListNamed();
  const changeSettings = useChangeSettings();

  /** `then` is a further change, whose Undo leaves the typed words as they are. */
  const store = (then?: Command): void =>
    submit(async () => {
      const typed = getValues();
      lastAsked.current = then;
      const listId =
        typed.newList && !isBlank(typed.newList) ? await listNamed(typed.newList) : typed.listId;
      const changes = changesFrom(before, { ...typed, listId });
      const change = task
        ? taskCommands.edit(task.id, changes)
        : taskCommands.createFrom(typed.title, changes, form.id);
      const whole = then ? together(withoutUndo(change), then) : change;
      try {
        await commands.submit(whole);
        if (changes.listId) changeSettings({ lastListId: listId });
      } catch (error) {
        if (error instanceof Refusal && error.message === TASK_REMOVED) setTask(undefined);
        throw error;
      }
    });
  // Only values with a fault go through the form's own submit, which draws every field again.
  const ifValid = (action: () => void): void =>
    changesProblem(changesFrom(before, getValues())) ? void handleSubmit(action)() : action();
  const save = (): void => ifValid(() => store());
  const storeWith = (then: Command): void => ifValid(() => store({ ...then, rearranges: true }));
  const putOff = (until: Until): void => task && storeWith(taskCommands.putOff([task.id], until));

  const saveButton = (text: string): ReactNode => (
    <Button text={text} surface="primary" disabled={overLimit} onPress={save} />
  );

  return (
    <Sheet
      title={page === 'form' && form.taskId === null ? 'New task' : TITLES[page]}
      holdsText={edited}
      action={page === 'form' && !orphaned && saveButton('Save')}
      onClose={edited ? show(page === 'form' ? 'discard' : 'form') : undefined}
    >
      {page === 'form' && (
        <>
          {orphaned && <Notice text="This task has been deleted, but your words are still here." />}
          {failure && failure.text !== TASK_REMOVED ? (
            <Failure
              text={failure.text}
              onRetry={failure.onRetry && (() => ifValid(() => store(lastAsked.current)))}
            />
          ) : (
            warning && <Failure text={warning} />
          )}
          {dayEnded && <Notice text="A new day has started. You can still save this task." />}
          {orphaned && saveButton('Save as a new task')}
          <TaskFields task={task} before={before} control={control} onSubmit={save} />
          {task && !task.done && (
            <PutOffField
              task={task}
              onChoose={putOff}
              onAnotherDay={() => ifValid(show('day'))}
              onBringBack={() => storeWith(taskCommands.bringBack(task.id))}
            />
          )}
          <Stack>
            <Cluster>
              {task && hasSlots && (
                <Button
                  text="Move to Focus 4"
                  icon="target"
                  disabled={Boolean(cannotMove)}
                  onPress={() => ifValid(show('slots'))}
                  style={GROW}
                />
              )}
              {task && (
                <Button
                  text="Delete"
                  icon="trash"
                  surface="danger"
                  onPress={show('delete')}
                  style={GROW}
                />
              )}
            </Cluster>
            {cannotMove && (
              <Text kind="caption" tone="quiet" numberOfLines={3}>
                {cannotMove}
              </Text>
            )}
          </Stack>
        </>
      )}
      {(page === 'slots' || page === 'day') && task && (
        <>
          {failure && <Failure {...failure} />}
          {page === 'day' ? (
            <AnotherDay onChoose={putOff} />
          ) : (
            <SlotChoice
              cards={cards}
              onChoose={(slot) => store(dayCommands.swap({ date: form.date, slot }, task.id))}
            />
          )}
          <Button text="Cancel" surface="plain" onPress={show('form')} />
        </>
      )}
      {page === 'delete' && task && (
        <DeleteQuestion task={task} onDeleted={finish} onCancel={show('form')} />
      )}
      {page === 'discard' && <ConfirmDiscard onConfirm={finish} onCancel={show('form')} />}
    </Sheet>
  );
}
