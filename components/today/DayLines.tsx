import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRATEFUL_FIELDS, type Lines } from '@/planner/check-in/check-in';
import { Icon } from '@/ui/Icon';
import type { IconName } from '@/ui/Icon/paths';
import { Section, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { scaled } from '@/ui/theme/type-size';

function Line({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={scaled(18)} />
      </View>
      <Text selectable style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** A day's gratitudes and excitement. An unfinished check-in shows those that it has. */
export function DayLines({ lines, action }: { lines: Lines; action?: ReactNode }): ReactNode {
  const gratitudes = GRATEFUL_FIELDS.filter((field) => lines[field]);
  return (
    <Stack gap={24}>
      {gratitudes.length > 0 && (
        <Section title="Grateful for" action={action}>
          {gratitudes.map((field) => (
            <Line key={field} icon="heart" text={lines[field]} />
          ))}
        </Section>
      )}
      {lines.excitement !== '' && (
        <Section title="Looking forward to">
          <Line icon="sparkle" text={lines.excitement} />
        </Section>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 10 },
  icon: { paddingTop: scaled(3) },
  text: { flex: 1 },
});
