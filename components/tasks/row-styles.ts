import { CENTERED, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

export const useRowStyles = themedStyles((colors) => ({
  heading: { paddingTop: 16, paddingBottom: 4, paddingHorizontal: 12 },
  row: { ...ROW, marginVertical: 1 },
  main: {
    ...ROW,
    flex: 1,
    gap: 10,
    minHeight: 50,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  target: { borderColor: colors.borderStrong },
  side: { ...CENTERED, minWidth: TARGET, minHeight: TARGET, borderRadius: RADIUS.pill },
  text: { flex: 1 },
  details: { ...ROW, gap: 5 },
  // One over the other, so that they leave the title its width.
  marks: { gap: 3 },
  // A long list or parent gives way before the due date does.
  place: { flexShrink: 100, minWidth: scaled(32) },
  facts: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  mark: { backgroundColor: colors.borderStrong, color: colors.text },
}));
