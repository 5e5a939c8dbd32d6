import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import type { IconName } from '../Icon/paths';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { CENTERED, RADIUS } from '../theme/shapes';
import { scaled } from '../theme/type-size';

type Props = { text: string; detail?: string; icon: IconName; onPress(): void };

/** One of a few actions side by side, each an icon over its name. */
export function Tile({ text, detail, icon, onPress }: Props): ReactNode {
  return (
    <Tappable label={text} surface="filled" onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={24} />
      <Text kind="captionStrong" tone="accent" style={styles.text}>
        {text}
      </Text>
      {detail && (
        <Text kind="caption" tone="quiet" style={styles.text}>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tiles}>{children}</View>;
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    ...CENTERED,
    flexGrow: 1,
    flexBasis: '22%',
    gap: 2,
    minWidth: scaled(64),
    minHeight: 80,
    padding: 4,
    borderRadius: RADIUS.card,
  },
  text: { textAlign: 'center' },
});
