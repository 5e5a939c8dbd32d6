import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale, useSession } from '@/context/session';
import { describeDayChange } from '@/planner/day/new-day';
import { formatDate } from '@/planner/text/format';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

/** Says that the date has changed and where the user's words are, until the next step. */
export function DayNote(): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const change = useSession((state) => state.dayNote);
  return (
    change && (
      <View style={styles.note}>
        <Icon name="sunrise" />
        <View style={styles.text}>
          <Notice
            text={describeDayChange(change, (date) => formatDate(locale, date, 'long', change.to))}
          />
        </View>
      </View>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  note: {
    ...ROW,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { flexShrink: 1 },
}));
