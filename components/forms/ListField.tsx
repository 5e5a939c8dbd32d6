import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useLists } from '@/context/queries';
import { useSubmission } from '@/context/submission';
import { listLabel } from '@/planner/tasks/lists';
import { isBlank, TEXT_LIMITS } from '@/planner/text/text';
import { TextButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { useAutoFocus } from '@/ui/Overlay/auto-focus';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { listOption } from '../tasks/ListChips';
import type { FieldProps } from './checked-field';
import { LimitedField } from './LimitedField';
import { useListNamed } from './new-list';

type NameProps = { name: string; onChange(name: string): void; onMade(listId: string): void };

function NewListName({ name, onChange, onMade }: NameProps): ReactNode {
  const listNamed = useListNamed();
  const { failure, submit } = useSubmission();
  const focus = useAutoFocus(name === '');
  const make = (): void => submit(() => listNamed(name).then(onMade));
  return (
    <LimitedField
      {...focus}
      label="List name"
      placeholder="List name"
      enterKeyHint="done"
      limit={TEXT_LIMITS.listName}
      value={name}
      problem={failure?.text}
      onChangeText={onChange}
      onReturn={make}
    />
  );
}

export function ListField({ task, control }: FieldProps): ReactNode {
  const list = useController({ control, name: 'listId' }).field;
  const newList = useController({ control, name: 'newList' }).field;
  const movable = !task || task.source === 'local';
  const lists = (useLists() ?? []).filter(
    ({ id, enabled, gone }) => id === list.value || (movable && enabled && !gone),
  );
  const choose = (listId: string): void => {
    list.onChange(listId);
    newList.onChange(null);
  };
  return (
    <Section
      title="List"
      action={
        movable &&
        newList.value === null && (
          <TextButton text="New list" icon="plus" onPress={() => newList.onChange('')} />
        )
      }
    >
      {movable ? (
        <Choice
          label="List"
          chips="wrapping"
          options={lists.map(listOption)}
          value={isBlank(newList.value ?? '') ? list.value : ''}
          onChange={choose}
        />
      ) : (
        <Text>{lists.map(listLabel)}</Text>
      )}
      {newList.value !== null && (
        <NewListName name={newList.value} onChange={newList.onChange} onMade={choose} />
      )}
    </Section>
  );
}
