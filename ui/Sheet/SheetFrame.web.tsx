import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Overlay } from '../Overlay';
import { Slide } from '../Slide';
import { useScrollToTop } from './scroll-to-top';
import type { SheetFrameProps } from './SheetFrame';
import { useBreakpoints } from '../theme/breakpoints';
import { RADIUS, SHEET_WIDTH } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

/** In a browser, bottom-sheet neither closes on Escape nor keeps the focus inside. */
export function SheetFrame({ label, tall, onClose, children }: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const scroller = useScrollToTop<ScrollView>(label);
  const { wide } = useBreakpoints();
  return (
    <Overlay label={label} onClose={onClose}>
      <Slide
        from="below"
        style={[styles.sheet, wide ? styles.floating : styles.docked, tall && styles.tall]}
      >
        {tall ? children : <ScrollView ref={scroller}>{children}</ScrollView>}
      </Slide>
    </Overlay>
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
  tall: { height: 720 },
  floating: { marginBottom: 'auto' },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));
