import type { ReactNode } from 'react';

import { useCheckIn } from '@/context/check-in';
import { useSession, useToday } from '@/context/session';
import { LINE_RULES, type LineField } from '@/planner/check-in/check-in';
import { promptsFor } from '@/planner/check-in/prompts';
import { Icon } from '@/ui/Icon';
import type { TextFieldProps } from '@/ui/TextField';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { LimitedField } from '../forms/LimitedField';

type Props = Pick<TextFieldProps, 'ref' | 'onReturn'> & { field: LineField };

/** One of the morning's four lines, saved as it is typed. */
export function LineInput({ field, ...rest }: Props): ReactNode {
  const { act } = useCheckIn();
  const value = useSession(({ draft }) => draft[field]);
  const prompts = promptsFor(useToday());
  const { narrow } = useBreakpoints();
  return (
    <LimitedField
      {...rest}
      large={!narrow}
      before={<Icon name={field === 'excitement' ? 'sparkle' : 'heart'} size={20} />}
      label={LINE_RULES[field].name}
      limit={LINE_RULES[field].limit}
      placeholder={prompts[field]}
      enterKeyHint="next"

      value={value}
      onChangeText={(text) => act({ kind: 'type', field, text })}
    />
  );
}
