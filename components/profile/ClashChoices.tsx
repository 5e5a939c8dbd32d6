import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';

import { useLocale, useToday } from '@/context/session';
import type { Clash } from '@/planner/backup/restore-plan';
import { LINE_FIELDS } from '@/planner/check-in/check-in';
import type { PlannerDay } from '@/planner/day/day';
import { counted, formatDate } from '@/planner/text/format';
import { CheckMark } from '@/ui/CheckMark';
import { Stack } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { FILL, RADIUS, ROW } from '@/ui/theme/shapes';
import { themedStyles } from '@/ui/theme/ThemeProvider';

/** With more clashes than this, the last choice covers all the earlier dates together. */
const MOST_CHOICES = 7;

const SIDES = [
  { side: 'own', name: 'This device’s' },
  { side: 'saved', name: 'The backup’s' },
] as const;

type Props = {
  clashes: readonly Clash[];
  /** The dates on which the backup's check-in is chosen. */
  preferred: readonly PlannerDay[];
  onChange(preferred: PlannerDay[]): void;
};

function SideChoice({ clashes, preferred, onChange }: Props): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const today = useToday();
  const views = useRef<(View | null)[]>([]);
  const dates = clashes.map(({ date }) => date);
  const only = clashes.length === 1 ? clashes[0] : undefined;
  const label = only
    ? formatDate(locale, only.date, 'long', today)
    : counted(dates.length, 'earlier date');
  const others = preferred.filter((date) => !dates.includes(date));
  const chosen = others.length < preferred.length ? 1 : 0;
  const choose = (index: number): void => {
    views.current[index]?.focus();
    onChange(index === 1 ? [...others, ...dates] : others);
  };
  return (
    <Stack gap={6}>
      <Text kind="label" tone="quiet">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.sides}>
        {SIDES.map(({ side, name }, index) => (
          <Tappable
            key={side}
            ref={(view) => void (views.current[index] = view)}
            wide
            role="radio"
            checked={index === chosen}
            surface={index === chosen ? 'filled' : 'plain'}
            style={[styles.side, index === chosen && styles.chosen]}
            onPress={() => choose(index)}
            onArrow={() => choose(1 - index)}
          >
            <View style={styles.name}>
              <CheckMark checked={index === chosen} />
              <Text kind="strong" style={FILL}>
                {name}
              </Text>
            </View>
            {only &&
              LINE_FIELDS.map((field) => (
                <Text key={field} kind="caption">
                  {only[side][field]}
                </Text>
              ))}
          </Tappable>
        ))}
      </View>
    </Stack>
  );
}

/** Which check-in keeps each date that both sides finished with different words. */
export function ClashChoices({ clashes, ...choice }: Props): ReactNode {
  const groups = [
    ...clashes.slice(0, MOST_CHOICES - 1).map((clash) => [clash]),
    clashes.slice(MOST_CHOICES - 1),
  ].filter((group) => group.length > 0);
  return (
    <Stack gap={14}>
      <Stack gap={2}>
        <Text kind="strong">Which check-in should stay?</Text>
        <Text tone="quiet">
          If you choose the backup’s, this device’s words are kept in a task’s notes.
        </Text>
      </Stack>
      {groups.map((group) => (
        <SideChoice key={group[0]?.date} clashes={group} {...choice} />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    gap: 4,
    padding: 12,
    borderRadius: RADIUS.field,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.accent },
  name: { ...ROW, gap: 8, paddingBottom: 4 },
}));
