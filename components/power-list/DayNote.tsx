import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSession } from '@/context/session';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

/** Says that the date has changed, until the next step. */
export function DayNote(): ReactNode {
  const styles = useStyles();
  const note = useSession((state) => state.dayNote);
  return (
    note && (
      <View style={styles.note}>
        <Icon name="sunrise" />
        <View style={styles.text}>
          <Notice text={note} />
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
