import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SectionLabel } from '../Text';
import { ROW } from '../theme/shapes';

type Props = ViewProps & { gap?: number };

/** Things one under another. */
export function Stack({ gap = 10, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap }, style]} />;
}

/** Things side by side, wrapping when they run out of room. */
export function Cluster({ gap = 8, style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[styles.cluster, { gap }, style]} />;
}

type SectionProps = { title: string; action?: ReactNode; children?: ReactNode };

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Stack>
      <View style={styles.title}>
        <SectionLabel>{title}</SectionLabel>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cluster: { ...ROW, flexWrap: 'wrap' },
  title: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between' },
  // The button's target overhangs, so that sections line up with or without one.
  action: { marginVertical: -14, marginRight: -10 },
});
