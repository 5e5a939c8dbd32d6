import { StyleSheet } from 'react-native';

import { COLUMN, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

import { GUTTER } from '../layout/Screen';

const INSET = 10;

export const styles = StyleSheet.create({
  list: { paddingBottom: 24, ...COLUMN, paddingHorizontal: GUTTER - INSET },
  heading: { paddingHorizontal: INSET, paddingTop: 22, paddingBottom: 4 },
  row: {
    minHeight: TARGET,
    paddingHorizontal: INSET,
    paddingVertical: 12,
    borderRadius: RADIUS.field,
  },
  beside: { flexDirection: 'row', alignItems: 'flex-start', gap: 14 },
  date: { minWidth: scaled(44), textAlign: 'center' },
  skipped: {
    ...ROW,
    flexWrap: 'wrap',
    columnGap: 14,
    paddingHorizontal: INSET,
    paddingVertical: 10,
  },
  words: { gap: 3 },
  marked: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: scaled(3) },
  text: { flexShrink: 1 },
  note: { padding: 24, textAlign: 'center' },
});
