import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePastGratitude } from '@/context/past-gratitude';
import { useLocale } from '@/context/session';
import type { PlannerDay } from '@/planner/day/day';
import { formatDate } from '@/planner/text/format';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** One line from an earlier morning. */
export function PastGratitude({ today }: { today: PlannerDay }): ReactNode {
  const past = usePastGratitude(today);
  const locale = useLocale();
  if (!past) return null;
  const date = formatDate(locale, past.date, past.ago ? 'short' : 'long', today);
  return (
    <Stack gap={2} style={styles.quote}>
      <Text kind="caption" tone="accent">
        {past.ago ? `A ${past.ago} ago, on ${date},` : `On ${date},`} you were grateful for
      </Text>
      <Text selectable>{past.text}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ quote: { paddingHorizontal: 19 } });
