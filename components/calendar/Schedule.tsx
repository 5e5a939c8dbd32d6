import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/ui/Button';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FIT } from '@/ui/theme/shapes';

import { Timeline } from './Timeline';
import { useTodaySchedule } from './today-schedule';

/** Today's events under their heading, with those that have ended folded away. */
export function Schedule({ booked }: { booked?: boolean }): ReactNode {
  const { shown, ended, bookedWords } = useTodaySchedule();
  const [folded, setFolded] = useState(true);
  if (!shown) return null;

  const total = booked && bookedWords && (
    <Text kind="caption" tone="quiet" style={styles.total}>
      {bookedWords}
    </Text>
  );
  const fold = ended.length > 0 && (
    <TextButton
      text={folded ? `${ended.length} earlier` : 'Hide earlier'}
      onPress={() => setFolded(!folded)}
      style={Boolean(total) && styles.foldUnderTitle}
    />
  );
  return (
    <Section title="Schedule" action={total || fold}>
      {total && fold}
      <Timeline folded={folded} />
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { paddingVertical: 12, paddingRight: 10 },
  foldUnderTitle: { ...FIT, paddingHorizontal: 0 },
});
