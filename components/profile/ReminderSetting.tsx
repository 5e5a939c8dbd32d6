import type { ReactNode } from 'react';

import { attempt } from '@/context/failure';
import { CAN_REMIND, useReminderProblem, useSetReminder } from '@/context/reminder';
import { useLocale } from '@/context/session';
import { useSetting } from '@/context/settings';
import { hasAlarmSettings, openAlarmSettings } from '@/device/system-settings';
import { formatTime } from '@/planner/text/format';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { PickerField } from '@/ui/PickerField';
import { Cluster } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import { PermissionHelp } from './PermissionHelp';

const FIRST_TIME = '07:30';

export function ReminderSetting(): ReactNode {
  const time = useSetting('reminderTime');
  const locale = useLocale();
  const setReminder = useSetReminder();
  const problem = useReminderProblem();
  const on = time !== null && !problem;
  if (!CAN_REMIND) {
    return <Text tone="quiet">A reminder needs the app on a tablet or phone.</Text>;
  }

  const change = (next: string | null): void => void attempt(() => setReminder(next));

  return (
    <Card>
      <Toggle
        text="Remind me each morning"
        on={on}
        onChange={() => change(on ? null : (time ?? FIRST_TIME))}
      />
      {on && (
        <Cluster>
          <PickerField
            label="Reminder time"
            mode="time"
            value={time}
            text={formatTime(locale, { now: Date.parse(`2000-01-01T${time}:00Z`), zone: 'UTC' })}
            onChange={change}
          />
        </Cluster>
      )}
      {on && hasAlarmSettings() && (
        <>
          <Text tone="quiet">
            Android may deliver it up to an hour late, unless you allow this app in “Alarms &
            reminders”.
          </Text>
          <Cluster>
            <Button
              text="Open Alarms & reminders"
              onPress={() => void attempt(openAlarmSettings)}
            />
          </Cluster>
        </>
      )}
      {problem && (
        <PermissionHelp
          text={
            problem.kind === 'refused'
              ? 'Notifications are switched off for this app.'
              : `The reminder could not be set (${problem.cause}).`
          }
        />
      )}
    </Card>
  );
}
