import type { ReactNode } from 'react';

import { useToday } from '@/context/session';
import { LINE_RULES, type LineField } from '@/planner/check-in/check-in';
import { promptsFor } from '@/planner/check-in/prompts';
import { isBlank } from '@/planner/text/text';
import { CheckMark } from '@/ui/CheckMark';
import type { TextFieldProps } from '@/ui/TextField';
import { useBreakpoints } from '@/ui/theme/breakpoints';

import { useDraftText } from './draft-text';
import { LimitedField } from '../forms/LimitedField';

type Props = Pick<TextFieldProps, 'ref' | 'onReturn'> & { field: LineField; number?: number };

/** One of the morning's four lines, saved as it is typed. */
export function LineInput({ field, number, ...rest }: Props): ReactNode {
  const [value, type] = useDraftText(field);
  const prompts = promptsFor(useToday());
  const { narrow } = useBreakpoints();
  return (
    <LimitedField
      {...rest}
      large={!narrow}
      // The mark fills with the field, so that a prompt is never taken for an answer.
      before={number && <CheckMark checked={!isBlank(value)} number={number} />}
      label={LINE_RULES[field].name}
      limit={LINE_RULES[field].limit}
      placeholder={prompts[field]}
      enterKeyHint="next"
      drawsLate
      value={value}
      onChangeText={type}
    />
  );
}
