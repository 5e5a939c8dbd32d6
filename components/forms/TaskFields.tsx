import type { ReactNode } from 'react';
import { type Control, useController, type UseControllerReturn } from 'react-hook-form';

import { useLists } from '@/context/queries';
import { useLocale, useCalendarDate } from '@/context/session';
import { listLabel, type Task } from '@/planner/tasks/task';
import {
  changesFrom,
  type CheckedField,
  fieldProblem,
  type TaskFormValues,
} from '@/planner/tasks/task-form';
import { formatDate } from '@/planner/text/format';
import { TEXT_LIMITS } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { useAutoFocus } from '@/ui/Overlay/auto-focus';
import { PickerField } from '@/ui/PickerField';
import { Cluster, Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { LimitedField } from './LimitedField';

type Props = {
  task: Task | undefined;
  /** What the task held when the form opened. */
  before: TaskFormValues | null;
  control: Control<TaskFormValues>;
};

function useCheckedField<Name extends CheckedField>(
  name: Name,
  { before, control }: Props,
): UseControllerReturn<TaskFormValues, Name> {
  return useController({
    control,
    name,
    rules: { validate: (_, values) => fieldProblem(name, changesFrom(before, values)) ?? true },
  });
}

function DueField(props: Props): ReactNode {
  const { field, fieldState, formState } = useCheckedField('due', props);
  const { value, onChange } = field;
  // Every date is unfinished while it is being typed.
  const problem = formState.isSubmitted && fieldState.error?.message;
  const locale = useLocale();
  const today = useCalendarDate();
  return (
    <Section title="Due">
      <Cluster>
        {value !== null && (
          <PickerField
            label="Due date"
            mode="date"
            value={value}
            text={value && formatDate(locale, value, 'long', today)}
            onChange={onChange}
            onIncomplete={() => onChange('')}
          />
        )}
        <Button
          text={value === null ? 'Set a due date' : 'Clear'}
          label={value === null ? undefined : 'Clear due date'}
          icon={value === null ? 'calendar' : 'close'}
          surface={value === null ? 'filled' : 'plain'}
          onPress={() => onChange(value === null ? today : null)}
        />
      </Cluster>
      {problem && <Notice tone="danger" text={problem} />}
    </Section>
  );
}

function ListField({ task, control }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'listId' }).field;
  const movable = !task || task.source === 'local';
  const options = (useLists() ?? [])
    .filter(({ id, enabled, gone }) => id === value || (movable && enabled && !gone))
    .map((list) => ({ value: list.id, text: listLabel(list) }));
  return (
    <Section title="List">
      {options.some((option) => option.value !== value) ? (
        <Choice label="List" options={options} value={value} onChange={onChange} />
      ) : (
        <Text>{options[0]?.text}</Text>
      )}
    </Section>
  );
}

export function TaskFields({ onSubmit, ...props }: Props & { onSubmit(): void }): ReactNode {
  const title = useCheckedField('title', props);
  const focus = useAutoFocus(!props.task);
  const notes = useCheckedField('notes', props);
  return (
    <>
      <LimitedField
        label="Title"
        showLabel
        {...focus}
        enterKeyHint="done"
        limit={TEXT_LIMITS.title}
        value={title.field.value}
        problem={title.fieldState.error?.message}
        onChangeText={title.field.onChange}
        onReturn={onSubmit}
      />
      <LimitedField
        label="Notes"
        showLabel
        limit={TEXT_LIMITS.notes}
        value={notes.field.value}
        problem={notes.fieldState.error?.message}
        onChangeText={notes.field.onChange}
      />
      <DueField {...props} />
      <ListField {...props} />
    </>
  );
}
