import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '@/ui/Notice';
import { ROW } from '@/ui/theme/shapes';
import { useColors } from '@/ui/theme/ThemeProvider';

export function Working({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-label={text} color={useColors().accent} />
      <Notice text={text} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { ...ROW, gap: 8 } });
