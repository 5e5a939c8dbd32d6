import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../Button';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';
import { useSheets } from './SheetHost';
import { useBreakpoints } from '../theme/breakpoints';
import { ROW } from '../theme/shapes';

type Props = {
  title: string;
  /** Takes the place of closing, for a sheet that has to ask first. */
  onClose?(): void;
  children: ReactNode;
};

export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { close } = useSheets();
  const { tight } = useBreakpoints();
  return (
    <SheetFrame label={title} swipeable={!onClose} onClose={onClose ?? close}>
      <View style={styles.content}>
        <View style={styles.header}>
          <Text kind={tight ? 'heading' : 'title'} tone="accent" level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" surface="filled" onPress={onClose ?? close} />
        </View>
        {children}
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18, padding: 22 },
  header: { ...ROW, gap: 12 },
  title: { flex: 1 },
});
