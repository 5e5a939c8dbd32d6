import { type ReactNode, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Text } from '@/ui/Text';
import { RADIUS } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import type { DragTracker } from './drag-tracker';

const WIDTH = 240;
/** Above the finger, which would hide it. */
const LIFT = 56;

type Props = Pick<DragTracker, 'follow'> & { title: string };

/** The dragged task, following the pointer. */
export function Ghost({ title, follow }: Props): ReactNode {
  const styles = useStyles();
  const pointer = useSharedValue({ x: -WIDTH, y: 0 });
  useLayoutEffect(() => follow((x, y) => pointer.set({ x, y })), [follow, pointer]);
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - WIDTH / 2 },
      { translateY: pointer.get().y - LIFT },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.ghost, place]}>
      <Text kind="strong" tone="onPrimary" numberOfLines={1}>
        {title}
      </Text>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  ghost: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: WIDTH,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
