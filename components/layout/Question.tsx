import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveFocusTo } from '@/ui/announce';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';

type Props = {
  /** The small line above. Its parts wrap as wholes. */
  label?: string | readonly string[];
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
        <View style={styles.label}>
          {[label].flat().map((part) => (
            <Text key={part} kind="label" tone="quiet">
              {part}
            </Text>
          ))}
        </View>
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
        <Text kind={small || narrow ? 'body' : 'lead'} tone="quiet">
          {subtitle}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
