import type { ReactNode } from 'react';

import { moveFocusTo } from '../announce';
import { Chip } from '../Button';
import { Text } from '../Text';

type Props = { labels: readonly string[]; from: number; onPick(to: number): void };

/** The way to move an item without a drag. */
export function Places({ labels, from, onPick }: Props): ReactNode {
  return (
    <>
      <Text ref={moveFocusTo} kind="strong" tone="accent">
        To position
      </Text>
      {labels.map(
        (label, to) =>
          to !== from && (
            <Chip
              key={to}
              text={String(to + 1)}
              label={`To position ${to + 1}, ${to < from ? 'before' : 'after'} ${label}`}
              icon={to < from ? 'up' : 'down'}
              onPress={() => onPick(to)}
            />
          ),
      )}
    </>
  );
}
