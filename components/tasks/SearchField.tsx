import { type ReactNode, useState } from 'react';

import { pasteRefusal, TEXT_LIMITS } from '@/planner/text/text';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { TextField, type TextFieldProps } from '@/ui/TextField';

type Props = Pick<
  TextFieldProps,
  'ref' | 'autoFocus' | 'placeholder' | 'problem' | 'onReturn' | 'onArrowDown'
> & {
  label?: string;
  value: string;
  onChange(text: string): void;
};

export function SearchField({
  label = 'Search tasks',
  onChange,
  problem,
  ...field
}: Props): ReactNode {
  const [refusal, setRefusal] = useState<string | null>(null);
  const change = (text: string): void => {
    const refused = pasteRefusal(text, TEXT_LIMITS.title);
    setRefusal(refused);
    if (!refused) onChange(text);
  };
  const filled = field.value !== '';
  return (
    <TextField
      placeholder={label}
      {...field}
      label={label}
      verbatim
      enterKeyHint={field.onReturn ? 'go' : 'search'}
      problem={refusal ?? problem}
      onChangeText={change}
      before={<Icon name="search" />}
      after={filled && <IconButton icon="close" label="Clear search" onPress={() => change('')} />}
    />
  );
}
