import { type ReactNode, useState } from 'react';

import { counterFor, excessOver, pasteRefusal } from '@/planner/text/text';
import { TextField, type TextFieldProps } from '@/ui/TextField';

type Props = TextFieldProps & { limit: number };

/** A growing field that counts near its limit, keeps what is over it, and refuses a huge paste. */
export function LimitedField({ limit, problem, onChangeText, ...field }: Props): ReactNode {
  const [refusal, setRefusal] = useState<string | null>(null);
  return (
    <TextField
      {...field}
      multiline
      problem={refusal ?? problem}
      invalid={excessOver(field.value, limit) > 0}
      counter={counterFor(field.value, limit)}
      onChangeText={(text) => {
        // Text that a source sent may be longer still, and must stay editable.
        const refused = text.length > field.value.length ? pasteRefusal(text, limit) : null;
        setRefusal(refused);
        if (!refused) onChangeText(text);
      }}
    />
  );
}
