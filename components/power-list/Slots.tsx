import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { tellApart } from '@/planner/check-in/slot-names';
import { Icon } from '@/ui/Icon';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { FILL, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

import { PickMark } from '../picker/PickMark';
import { usePicks } from './picks';

export type SlotsShape = 'column' | 'grid' | 'row';

/** About how many characters a small slot shows. */
const ROOM = { grid: 28, row: 15 };

type SlotProps = {
  slot: number;
  id: string | undefined;
  title: string | undefined;
  shown: string | null | undefined;
  shape: SlotsShape;
};

const PickSlot = memo(function PickSlot({ slot, id, title, shown, shape }: SlotProps): ReactNode {
  const styles = useStyles();
  const { act } = useCheckIn();
  const column = shape === 'column';
  return (
    <Tappable
      label={id ? `Slot ${slot}: ${title}. Clear` : `Slot ${slot}: empty`}
      disabled={!id}
      surface={id ? 'filled' : 'plain'}
      wide
      onPress={() => id && act({ kind: 'unpick', id })}
      style={[styles.slot, styles[shape], !id && styles.empty]}
    >
      {(shape !== 'row' || !id) && <PickMark slot={slot} empty={!id} />}
      {id && (
        <Text kind={column ? 'body' : 'caption'} numberOfLines={2} style={FILL}>
          {shape === 'row' && <Text kind="captionStrong">{slot} </Text>}
          {shown}
        </Text>
      )}
      {id && column && <Icon name="close" size={16} />}
    </Tappable>
  );
});

/** The four picks, always in view. A tap on one clears it. */
export function Slots({ shape }: { shape: SlotsShape }): ReactNode {
  const styles = useStyles();
  const picks = usePicks();
  const titles = picks.map((pick) => pick && pick.title);
  const shown = shape === 'column' ? titles : tellApart(titles, ROOM[shape]);
  return (
    <View style={shape === 'column' ? styles.stacked : styles.wrapped}>
      {picks.map((pick, index) => (
        <PickSlot
          key={index}
          slot={index + 1}
          id={pick?.id}
          title={pick?.title}
          shown={shown[index]}
          shape={shape}
        />
      ))}
    </View>
  );
}

// Each is high enough for its two lines, so that a pick moves nothing.
const useStyles = themedStyles((colors) => ({
  stacked: { gap: 8 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  slot: {
    ...ROW,
    minHeight: scaled(TARGET),
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  column: { gap: 12, minHeight: scaled(56), paddingHorizontal: 16, borderRadius: RADIUS.card },
  grid: { flexGrow: 1, flexBasis: '40%', gap: 6, paddingHorizontal: 8 },
  row: { flex: 1, justifyContent: 'center', paddingHorizontal: 4 },
}));
