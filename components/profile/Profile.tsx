import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useChangeSettings, useSetting } from '@/context/settings';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { FormPage } from '@/ui/Keyboard';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { COLUMN, FIT } from '@/ui/theme/shapes';

import { GUTTER, Screen } from '../layout/Screen';
import { Integrations } from '../sources/Integrations';
import { Backups } from './Backups';
import { DaySettings } from './DaySettings';
import { ReminderSetting } from './ReminderSetting';
import { WipeSheet } from './WipeSheet';

const THEMES = [
  { value: 'system', text: 'System' },
  { value: 'light', text: 'Light' },
  { value: 'dark', text: 'Dark' },
] as const;

export function Profile(): ReactNode {
  const sheets = useSheets();
  const changeSettings = useChangeSettings();
  return (
    <Screen title="Profile" column>
      <FormPage contentContainerStyle={styles.page}>
        <Section title="Theme">
          <Choice
            label="Theme"
            options={THEMES}
            value={useSetting('theme')}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Section>
        <Integrations />
        <DaySettings />
        <Section title="Morning reminder">
          <ReminderSetting />
        </Section>
        <Backups />
        <Section title="Your data">
          <Text tone="quiet">
            Everything stays on this device and in the accounts that you link. Nothing is collected.
          </Text>
          <Button
            text="Delete all data"
            icon="trash"
            surface="danger"
            style={FIT}
            onPress={() => sheets.open(<WipeSheet />)}
          />
        </Section>
      </FormPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { ...COLUMN, gap: 32, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 32 },
});
