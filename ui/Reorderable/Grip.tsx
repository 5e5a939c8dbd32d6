import { type ReactNode, type Ref, useRef } from 'react';
import { StyleSheet, type View, type ViewStyle } from 'react-native';
import Sortable from 'react-native-sortables';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { CENTERED, RADIUS, TARGET } from '../theme/shapes';

/** A browser sends a click after a tap or a drag that the gesture has already dealt with. */
const ECHO_TIME = 100;

type Props = {
  label: string;
  /** Its positions are on offer. */
  chosen: boolean;
  onTap(): void;
  onArrow(step: 1 | -1): void;
  onFingerDown(): void;
  onFingerUp(): void;
  ref: Ref<View>;
};

/** The drag takes every touch, taps included. The button inside is for keys and screen readers. */
export function Grip({
  label,
  chosen,
  onTap,
  onArrow,
  onFingerDown,
  onFingerUp,
  ref,
}: Props): ReactNode {
  const touchedAt = useRef(-Infinity);
  return (
    <Sortable.Handle>
      <Sortable.Touchable
        onTap={onTap}
        onTouchesDown={() => {
          touchedAt.current = performance.now();
          onFingerDown();
        }}
        onTouchesUp={() => {
          touchedAt.current = Infinity;
          setTimeout(() => (touchedAt.current = performance.now()));
          onFingerUp();
        }}
      >
        <Tappable
          ref={ref}
          label={`Move ${label}`}
          expanded={chosen}
          surface={chosen ? 'primary' : 'plain'}
          onPress={() => performance.now() - touchedAt.current > ECHO_TIME && onTap()}
          onArrow={onArrow}
          style={[styles.grip, NO_SCROLLING]}
        >
          <Icon name="grip" weight={2.4} tone={chosen ? 'onPrimary' : 'accent'} />
        </Tappable>
      </Sortable.Touchable>
    </Sortable.Handle>
  );
}

// Only a browser reads this.
const NO_SCROLLING = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  grip: { ...CENTERED, minWidth: TARGET, minHeight: TARGET, borderRadius: RADIUS.chip },
});
