import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/context/session';
import { useSetting } from '@/context/settings';
import { moveFocusTo } from '@/ui/announce';
import { IconButton } from '@/ui/Button';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { COLUMN, FILL, ROW } from '@/ui/theme/shapes';

import { Drawer } from './Drawer';
import { returnTo, type RouteName } from './navigation';
import { ScreenToasts } from './ScreenToasts';

/** The space between a screen's content and its edge. */
export const GUTTER = 20;

type Props = {
  title: string;
  subtitle?: string;
  action?: ReactNode;
  /** For a screen whose content is one readable column. */
  column?: boolean;
  /** For a screen that opens by itself, and not from a link that keeps the focus. */
  takesFocus?: boolean;
  children: ReactNode;
};

function BackToGate(): ReactNode {
  const gate = useSetting('onboarded') ? 'power-list' : 'welcome';
  return <IconButton icon="back" label="Back" surface="filled" onPress={() => returnTo(gate)} />;
}

export function Screen({
  title,
  subtitle,
  action,
  column,
  takesFocus,
  children,
}: Props): ReactNode {
  const { wide, short } = useBreakpoints();
  const sheets = useSheets();
  const behindGate = useSession((state) => state.gate !== 'open');
  const route = useRoute().name as RouteName;
  const roomy = wide && !short;
  return (
    <View style={FILL}>
      <View style={[styles.header, roomy && styles.roomyHeader, column && COLUMN]}>
        {behindGate && <BackToGate />}
        {!behindGate && !wide && (
          <IconButton
            icon="menu"
            label="Menu"
            surface="filled"
            onPress={() => sheets.open(<Drawer route={route} />, { panel: 'Menu' })}
          />
        )}
        <View style={FILL}>
          {subtitle && (
            <Text kind={roomy ? 'label' : 'caption'} tone="quiet">
              {subtitle}
            </Text>
          )}
          <Text
            ref={takesFocus ? moveFocusTo : undefined}
            kind={roomy ? 'display' : short ? 'heading' : 'title'}
            tone="accent"
            level={1}
          >
            {title}
          </Text>
        </View>
        {action}
      </View>
      <View style={FILL}>{children}</View>
      <ScreenToasts />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...ROW, gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12 },
  roomyHeader: { paddingTop: 24, paddingBottom: 16 },
});
