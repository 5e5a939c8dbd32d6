import { CENTERED, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

export const useRowStyles = themedStyles((colors) => ({
  row: { ...ROW, paddingVertical: 1 },
  main: {
    ...ROW,
    flex: 1,
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 8,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  packed: { paddingVertical: 0 },
  airy: { paddingVertical: 4 },
  target: { borderColor: colors.borderStrong },
  side: {
    ...CENTERED,
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 9,
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
  details: { ...ROW, gap: 5 },
  // A long list name gives way, and a date never does.
  list: { flexShrink: 1000 },
  facts: { flexShrink: 1 },
  listBeside: { maxWidth: scaled(72), marginLeft: -5 },
  listColumn: { width: scaled(72) },
  factsBeside: { maxWidth: '45%', textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
}));
