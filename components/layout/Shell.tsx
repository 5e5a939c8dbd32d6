import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useOnline } from '@/context/sync-now';
import { Notice } from '@/ui/Notice';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { useInsets } from '@/ui/theme/insets';
import { RADIUS } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

const CARD_INSET = 10;

type Props = { sidebar: ReactNode; children: ReactNode };

/** Keeps every screen clear of the system's bars, in an inset card where there is room. */
export function Shell({ sidebar, children }: Props): ReactNode {
  const styles = useStyles();
  const { wide } = useBreakpoints();
  const online = useOnline();
  const { top, right, bottom, left } = useInsets();
  const padding = {
    paddingTop: top,
    paddingRight: right,
    paddingBottom: bottom,
    paddingLeft: left,
  };
  return (
    <View style={[styles.window, wide && styles.backdrop, padding]}>
      {wide && sidebar}
      <View role="main" style={[styles.content, wide && styles.card]}>
        {children}
        {/* At the foot, where it moves no row under the finger. */}
        {!online && (
          <View style={styles.banner}>
            <Notice text="Offline, changes saved" centered />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  backdrop: { backgroundColor: colors.backdrop },
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  card: {
    margin: CARD_INSET,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  banner: { paddingVertical: 4, backgroundColor: colors.fill },
}));
