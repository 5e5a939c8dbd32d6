import type { ReactNode, Ref } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useLocale, useSession } from '@/context/session';
import { formatTime } from '@/planner/text/format';
import { Text } from '@/ui/Text';
import { RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

type Props = { style?: StyleProp<ViewStyle>; ref?: Ref<View> };

/** The present time, and a line across the schedule. */
export function NowMark({ style, ref }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const time = useSession(({ moment }) => formatTime(locale, moment));
  return (
    <View ref={ref} accessible role="img" aria-label={`Now, ${time}`} style={[styles.mark, style]}>
      <View style={styles.pill}>
        <Text kind="captionStrong" tone="onPrimary" numberOfLines={1}>
          {time}
        </Text>
      </View>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { ...ROW, pointerEvents: 'none' },
  pill: { paddingHorizontal: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  line: { flex: 1, height: 2, backgroundColor: colors.accent },
}));
