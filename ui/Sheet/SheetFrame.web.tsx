import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Slide } from '../Slide';
import { useBreakpoints } from '../theme/breakpoints';
import { RADIUS, SHEET_WIDTH } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import type { SheetBodyProps, SheetFrameProps } from './frame';
import { useScrollToTop } from './scroll-to-top';

/** A browser's sheet is a dialog for a mouse and keys, and opens without waiting for Reanimated. */
export function SheetFrame({ children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const { wide } = useBreakpoints();
  return (
    <Slide from="below" style={[styles.sheet, wide ? styles.floating : styles.docked]}>
      {children}
    </Slide>
  );
}

export function SheetBody({ title, tall, children }: SheetBodyProps): ReactNode {
  const styles = useStyles();
  const scroller = useScrollToTop<ScrollView>(title);
  return tall ? (
    <View style={styles.tall}>{children}</View>
  ) : (
    <ScrollView ref={scroller}>{children}</ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    width: '100%',
    maxWidth: SHEET_WIDTH,
    maxHeight: '94%',
    alignSelf: 'center',
    marginTop: 'auto',
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tall: { height: 720, flexShrink: 1 },
  floating: { marginBottom: 'auto' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
