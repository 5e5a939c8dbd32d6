import type { ReactNode } from 'react';

import { FONTS } from '../theme/fonts';
import { RADIUS, TARGET } from '../theme/shapes';
import { useColors } from '../theme/ThemeProvider';
import type { PickerFieldProps } from './index';

/** datetimepicker draws nothing in a browser, which has its own. */
export function PickerField({
  label,
  mode,
  value,
  onChange,
  onIncomplete,
}: PickerFieldProps): ReactNode {
  const colors = useColors();
  return (
    <input
      aria-label={label}
      type={mode}
      // Without a limit, browsers accept years of six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      // Uncontrolled, since a half-typed date reads as empty and must not be rewritten.
      defaultValue={value}
      onChange={({ target }) => (target.value ? onChange(target.value) : onIncomplete?.())}
      style={{
        boxSizing: 'border-box',
        minHeight: TARGET,
        maxWidth: '100%',
        padding: '0 14px',
        border: 0,
        borderRadius: RADIUS.field,
        background: colors.fill,
        color: colors.text,
        font: `1.0625rem ${FONTS.body}`,
      }}
    />
  );
}
