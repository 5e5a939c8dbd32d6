import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Progress } from '@/ui/Progress';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { ROW } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

import { GUTTER } from './Screen';

type Props = {
  step: number;
  onBack?(): void;
  action: ReactNode;
  /** Stands over the progress bar, where the page has no room for its heading. */
  heading?: ReactNode;
};

/** The top of a guided screen of three steps. */
export function FlowBar({ step, onBack, action, heading }: Props): ReactNode {
  const { short, wide } = useBreakpoints();
  return (
    <View
      style={[
        styles.bar,
        short ? styles.short : wide && styles.wide,
        Boolean(heading) && styles.headed,
      ]}
    >
      <View style={styles.side}>
        {onBack && <IconButton icon="back" label="Back" surface="filled" pages onPress={onBack} />}
      </View>
      <View style={[styles.progress, Boolean(heading) && styles.underHeading]}>
        {heading}
        <Progress step={step} steps={3} />
      </View>
      <View style={[styles.side, styles.action]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...ROW,
    justifyContent: 'space-between',
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  short: { paddingVertical: 4 },
  underHeading: { flexGrow: 8 },
  wide: { paddingVertical: 18 },
  side: { flexGrow: 1, flexBasis: 0, minWidth: 50, minHeight: 45 },
  action: { flexDirection: 'row', minWidth: scaled(50), justifyContent: 'flex-end' },
  headed: { gap: 6, paddingHorizontal: 10, paddingVertical: 4 },
  progress: { flex: 3, gap: 4, maxWidth: 420 },
});
