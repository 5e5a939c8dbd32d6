import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useSessionAfterFrame } from '@/context/session';
import type { PickedTask } from '@/planner/check-in/check-in';
import { SLOTS } from '@/planner/check-in/focus';
import { tellApart } from '@/planner/check-in/slot-names';
import { displayTitle, type Task } from '@/planner/tasks/task';
import { Icon } from '@/ui/Icon';
import { Reorderable } from '@/ui/Reorderable';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CENTERED, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { PickMark } from '../picker/PickMark';

/** `row` is the four side by side, with no room for their grips. */
export type SlotsShape = 'column' | 'grid' | 'row';

type SlotProps = {
  slot: number;
  id: string | undefined;
  title: string | null;
  shown: string | null;
  shape: SlotsShape;
  handle?: ReactNode;
};

function SlotCard({ slot, id, title, shown, shape, handle }: SlotProps): ReactNode {
  const styles = useStyles();
  const { act } = useCheckIn();
  const { tight } = useBreakpoints();
  const column = shape === 'column';
  const numberOnly = !shown || (tight && !column);
  return (
    <View style={[styles.card, styles[shape], !id && styles.empty]}>
      {id && shape === 'grid' && handle}
      <Tappable
        label={id ? `Slot ${slot}: ${title}. Clear` : `Slot ${slot}: empty`}
        disabled={!id}
        wide={column}
        onPress={() => id && act({ kind: 'unpick', id })}
        style={[styles.main, styles[`${shape}Main`], !column && numberOnly && styles.centered]}
      >
        {(column || numberOnly) && <PickMark slot={slot} empty={!id} />}
        {!numberOnly && (
          <Text kind={column ? 'body' : 'caption'} numberOfLines={2} style={styles.title}>
            {shape === 'row' && <Text kind="captionStrong">{slot} </Text>}
            {shown}
          </Text>
        )}
        {id && column && <Icon name="close" size={16} />}
      </Tappable>
      {id && column && handle}
    </View>
  );
}

const numberedGrip = (index: number): ReactNode => <PickMark slot={index + 1} />;

/** The four picks, always in view. A tap on one clears it, and its grip moves it. */
export function Slots({
  shape,
  tasks,
}: {
  shape: SlotsShape;
  tasks: readonly Task[] | undefined;
}): ReactNode {
  const styles = useStyles();
  const { act } = useCheckIn();
  // The row under the finger answers first, and the slots follow.
  const picks = useSessionAfterFrame((state) => state.draft.picks);
  // A task may have been renamed since it was picked.
  const titleOf = (pick: PickedTask): string =>
    displayTitle(tasks?.find(({ id }) => id === pick.id) ?? pick);
  const titles = picks.map((pick) => pick && titleOf(pick));
  const shown = shape === 'column' ? titles : tellApart(titles);
  const slots = picks.map((pick, index) => ({
    id: pick?.id,
    title: titles[index] ?? null,
    shown: shown[index] ?? null,
  }));

  if (shape === 'row') {
    return (
      <View style={styles.line}>
        {slots.map((slot, index) => (
          <SlotCard key={index} {...slot} slot={index + 1} shape={shape} />
        ))}
      </View>
    );
  }
  return (
    <Reorderable
      items={slots}
      keyOf={({ id }, index) => id ?? `empty ${index}`}
      labelOf={({ title }) => title ?? 'Empty'}
      columns={shape === 'grid' ? 2 : 1}
      gap={shape === 'grid' ? 6 : 8}
      renderGrip={shape === 'grid' ? numberedGrip : undefined}
      renderItem={(slot, index, handle) => (
        <SlotCard {...slot} slot={index + 1} shape={shape} handle={handle} />
      )}
      onMove={(from, to) => act({ kind: 'reorder', from: SLOTS[from] ?? 1, to: SLOTS[to] ?? 1 })}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', gap: 4 },
  card: {
    ...ROW,
    borderWidth: 1.5,
    borderColor: colors.fillHover,
    backgroundColor: colors.fillHover,
  },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong, backgroundColor: colors.page },
  column: { borderRadius: RADIUS.card },
  grid: { borderRadius: RADIUS.chip },
  row: { flex: 1, borderRadius: RADIUS.chip },
  main: { ...ROW, flex: 1, minHeight: TARGET, borderRadius: RADIUS.chip },
  columnMain: {
    gap: 12,
    minHeight: 60,
    paddingLeft: 16,
    paddingRight: 8,
    borderRadius: RADIUS.card,
  },
  gridMain: { paddingRight: 6 },
  rowMain: { paddingHorizontal: 4 },
  centered: CENTERED,
  title: { flexShrink: 1, flexGrow: 1 },
}));
