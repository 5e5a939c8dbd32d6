import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  dayCommands,
  type SlotOfDay,
  taskCommands,
  together,
  useCommands,
} from '@/context/commands';
import { useFocus } from '@/context/queries';
import { useToday } from '@/context/session';
import { useSubmission } from '@/context/submission';
import { focusIdsOf, slotRefusal } from '@/planner/check-in/focus';
import { displayTitle, SOURCE_NAMES, type Task } from '@/planner/tasks/task';
import { changesFrom, formValuesOf } from '@/planner/tasks/task-form';
import { isBlank } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { SlotChoice } from './SlotChoice';
import { TaskFields } from './TaskFields';
import { Confirm, ConfirmDiscard } from '../layout/Confirm';

const TITLES = {
  form: 'Edit task',
  slots: 'Which slot?',
  delete: 'Delete this task?',
  discard: 'Discard changes?',
};

function deletionText(task: Task): string {
  const name = `“${displayTitle(task)}”`;
  return task.source === 'local'
    ? `${name} will be deleted.`
    : `${name} will be deleted here and in ${SOURCE_NAMES[task.source]}.`;
}

export function TaskSheet({ task }: { task: Task | undefined }): ReactNode {
  const { close } = useSheets();
  const commands = useCommands();
  const { failure, submit } = useSubmission(close);
  const [view, setView] = useState<keyof typeof TITLES>('form');
  const initial = formValuesOf(task);
  const { control, handleSubmit, getValues, formState } = useForm({
    defaultValues: initial,
    mode: 'onChange',
  });
  // An empty title leaves Save enabled, so that pressing it can say what is wrong.
  const untitled = isBlank(useWatch({ control, name: 'title' }));
  const overLimit = Boolean(formState.errors.notes ?? (!untitled && formState.errors.title));

  const today = useToday();
  const [openedOn] = useState(today);
  const cards = useFocus(openedOn) ?? [];
  const cannotMove =
    today === openedOn
      ? task && slotRefusal(task, focusIdsOf(cards))
      : 'A new day has started. You can still save this task.';

  const store = (moveTo?: SlotOfDay): void =>
    submit(() => {
      const changes = changesFrom(initial, getValues());
      if (!task) return commands.submit(taskCommands.create(changes));
      const edit = taskCommands.edit(task.id, changes);
      return commands.submit(moveTo ? together(edit, dayCommands.swap(moveTo, task.id)) : edit);
    });
  const save = handleSubmit(() => store());
  const showForm = (): void => setView('form');
  const { isDirty } = formState;
  const leave = view === 'form' ? () => setView('discard') : showForm;

  return (
    <Sheet
      title={view === 'form' && !task ? 'New task' : TITLES[view]}
      onClose={isDirty ? leave : undefined}
    >
      {failure && <Failure {...failure} />}
      {view === 'form' && (
        <>
          <TaskFields task={task} control={control} onSubmit={save} />
          <Stack>
            <Button text="Save" surface="primary" disabled={overLimit} onPress={() => save()} />
            {task && (
              <Cluster>
                <Button
                  text="Move to Focus 4"
                  icon="target"
                  disabled={Boolean(cannotMove)}
                  onPress={handleSubmit(() => setView('slots'))}
                  style={{ flexGrow: 1 }}
                />
                <Button
                  text="Delete"
                  icon="trash"
                  surface="danger"
                  onPress={() => setView('delete')}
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
      {view === 'slots' && (
        <>
          <SlotChoice cards={cards} onChoose={(slot) => store({ date: openedOn, slot })} />
          <Button text="Cancel" surface="plain" onPress={showForm} />
        </>
      )}
      {view === 'delete' && task && (
        <Confirm
          text={deletionText(task)}
          action="Delete task"
          onConfirm={() => submit(() => commands.submit(taskCommands.remove([task.id])))}
          onCancel={showForm}
        />
      )}
      {view === 'discard' && <ConfirmDiscard onConfirm={close} onCancel={showForm} />}
    </Sheet>
  );
}
