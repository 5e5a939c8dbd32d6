import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../Button';
import { Text } from '../Text';
import { SheetFrame } from './SheetFrame';
import { Hold, useSheets } from './SheetHost';
import { useBreakpoints } from '../theme/breakpoints';
import { FONTS } from '../theme/fonts';
import { ROW } from '../theme/shapes';
import { typeface } from '../theme/type-size';

type Props = {
  title: string;
  /** Takes the place of closing, for a sheet that has to ask first. */
  onClose?(): void;
  /** Keeps the sheet open when the screen or the day changes. */
  holdsText?: boolean;
  /** Fills the height above the keyboard, for a child with `flex: 1` that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
};

export function Sheet({ title, onClose, holdsText, tall = false, children }: Props): ReactNode {
  const { close } = useSheets();
  const { tight } = useBreakpoints();
  return (
    <SheetFrame label={title} tall={tall} swipeable={!onClose} onClose={onClose ?? close}>
      {holdsText && <Hold />}
      <View style={[styles.content, tall && styles.tall]}>
        <View style={styles.header}>
          <Text
            kind="title"
            tone="accent"
            level={2}
            style={[styles.title, tight && styles.tightTitle]}
          >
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
  tall: { flex: 1, paddingBottom: 0 },
  header: { ...ROW, gap: 12 },
  title: { flex: 1 },
  // Leaves room for "Wednesday," beside Close, at twice the size on the smallest phone.
  tightTitle: typeface(FONTS.heading, 17, 22),
});
