import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADIUS, ROW } from '@/ui/theme/shapes';

const WIDTH = 220;

const LINKS: { href: string; text: string; icon: IconName }[] = [
  { href: '/today', text: 'Today', icon: 'target' },
  { href: '/tasks', text: 'Master list', icon: 'list' },
  { href: '/calendar', text: 'Calendar', icon: 'calendar' },
  { href: '/history', text: 'History', icon: 'clock' },
  { href: '/profile', text: 'Profile', icon: 'person' },
];

/** Today lies under the other screens, so Back leads there and the stack never grows. */
function go(from: string, to: string): void {
  if (to === from) return;
  if (to === '/today') router.dismissTo(to);
  else if (from === '/today') router.push(to);
  else router.replace(to);
}

export function Sidebar({ onLeave }: { onLeave?(): void }): ReactNode {
  const path = usePathname();
  const width = WIDTH * Math.sqrt(useBreakpoints().textScale);
  return (
    <View role="navigation" style={{ width }}>
      <ScrollView contentContainerStyle={styles.links}>
        <View style={styles.mark}>
          <Icon name="sunrise" size={36} weight={1.6} />
        </View>
        {LINKS.map(({ href, text, icon }) => (
          <Tappable
            key={href}
            role="link"
            href={href}
            current={href === path}
            surface={href === path ? 'selected' : 'plain'}
            onPress={() => {
              onLeave?.();
              go(path, href);
            }}
            style={[styles.link, href === '/profile' && styles.last]}
          >
            <Icon name={icon} />
            <Text kind={href === path ? 'strong' : 'body'} tone="accent" style={styles.text}>
              {text}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexGrow: 1, gap: 4, paddingLeft: 14, paddingRight: 4, paddingVertical: 14 },
  mark: { paddingHorizontal: 8, paddingTop: 12, paddingBottom: 18 },
  link: { ...ROW, gap: 12, minHeight: 48, paddingHorizontal: 14, borderRadius: RADIUS.field },
  last: { marginTop: 'auto' },
  text: { flexShrink: 1 },
});
