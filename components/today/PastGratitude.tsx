import type { ReactNode } from 'react';

import { usePastGratitude } from '@/context/past-gratitude';
import { useLocale } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { formatDate } from '@/planner/text/format';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { themedStyles } from '@/ui/theme/ThemeProvider';

import { PastDaySheet } from '../history/PastDaySheet';

/** One line from an earlier morning, which opens that day. */
export function PastGratitude({ today }: { today: PlannerDay }): ReactNode {
  const styles = useStyles();
  const sheets = useSheets();
  const past = usePastGratitude(today);
  const locale = useLocale();
  if (!past) return null;
  const when = past.ago
    ? `A ${past.ago} ago`
    : `On ${formatDate(locale, past.date, 'short', today)}`;
  return (
    <Tappable
      wide
      onPress={() => sheets.open(<PastDaySheet first={past.date} />)}
      style={styles.quote}
    >
      <Text kind="caption" tone="quiet">
        {when} you were grateful for
      </Text>
      <Text>{past.text}</Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { gap: 2, paddingHorizontal: 14, borderLeftWidth: 2, borderColor: colors.borderStrong },
}));
