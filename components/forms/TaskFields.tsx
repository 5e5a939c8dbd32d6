import type { ReactNode } from 'react';

import { TEXT_LIMITS } from '@/planner/text/text';
import { useAutoFocus } from '@/ui/Overlay/auto-focus';

import { NoteLinks } from '../tasks/NoteLinks';
import { type FieldProps, useCheckedField } from './checked-field';
import { DueField } from './DueField';
import { LimitedField } from './LimitedField';
import { ListField } from './ListField';
import { RepeatField } from './RepeatField';

export function TaskFields({ onSubmit, ...props }: FieldProps & { onSubmit(): void }): ReactNode {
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
      <NoteLinks notes={notes.field.value} />
      <DueField {...props} />
      <RepeatField {...props} />
      <ListField {...props} />
    </>
  );
}
