import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormPage } from '@/ui/Keyboard';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { GUTTER } from './Screen';
import { ScreenToasts } from './ScreenToasts';

/** One question in the middle of the screen, and its button at the foot. */
export function FlowPage({
  footer,
  children,
}: {
  footer: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { wide, short } = useBreakpoints();
  return (
    <FormPage
      contentContainerStyle={[styles.page, wide && !short && styles.centered]}
      footer={
        <View style={[styles.footer, short ? styles.shortFooter : wide && styles.wideFooter]}>
          <ScreenToasts />
          {footer}
        </View>
      }
    >
      {children}
    </FormPage>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { ...COLUMN, flexGrow: 1, gap: 22, paddingHorizontal: GUTTER, paddingVertical: 14 },
  centered: { justifyContent: 'center' },
  footer: {
    ...COLUMN,
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 8,
    paddingBottom: 16,
    backgroundColor: colors.page,
  },
  shortFooter: { gap: 4, paddingTop: 4, paddingBottom: 6 },
  wideFooter: { paddingBottom: 32 },
}));
