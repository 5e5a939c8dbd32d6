import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import type { Mover } from './order';
import { CENTERED, RADIUS, TARGET } from '../theme/shapes';

type Props = { itemKey: string; label: string; mover: Mover; children?: ReactNode };

export function Grip({ itemKey, label, mover, children }: Props): ReactNode {
  return (
    <Tappable
      label={`Move ${label}`}
      onPress={() => mover.offerPlaces(itemKey)}
      onArrow={(step) => mover.moveBy(itemKey, step)}
      style={styles.grip}
    >
      {children ?? <Icon name="grip" weight={2.4} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grip: { ...CENTERED, minWidth: TARGET, minHeight: TARGET, borderRadius: RADIUS.chip },
});
