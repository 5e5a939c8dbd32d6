import type { ReactNode } from 'react';

import { moveFocusTo } from '@/ui/announce';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';

type Props = {
  label?: string;
  title: string;
  subtitle?: string;
  compact?: boolean;
  /** For a step that has no field to put the focus in. */
  takesFocus?: boolean;
};

/** The heading of a guided screen. */
export function Question({ label, title, subtitle, compact, takesFocus }: Props): ReactNode {
  const { short, narrow, textWidth } = useBreakpoints();
  const small = compact || short || textWidth < 340;
  return (
    <Stack gap={4}>
      {label && (
        <Text kind="label" tone="accent">
          {label}
        </Text>
      )}
      <Text
        ref={takesFocus ? moveFocusTo : undefined}
        kind={small ? 'title' : 'display'}
        tone="accent"
        level={1}
      >
        {title}
      </Text>
      {subtitle && (
        <Text kind={small || narrow ? 'body' : 'lead'} tone="accent">
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}
