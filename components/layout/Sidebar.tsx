import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { RADIUS, ROW } from '@/ui/theme/shapes';
import { useSecondRender } from '@/ui/timing/second-render';

const WIDTH = 220;
const RAIL_WIDTH = 62;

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

type LinksProps = { folded: boolean; onLeave?(): void };

function Links({ folded, onLeave }: LinksProps): ReactNode {
  const path = usePathname();
  return (
    <ScrollView contentContainerStyle={[styles.links, folded && styles.rail]}>
      <View style={styles.mark}>
        <Icon name="sunrise" size={36} weight={1.6} />
      </View>
      {LINKS.map(({ href, text, icon }) => (
        <Tappable
          key={href}
          role="link"
          href={href}
          label={text}
          current={href === path}
          surface={href === path ? 'selected' : 'plain'}
          onPress={() => {
            onLeave?.();
            go(path, href);
          }}
          style={[styles.link, href === '/profile' && styles.last]}
        >
          <Icon name={icon} size={folded ? 24 : 22} />
          {!folded && (
            <Text kind={href === path ? 'strong' : 'body'} tone="accent" style={styles.text}>
              {text}
            </Text>
          )}
        </Tappable>
      ))}
    </ScrollView>
  );
}

/** `onLeave` is for a sidebar in a drawer. Any other lets the screen beside it be drawn first. */
export function Sidebar({ onLeave }: Pick<LinksProps, 'onLeave'>): ReactNode {
  const { rail, textScale } = useBreakpoints();
  const linksDue = useSecondRender();
  return (
    <View role="navigation" style={{ width: rail ? RAIL_WIDTH : WIDTH * Math.sqrt(textScale) }}>
      {(linksDue || onLeave) && <Links folded={rail} onLeave={onLeave} />}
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
