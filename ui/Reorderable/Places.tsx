import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { useSheets } from '../Sheet/SheetHost';
import { Stack } from '../Stack';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FILL, RADIUS, ROW } from '../theme/shapes';

type Props = { labels: readonly string[]; from: number; onPick(to: number): void };

/** The way to move an item without a drag. */
export function Places({ labels, from, onPick }: Props): ReactNode {
  const { close } = useSheets();
  return (
    <Sheet title="Move">
      <Text numberOfLines={3}>{labels[from]}</Text>
      <Stack gap={8}>
        {labels.map(
          (label, to) =>
            to !== from && (
              <Tappable
                key={to}
                label={`To position ${to + 1}, ${to < from ? 'before' : 'after'} ${label}`}
                surface="filled"
                wide
                onPress={() => {
                  close();
                  onPick(to);
                }}
                style={styles.place}
              >
                <Icon name={to < from ? 'up' : 'down'} />
                <Stack gap={0} style={FILL}>
                  <Text kind="strong">To position {to + 1}</Text>
                  <Text kind="caption" tone="accent" numberOfLines={1}>
                    {to < from ? 'before' : 'after'} {label}
                  </Text>
                </Stack>
              </Tappable>
            ),
        )}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: { ...ROW, gap: 12, paddingHorizontal: 16, paddingVertical: 10, borderRadius: RADIUS.card },
});
