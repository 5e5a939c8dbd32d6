import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBackups } from '@/context/backups';
import { TextButton } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { openProfile } from '../layout/navigation';
import { useAskToRestore } from '../profile/RestoreSheet';
import { Working } from '../profile/Working';

/** For someone who has tasks elsewhere, or a planner on another device. */
export function WaysIn(): ReactNode {
  const { working, failure, choose } = useBackups();
  const ask = useAskToRestore();
  return (
    <Stack gap={4}>
      <Text kind="caption" tone="quiet">
        Already have tasks at Apple or Google, or a planner on another device?
      </Text>
      {failure && <Failure text={failure} />}
      <Cluster gap={0} style={styles.actions}>
        <TextButton text="Link sources" icon="link" onPress={openProfile} />
        <TextButton text="Restore a backup" icon="restore" onPress={() => choose(ask)} />
      </Cluster>
      {working && <Working text={working} />}
    </Stack>
  );
}

// The buttons' padding overhangs, so that they line up with the text above.
const styles = StyleSheet.create({ actions: { marginHorizontal: -10 } });
