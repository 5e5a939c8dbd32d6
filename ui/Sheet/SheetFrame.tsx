import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '../Keyboard';
import { Overlay } from '../Overlay';
import { RADIUS, SHEET_WIDTH } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

export type SheetFrameProps = {
  label: string;
  tall: boolean;
  swipeable: boolean;
  onClose(): void;
  children: ReactNode;
};

const TALL = { snapPoints: ['94%'], enableDynamicSizing: false };

export function SheetFrame({
  label,
  tall,
  swipeable,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginHorizontal = Math.max(0, (useWindowDimensions().width - SHEET_WIDTH) / 2);
  const sheet = useRef<BottomSheet>(null);
  useEffect(() => {
    // The sheet does not follow its container when that shrinks to less than its content.
    const shown = KeyboardEvents.addListener('keyboardDidShow', () =>
      sheet.current?.snapToIndex(0),
    );
    return () => shown.remove();
  }, []);
  return (
    <Overlay label={label} onClose={onClose}>
      <AboveKeyboard edgeToEdge>
        <View style={styles.fill} pointerEvents="box-none">
          <BottomSheet
            ref={sheet}
            {...(tall && TALL)}
            // The default makes the whole sheet one element, and hides its controls from VoiceOver.
            accessible={false}
            enableContentPanningGesture={false}
            enablePanDownToClose={swipeable}
            onClose={onClose}
            topInset={insets.top}
            style={{ marginHorizontal }}
            backgroundStyle={styles.background}
            handleIndicatorStyle={styles.handle}
          >
            {tall ? (
              <View style={[styles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
            ) : (
              <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{ paddingBottom: insets.bottom }}
              >
                {children}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </AboveKeyboard>
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.page, borderRadius: RADIUS.sheet },
  handle: { backgroundColor: colors.borderStrong, width: 50 },
}));
