import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useHistoryAhead } from '@/context/history';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADIUS, ROW } from '@/ui/theme/shapes';

import { type RouteName, switchScreen } from './navigation';

const WIDTH = 220;
const RAIL_WIDTH = 62;

const LINKS: { route: RouteName; text: string; icon: IconName }[] = [
  { route: 'today', text: 'Today', icon: 'target' },
  { route: 'tasks', text: 'Master list', icon: 'list' },
  { route: 'calendar', text: 'Calendar', icon: 'calendar' },
  { route: 'history', text: 'History', icon: 'clock' },
  { route: 'profile', text: 'Profile', icon: 'person' },
];

type Props = {
  route: RouteName;
  /** For a sidebar in a drawer. */
  onLeave?(): void;
};

export function Sidebar({ route: current, onLeave }: Props): ReactNode {
  const { rail: folded, textScale } = useBreakpoints();
  useHistoryAhead();
  return (
    <View role="navigation" style={{ width: folded ? RAIL_WIDTH : WIDTH * Math.sqrt(textScale) }}>
      <ScrollView contentContainerStyle={[styles.links, folded && styles.rail]}>
        <View style={styles.mark}>
          <Icon name="sunrise" size={36} weight={1.6} />
        </View>
        {LINKS.map(({ route, text, icon }) => (
          <Tappable
            key={route}
            role="link"
            href={`/${route}`}
            label={text}
            current={route === current}
            surface={route === current ? 'selected' : 'plain'}
            onPress={() => {
              onLeave?.();
              switchScreen(current, route);
            }}
            style={[styles.link, route === 'profile' && styles.last]}
          >
            <Icon name={icon} size={folded ? 24 : 22} />
            {!folded && (
              <Text kind={route === current ? 'strong' : 'body'} tone="accent" style={styles.text}>
                {text}
              </Text>
            )}
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexGrow: 1, gap: 4, paddingLeft: 14, paddingRight: 4, paddingVertical: 14 },
  rail: { gap: 8, paddingLeft: 10, paddingRight: 0 },
  mark: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 18 },
  link: { ...ROW, gap: 12, minHeight: 48, paddingHorizontal: 14, borderRadius: RADIUS.field },
  last: { marginTop: 'auto' },
  text: { flexShrink: 1 },
});
