import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '../Button';
import { useColors, useScheme } from '../theme/ThemeProvider';

export type PickerFieldProps = {
  label: string;
  mode: 'date' | 'time';
  /** YYYY-MM-DD or HH:mm. */
  value: string;
  /** The value in the user's locale. */
  text: string;
  onChange(value: string): void;
  /** In a browser, what has been typed is only half a value, or an impossible one. */
  onIncomplete?(): void;
};

/** The picker works in UTC, so that no zone, stale or not, can shift the value. */
export function PickerField({ label, mode, value, text, onChange }: PickerFieldProps): ReactNode {
  const { accent } = useColors();
  const scheme = useScheme();
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event: unknown, picked: Date) {
      const stamp = picked.toISOString();
      onChange(mode === 'date' ? stamp.slice(0, 10) : stamp.slice(11, 16));
    },
  };
  // Android's picker is a dialog, and iOS's a control in the page.
  return Platform.OS === 'android' ? (
    <Button
      text={text}
      label={`${label}: ${text}`}
      icon={mode === 'date' ? 'calendar' : 'clock'}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  ) : (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      accentColor={accent}
      themeVariant={scheme}
    />
  );
}
