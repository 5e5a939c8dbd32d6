import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCheckIn } from '@/context/check-in';
import { useTasks } from '@/context/queries';
import { useSession } from '@/context/session';
import { type Slot, SLOTS } from '@/planner/check-in/focus';
import { displayTitle } from '@/planner/tasks/task';
import { CheckMark } from '@/ui/CheckMark';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { useBreakpoints } from '@/ui/theme/breakpoints';
import { CENTERED, RADIUS, ROW, TARGET } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

type Props = { compact?: boolean };

function SlotButton({ slot, compact }: Props & { slot: Slot }): ReactNode {
  const styles = useStyles();
  const { act } = useCheckIn();
  const { short, tight } = useBreakpoints();
  const pick = useSession((state) => state.draft.picks[slot - 1]);
  const tasks = useTasks();
  // A sync may have renamed the task since it was picked.
  const title = pick && displayTitle(tasks?.find(({ id }) => id === pick.id) ?? pick);
  const numberOnly = compact && (tight || !title);
  return (
    <Tappable
      label={title ? `Slot ${slot}: ${title}. Clear` : `Slot ${slot}: empty`}
      disabled={!pick}
      surface={pick ? 'selected' : 'plain'}
      wide={!compact}
      onPress={() => pick && act({ kind: 'unpick', id: pick.id })}
      style={[
        styles.slot,
        compact ? styles.compact : styles.full,
        short && styles.short,
        !pick && styles.empty,
      ]}
    >
      {(!compact || numberOnly) && <CheckMark checked={Boolean(pick)} number={slot} />}
      {title && !numberOnly && (
        <Text
          kind={compact ? 'caption' : 'body'}
          numberOfLines={short ? 1 : 2}
          style={styles.title}
        >
          {compact && <Text kind="captionStrong">{slot} </Text>}
          {title}
        </Text>
      )}
    </Tappable>
  );
}

/** The four picks, always in view. A tap on one clears it. */
export function Slots({ compact }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={compact ? styles.row : styles.column}>
      {SLOTS.map((slot) => (
        <SlotButton key={slot} slot={slot} compact={compact} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  column: { gap: 8 },
  slot: { borderWidth: 1.5, borderColor: colors.fillHover },
  empty: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  full: { ...ROW, gap: 12, minHeight: 64, paddingHorizontal: 16, borderRadius: RADIUS.card },
  compact: { ...CENTERED, flex: 1, minHeight: 52, paddingHorizontal: 6, borderRadius: RADIUS.chip },
  short: { minHeight: TARGET },
  title: { flexShrink: 1, maxWidth: '100%' },
}));
