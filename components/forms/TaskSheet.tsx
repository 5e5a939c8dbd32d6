import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { dayCommands, type SlotOfDay, taskCommands, useCommands } from '@/context/commands';
import { useFocus } from '@/context/queries';
import { useSession, useToday } from '@/context/session';
import { useSubmission } from '@/context/submission';
import { type TaskForm, useKeptForm } from '@/context/unsaved-forms';
import { focusIdsOf, slotRefusal } from '@/planner/check-in/focus';
import { Refusal, TASK_REMOVED } from '@/planner/refusal';
import type { Task } from '@/planner/tasks/task';
import { changesFrom, type TaskFormValues } from '@/planner/tasks/task-form';
import { isBlank } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Failure, Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { DELETE_TITLE, DeleteQuestion } from './DeleteQuestion';
import { SlotChoice } from './SlotChoice';
import { TaskFields } from './TaskFields';
import { ConfirmDiscard } from '../layout/Confirm';

const TITLES = {
  form: 'Edit task',
  slots: 'Which slot?',
  delete: DELETE_TITLE,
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
  const values = { ...form.values, ...useWatch({ control }) };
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
  const page = chosenPage === 'slots' && !(hasSlots && task) ? 'form' : chosenPage;
  const show = (next: Page) => (): void => {
    dismiss();
    setPage(next);
  };

  const store = (moveTo?: SlotOfDay): void =>
    submit(async () => {
      const changes = changesFrom(before, getValues());
      if (!task) return commands.submit(taskCommands.create(changes, form.id));
      const edit = moveTo
        ? dayCommands.editIntoSlot(moveTo, task.id, changes)
        : taskCommands.edit(task.id, changes);
      try {
        await commands.submit(edit);
      } catch (error) {
        if (error instanceof Refusal && error.message === TASK_REMOVED) setTask(undefined);
        throw error;
      }
    });
  const save = (): void => void handleSubmit(() => store())();

  return (
    <Sheet
      title={page === 'form' && form.taskId === null ? 'New task' : TITLES[page]}
      holdsText={edited}
      onClose={edited ? show(page === 'form' ? 'discard' : 'form') : undefined}
    >
      {page === 'form' && (
        <>
          <TaskFields task={task} before={before} control={control} onSubmit={save} />
          <Stack>
            {orphaned && (
              <Notice text="This task has been deleted, but your words are still here." />
            )}
            {failure && failure.text !== TASK_REMOVED ? (
              <Failure text={failure.text} onRetry={failure.onRetry && save} />
            ) : (
              warning && <Failure text={warning} />
            )}
            {dayEnded && <Notice text="A new day has started. You can still save this task." />}
            <Button
              text={orphaned ? 'Save as a new task' : 'Save'}
              surface="primary"
              disabled={overLimit}
              onPress={save}
            />
            {task && (
              <Cluster>
                {hasSlots && (
                  <Button
                    text="Move to Focus 4"
                    icon="target"
                    disabled={Boolean(cannotMove)}
                    onPress={() => void handleSubmit(show('slots'))()}
                    style={GROW}
                  />
                )}
                <Button
                  text="Delete"
                  icon="trash"
                  surface="danger"
                  onPress={show('delete')}
                  style={GROW}
                />
              </Cluster>
            )}
            {cannotMove && (
              <Text kind="caption" tone="accent" numberOfLines={3}>
                {cannotMove}
              </Text>
            )}
          </Stack>
        </>
      )}
      {page === 'slots' && (
        <>
          {failure && <Failure {...failure} />}
          <SlotChoice cards={cards} onChoose={(slot) => store({ date: form.date, slot })} />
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
