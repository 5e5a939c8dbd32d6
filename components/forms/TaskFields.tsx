import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { useLists } from '@/context/queries';
import { useLocale, useCalendarDate } from '@/context/session';
import { listLabel, type Task, titleProblem } from '@/planner/tasks/task';
import type { TaskFormValues } from '@/planner/tasks/task-form';
import { formatDate } from '@/planner/text/format';
import { lengthProblem, TEXT_LIMITS } from '@/planner/text/text';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { PickerField } from '@/ui/PickerField';
import { Cluster, Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { LimitedField } from './LimitedField';

type Props = { task: Task | undefined; control: Control<TaskFormValues> };

function DueField({ control }: Pick<Props, 'control'>): ReactNode {
  const { value, onChange } = useController({ control, name: 'due' }).field;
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
            text={formatDate(locale, value, 'long', today)}
            onChange={onChange}
          />
        )}
        <Button
          text={value === null ? 'Set a due date' : 'Clear due date'}
          icon={value === null ? 'calendar' : 'close'}
          surface={value === null ? 'filled' : 'plain'}
          onPress={() => onChange(value === null ? today : null)}
        />
      </Cluster>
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
      {options.length > 1 ? (
        <Choice label="List" options={options} value={value} onChange={onChange} />
      ) : (
        <Text>{options[0]?.text}</Text>
      )}
    </Section>
  );
}

export function TaskFields({ task, control, onSubmit }: Props & { onSubmit(): void }): ReactNode {
  // Text from a source may break our limits, and is only held to them once it is edited.
  const title = useController({
    control,
    name: 'title',
    rules: { validate: (text) => text === task?.title || (titleProblem(text) ?? true) },
  });
  const notes = useController({
    control,
    name: 'notes',
    rules: {
      validate: (text) =>
        text === task?.notes || (lengthProblem('The note', text, TEXT_LIMITS.notes) ?? true),
    },
  });
  return (
    <>
      <LimitedField
        label="Title"
        showLabel
        autoFocus={!task}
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
      <DueField control={control} />
      <ListField task={task} control={control} />
    </>
  );
}
