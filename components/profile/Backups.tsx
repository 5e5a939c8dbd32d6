import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackups } from '@/context/backups';
import { useSetting } from '@/context/settings';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Cluster, Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useAskToRestore } from './RestoreSheet';
import { useSavedAt } from './saved-at';
import { Working } from './Working';

export function Backups(): ReactNode {
  const savedAt = useSavedAt();
  const last = useSetting('lastBackupAt');
  const { working, failure, save, choose, exportJournal } = useBackups();
  const ask = useAskToRestore();
  return (
    <Section title="Backups">
      <Text tone="quiet">
        A backup is one file with your check-ins, tasks and settings. It is not encrypted, so keep
        it somewhere private, away from this device.
      </Text>
      {failure && <Failure text={failure} />}
      <Cluster>
        <Button text="Save a backup" icon="save" onPress={save} />
        <Button text="Restore a backup" icon="restore" onPress={() => choose(ask)} />
        <Button text="Export journal" icon="book" onPress={exportJournal} />
      </Cluster>
      <View style={styles.status}>
        {working ? (
          <Working text={working} />
        ) : (
          <Text kind="caption" tone="quiet">
            {last === null
              ? 'No backup has been saved from this device yet.'
              : `Last backup saved ${savedAt(last)}.`}
          </Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ status: { minHeight: 24, justifyContent: 'center' } });
