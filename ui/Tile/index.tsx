import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import type { IconName } from '../Icon/paths';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { CENTERED, RADIUS } from '../theme/shapes';
import { scaled } from '../theme/type-size';

type Props = { text: string; detail?: string; icon: IconName; danger?: boolean; onPress(): void };

/** One of a few actions side by side, each an icon over its name. */
export function Tile({ text, detail, icon, danger, onPress }: Props): ReactNode {
  const tone = danger ? 'danger' : 'accent';
  return (
    <Tappable
      label={text}
      surface={danger ? 'danger' : 'filled'}
      onPress={onPress}
      style={styles.tile}
    >
      <Icon name={icon} size={26} tone={tone} />
      <Text kind="captionStrong" tone={tone} style={styles.text}>
        {text}
      </Text>
      {detail && (
        <Text kind="caption" tone={tone} style={styles.text}>
          {detail}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...CENTERED,
    flexGrow: 1,
    flexBasis: '30%',
    gap: 2,
    minWidth: scaled(84),
    minHeight: 80,
    padding: 6,
    borderRadius: RADIUS.card,
  },
  text: { textAlign: 'center' },
});
