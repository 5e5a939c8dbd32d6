import type { ReactNode } from 'react';

import { useLocale } from '@/context/session';
import { useChangeSettings, useSetting } from '@/context/settings';
import { formatHour } from '@/planner/text/format';
import { Choice } from '@/ui/Choice';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

const HOURS = [0, 1, 2, 3, 4] as const;

export function DaySettings(): ReactNode {
  const locale = useLocale();
  const changeSettings = useChangeSettings();
  const options = HOURS.map((value) => ({
    value,
    text: value === 0 ? 'Midnight' : formatHour(locale, value),
  }));
  return (
    <>
      <Section title="New day starts">
        <Choice
          label="New day starts"
          options={options}
          value={useSetting('dayStartHour')}
          onChange={(dayStartHour) => changeSettings({ dayStartHour })}
        />
        <Text tone="quiet">
          Until then, a late night belongs to the day before. Events and due dates do not move.
        </Text>
      </Section>
      <Section title="Looking back">
        <Toggle
          text="Show an earlier gratitude on Today"
          on={useSetting('showPastGratitude')}
          onChange={(showPastGratitude) => changeSettings({ showPastGratitude })}
        />
      </Section>
    </>
  );
}
