import { type ReactNode, useContext, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveFocusTo } from '../announce';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { useBreakpoints } from '../theme/breakpoints';
import { FONTS } from '../theme/fonts';
import { ROW } from '../theme/shapes';
import { typeface } from '../theme/type-size';
import { SheetBody } from './SheetFrame';
import { Hold, ReplacesContext, TITLE_ID, useSheets } from './SheetHost';

type Props = {
  title: string;
  /** Takes the place of closing, for a sheet that has to ask first. */
  onClose?(): void;
  /** Keeps the sheet open when the screen or the day changes. */
  holdsText?: boolean;
  /** Fills the height above the keyboard, for a child with `flex: 1` that scrolls by itself. */
  tall?: boolean;
  /** For a sheet with something to drag in it, which only its title swipes away. */
  holdsDrag?: boolean;
  /** Stands beside Close, where a long sheet or a keyboard does not hide it. */
  action?: ReactNode;
  children: ReactNode;
};

export function Sheet({
  title,
  onClose,
  holdsText,
  holdsDrag,
  tall = false,
  action,
  children,
}: Props): ReactNode {
  const { close, askBeforeClosing } = useSheets();
  useLayoutEffect(() => onClose && askBeforeClosing(onClose), [askBeforeClosing, onClose]);
  // The control that had the focus has gone with the last sheet.
  const takesFocus = useContext(ReplacesContext);
  const { tight } = useBreakpoints();
  return (
    <SheetBody title={title} tall={tall} holdsDrag={holdsDrag} swipeable={!onClose}>
      {holdsText && <Hold />}
      <View style={[styles.content, tall && styles.tall]}>
        <View style={styles.header}>
          <Text
            id={TITLE_ID}
            ref={takesFocus ? moveFocusTo : undefined}
            kind="title"
            tone="accent"
            level={2}
            style={[styles.title, tight && styles.tightTitle]}
          >
            {title}
          </Text>
          {action}
          <IconButton icon="close" label="Close" surface="filled" onPress={onClose ?? close} />
        </View>
        {children}
      </View>
    </SheetBody>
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
