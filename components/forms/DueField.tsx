import { type ReactNode, useState } from 'react';

import { useDateContext } from '@/context/session';
import { addDays } from '@/planner/day/day';
import { formatDate } from '@/planner/text/format';
import { Chip, IconButton } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { PickerField } from '@/ui/PickerField';
import { Cluster, Section } from '@/ui/Stack';

import { type FieldProps, useCheckedField } from './checked-field';

const QUICK_DATES = [
  ['Today', 0],
  ['Tomorrow', 1],
  ['Next week', 7],
] as const;

export function DueField(props: FieldProps): ReactNode {
  const { field, fieldState, formState } = useCheckedField('due', props);
  const { value, onChange } = field;
  // Every date is unfinished while it is being typed.
  const problem = formState.isSubmitted && fieldState.error?.message;
  const { locale, today } = useDateContext();
  // A browser's date field keeps its own text, so a chip has to give it a fresh one.
  const [chipsTapped, setChipsTapped] = useState(0);
  return (
    <Section title="Due">
      <Cluster gap={6}>
        {QUICK_DATES.map(([text, days]) => (
          <Chip
            small
            key={text}
            text={text}
            label={`Due ${text.toLowerCase()}`}
            surface={value === addDays(today, days) ? 'selected' : 'filled'}
            onPress={() => {
              onChange(addDays(today, days));
              setChipsTapped(chipsTapped + 1);
            }}
          />
        ))}
        {value === null ? (
          <Chip
            small
            text="Date"
            label="Set a due date"
            icon="calendar"
            onPress={() => onChange(today)}
          />
        ) : (
          <Cluster gap={2}>
            <PickerField
              key={chipsTapped}
              label="Due date"
              mode="date"
              value={value}
              text={value && formatDate(locale, value, 'long', today)}
              onChange={onChange}
              onIncomplete={() => onChange('')}
            />
            <IconButton icon="close" label="Clear due date" onPress={() => onChange(null)} />
          </Cluster>
        )}
      </Cluster>
      {problem && <Notice tone="danger" text={problem} />}
    </Section>
  );
}
