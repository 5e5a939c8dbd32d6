import type { ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useLocale, useSession } from '@/context/session';
import { formatTime } from '@/planner/text/format';
import { Text } from '@/ui/Text';
import { ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';
import { scaled } from '@/ui/theme/type-size';

/** Times stand flush right, so that what follows them lines up. */
export const TIME_COLUMN = { minWidth: scaled(64), flexShrink: 0, textAlign: 'right' } as const;

type Props = { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** The present time, and a line across the schedule. */
export function NowMark({ style, ref }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const time = useSession(({ moment }) => formatTime(locale, moment));
  return (
    <View ref={ref} accessible role="img" aria-label={`Now, ${time}`} style={[styles.mark, style]}>
      <Text kind="captionStrong" tone="accent" style={styles.time}>
        {time}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { ...ROW, gap: 10, pointerEvents: 'none' },
  time: TIME_COLUMN,
  line: { flex: 1, height: 1.5, backgroundColor: colors.accent },
}));
