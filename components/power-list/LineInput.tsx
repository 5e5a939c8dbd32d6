import type { ReactNode } from 'react';

import { useCheckIn } from '@/context/check-in';
import { useDay, useToday } from '@/context/day';
import { LINE_RULES, type LineField } from '@/planner/check-in';
import { promptsFor } from '@/planner/prompts';
import type { TextFieldProps } from '@/ui/TextField';

import { LimitedField } from '../tasks/LimitedField';

type Props = Pick<TextFieldProps, 'ref' | 'onReturn' | 'before'> & { field: LineField };

/** One of the morning's four lines, saved as it is typed. */
export function LineInput({ field, ...rest }: Props): ReactNode {
  const { act } = useCheckIn();
  const value = useDay((state) => state.draft[field]);
  const prompts = promptsFor(useToday());
  return (
    <LimitedField
      {...rest}
      large
      label={LINE_RULES[field].name}
      limit={LINE_RULES[field].limit}
      placeholder={prompts[field]}
      enterKeyHint="next"
      value={value}
      onChangeText={(text) => act({ kind: 'type', field, text })}
    />
  );
}
