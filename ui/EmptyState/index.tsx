import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import type { IconName } from '../Icon/paths';
import { Text } from '../Text';

type Props = { icon: IconName; title: string; text: string };

export function EmptyState({ icon, title, text }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={40} weight={1.3} />
      <Text kind="heading" tone="accent" style={styles.text}>
        {title}
      </Text>
      <Text tone="accent" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 8, paddingVertical: 36, paddingHorizontal: 12 },
  text: { textAlign: 'center', maxWidth: 420 },
});
