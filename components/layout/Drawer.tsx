import type { ReactNode } from 'react';

import { IconButton } from '@/ui/Button';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Slide } from '@/ui/Slide';
import { useInsets } from '@/ui/theme/insets';
import { RADIUS } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import type { RouteName } from './navigation';
import { Sidebar } from './Sidebar';

/** The sidebar, for a window too narrow to keep it in view. */
export function Drawer({ route }: { route: RouteName }): ReactNode {
  const styles = useStyles();
  const { close } = useSheets();
  const { top, bottom, left } = useInsets();
  return (
    <Slide
      from="left"
      style={[styles.drawer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <Sidebar route={route} onLeave={close} />
      <IconButton icon="close" label="Close" onPress={close} style={[styles.close, { top }]} />
    </Slide>
  );
}

const useStyles = themedStyles((colors) => ({
  drawer: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'flex-start',
    paddingRight: 10,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.backdrop,
  },
  close: { position: 'absolute', right: 12, marginTop: 22 },
}));
