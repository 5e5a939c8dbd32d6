import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useLists } from '@/context/queries';
import { useDateContext, useToday } from '@/context/session';
import { weekdayOf, weekOf } from '@/planner/day/day';
import type { Repeat } from '@/planner/tasks/fields';
import { SOURCE_NAMES } from '@/planner/tasks/task';
import { REPEAT_NAMES } from '@/planner/tasks/wording';
import { formatDate } from '@/planner/text/format';
import { isBlank } from '@/planner/text/text';
import { Choice } from '@/ui/Choice';
import { Notice } from '@/ui/Notice';
import { Cluster, Section } from '@/ui/Stack';
import { Tappable } from '@/ui/Tappable';
import { Text } from '@/ui/Text';
import { CENTERED, RADIUS, TARGET } from '@/ui/theme/shapes';
import { scaled } from '@/ui/theme/type-size';

import type { FieldProps } from './checked-field';

const OPTIONS = [
  { value: 'never' as const, text: 'Never' },
  ...Object.entries(REPEAT_NAMES).map(([every, text]) => ({
    value: every as Repeat['every'],
    text,
  })),
];

function Weekdays({
  chosen,
  onChange,
}: {
  chosen: readonly number[];
  onChange(weekdays: number[]): void;
}): ReactNode {
  const { locale, today } = useDateContext();
  return (
    <Cluster gap={4} role="group" aria-label="Repeat on">
      {weekOf(today, locale.firstWeekday).map((date) => {
        const weekday = weekdayOf(date);
        const checked = chosen.includes(weekday);
        return (
          <Tappable
            key={date}
            role="checkbox"
            label={formatDate(locale, date, 'weekdayName', today)}
            checked={checked}
            surface={checked ? 'primary' : 'filled'}
            onPress={() =>
              onChange(
                checked ? chosen.filter((other) => other !== weekday) : [...chosen, weekday].sort(),
              )
            }
            style={styles.day}
          >
            <Text
              kind={checked ? 'captionStrong' : 'caption'}
              tone={checked ? 'onPrimary' : 'accent'}
            >
              {formatDate(locale, date, 'weekday', today)}
            </Text>
          </Tappable>
        );
      })}
    </Cluster>
  );
}

/** Only a local task repeats here. A linked one does so at its source. */
export function RepeatField({ task, control }: FieldProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'repeat' }).field;
  const [listId, newList, due] = useWatch({ control, name: ['listId', 'newList', 'due'] });
  const list = useLists()?.find(({ id }) => id === listId);
  const today = useToday();
  const from = due || today;
  if (task?.done) return null;
  if (list && list.source !== 'local' && isBlank(newList ?? '')) {
    return (
      value && <Notice text={`In ${SOURCE_NAMES[list.source]}, this task will no longer repeat.`} />
    );
  }
  return (
    <Section title="Repeat">
      <Choice
        label="Repeat"
        chips="wrapping"
        options={OPTIONS}
        value={value?.every ?? 'never'}
        onChange={(every) => onChange(every === 'never' ? null : { every, weekdays: [], from })}
      />
      {value?.every === 'week' && (
        <Weekdays
          chosen={value.weekdays.length > 0 ? value.weekdays : [weekdayOf(from)]}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  day: { ...CENTERED, minWidth: scaled(TARGET), minHeight: TARGET, borderRadius: RADIUS.pill },
});
