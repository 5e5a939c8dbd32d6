import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboveKeyboard } from '../Keyboard';
import { Overlay } from '../Overlay';
import { useScrollToTop } from './scroll-to-top';
import { RADIUS, SHEET_WIDTH } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';

export type SheetFrameProps = {
  label: string;
  tall: boolean;
  swipeable: boolean;
  onClose(): void;
  children: ReactNode;
};

const TALL = { snapPoints: ['96%'], enableDynamicSizing: false };

/** Long enough for a resize to end, and for bottom-sheet to have measured it. */
const SETTLING_TIME = 100;

// bottom-sheet's own background and handle are each a stop for a screen reader.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

export function SheetFrame(props: SheetFrameProps): ReactNode {
  const { label, tall, swipeable, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scroller = useScrollToTop<BottomSheetScrollViewMethods>(label);
  const aboveHomeBar = { paddingBottom: insets.bottom };
  const sideMargin = Math.max(
    insets.left,
    insets.right,
    (useWindowDimensions().width - SHEET_WIDTH) / 2,
  );

  // After a resize bottom-sheet ignores a move to the very top, which a rotation or the keyboard
  // can call for, and leaves its last buttons off the screen.
  const sheet = useRef<BottomSheet>(null);
  const closing = useRef(false);
  const settling = useRef<ReturnType<typeof setTimeout>>(undefined);
  const snapAgain = (): void => {
    clearTimeout(settling.current);
    settling.current = setTimeout(() => {
      if (!closing.current) sheet.current?.snapToIndex(0);
    }, SETTLING_TIME);
  };
  useEffect(() => () => clearTimeout(settling.current), []);

  return (
    <Overlay label={label} onClose={onClose}>
      <AboveKeyboard edgeToEdge>
        <View style={styles.fill} pointerEvents="box-none" onLayout={snapAgain}>
          <BottomSheet
            ref={sheet}
            {...(tall && TALL)}
            // The default makes the whole sheet one element, and hides its controls from VoiceOver.
            accessible={false}
            accessibilityLabel={null}
            accessibilityRole={null}
            enableContentPanningGesture={false}
            enablePanDownToClose={swipeable}
            onAnimate={(_from, to) => {
              closing.current = to === -1;
            }}
            onClose={onClose}
            topInset={insets.top}
            style={{ marginHorizontal: sideMargin }}
            backgroundComponent={Background}
            handleComponent={Handle}
          >
            {tall ? (
              <View style={[styles.fill, aboveHomeBar]}>{children}</View>
            ) : (
              <BottomSheetScrollView
                ref={scroller}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={aboveHomeBar}
                onContentSizeChange={snapAgain}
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
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 50,
    height: 4,
    margin: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
}));
