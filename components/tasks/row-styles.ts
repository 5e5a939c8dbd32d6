import { CENTERED, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

export const useRowStyles = themedStyles((colors) => ({
  heading: { paddingTop: 16, paddingBottom: 4, paddingHorizontal: 12 },
  row: { ...ROW, marginVertical: 1 },
  main: {
    ...ROW,
    flex: 1,
    gap: 12,
    minHeight: 58,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  target: { borderColor: colors.borderStrong },
  side: { ...CENTERED, minWidth: TARGET, minHeight: TARGET, borderRadius: RADIUS.pill },
  action: {
    ...CENTERED,
    minWidth: TARGET,
    minHeight: 48,
    paddingHorizontal: 6,
    borderRadius: RADIUS.chip,
  },
  actionText: { textAlign: 'center' },
  unseen: { opacity: 0 },
  over: { position: 'absolute' },
  goneMark: { ...CENTERED, width: scaled(25) },
  text: { flex: 1 },
  details: { ...ROW, flexWrap: 'wrap', columnGap: 8, marginTop: 2 },
  badge: { paddingHorizontal: 6, borderRadius: 7, borderWidth: 1, borderColor: colors.border },
  struck: { textDecorationLine: 'line-through' },
  mark: { backgroundColor: colors.borderStrong },
}));
