import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { RADIUS, ROW, TARGET } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

type Props = { text: string; on: boolean; before?: ReactNode; onChange(on: boolean): void };

/** A row that is one switch, so that all of it can be tapped. */
export function Toggle({ text, on, before, onChange }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable role="switch" checked={on} wide onPress={() => onChange(!on)} style={styles.row}>
      {before}
      <Text style={styles.text}>{text}</Text>
      <View style={[styles.track, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    ...ROW,
    gap: 10,
    minHeight: TARGET,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: RADIUS.chip,
  },
  text: { flex: 1 },
  track: {
    width: 46,
    padding: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.accent,
    alignItems: 'flex-start',
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 18, height: 18, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
