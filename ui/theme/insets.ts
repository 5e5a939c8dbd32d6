import { Dimensions, Platform, type ScaledSize, useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

const WINDOW_CONTROLS_HEIGHT = 36;

/** Whether the app has only a part of an iPad's screen. */
export function isPadWindow({ width, height }: ScaledSize): boolean {
  if (Platform.OS !== 'ios' || !Platform.isPad) return false;
  const screen = Dimensions.get('screen');
  return width * height < screen.width * screen.height;
}

/** The safe area's insets, with room for the controls that iPadOS 26 draws over a window's corner. */
export function useInsets(): EdgeInsets {
  const insets = useSafeAreaInsets();
  const hasControls =
    isPadWindow(useWindowDimensions()) && parseInt(String(Platform.Version)) >= 26;
  return hasControls ? { ...insets, top: insets.top + WINDOW_CONTROLS_HEIGHT } : insets;
}
