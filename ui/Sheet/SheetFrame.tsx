import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AboveKeyboard } from '../Keyboard';
import { useInsets } from '../theme/insets';
import { FILL, RADIUS, SHEET_WIDTH } from '../theme/shapes';
import { themedStyles } from '../theme/ThemeProvider';
import type { SheetBodyProps, SheetFrameProps } from './frame';
import { useScrollToTop } from './scroll-to-top';
import { SwipeArea } from './SwipeArea';

const TALL = { snapPoints: ['100%'], enableDynamicSizing: false };
/** What the longest sheet leaves in view of the screen behind it. */
const TOP_GAP = 24;
/** The part of a sheet that holds its title. */
const HEADER_HEIGHT = 76;

/** Long enough for a resize to end, and for bottom-sheet to have measured it. */
const SETTLING_TIME = 100;

// bottom-sheet's own background and handle are each a stop for a screen reader.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View pointerEvents="none" style={[style, useStyles().background]} />;
}

function Handle(): ReactNode {
  return <View style={useStyles().handle} />;
}

type Frame = {
  setTall(tall: boolean): void;
  setSwipeable(swipeable: boolean): void;
  snapAgain(): void;
};

const FrameContext = createContext<Frame | null>(null);

export function SheetFrame({ onClose, children }: SheetFrameProps): ReactNode {
  const insets = useInsets();
  const [tall, setTall] = useState(false);
  const [swipeable, setSwipeable] = useState(true);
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
    <AboveKeyboard edgeToEdge>
      <View style={FILL} pointerEvents="box-none" onLayout={snapAgain}>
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
          onClose={() => {
            closing.current = false;
            onClose();
            // A form that was edited on its way down stays open to ask, so it has to rise again.
            snapAgain();
          }}
          topInset={insets.top + TOP_GAP}
          style={{ marginHorizontal: sideMargin }}
          backgroundComponent={Background}
          handleComponent={Handle}
        >
          <FrameContext value={{ setTall, setSwipeable, snapAgain }}>{children}</FrameContext>
        </BottomSheet>
      </View>
    </AboveKeyboard>
  );
}

export function SheetBody(props: SheetBodyProps): ReactNode {
  const { title, tall, holdsDrag, swipeable, children } = props;
  const frame = useContext(FrameContext);
  const scroller = useScrollToTop<BottomSheetScrollViewMethods>(title);
  const [scrolled, setScrolled] = useState(false);
  const aboveHomeBar = { paddingBottom: useInsets().bottom };
  useLayoutEffect(() => {
    frame?.setTall(tall);
    frame?.setSwipeable(swipeable);
  }, [frame, tall, swipeable]);

  return tall ? (
    <SwipeArea enabled={swipeable} height={HEADER_HEIGHT} style={[FILL, aboveHomeBar]}>
      {children}
    </SwipeArea>
  ) : (
    <BottomSheetScrollView
      ref={scroller}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={frame?.snapAgain}
      onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
    >
      <SwipeArea
        enabled={swipeable && !scrolled}
        height={holdsDrag ? HEADER_HEIGHT : undefined}
        style={aboveHomeBar}
      >
        {children}
      </SwipeArea>
    </BottomSheetScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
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
