import type { ReactNode } from 'react';

import { useBackups } from '@/context/backups';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { openProfile } from '../layout/navigation';
import { RestoreButton } from '../profile/RestoreButton';
import { Working } from '../profile/Working';

/** For someone who has tasks elsewhere, or a planner on another device. */
export function WaysIn(): ReactNode {
  const { working, failure, choose } = useBackups();
  return (
    <Stack gap={8}>
      <Text kind="caption" tone="quiet">
        Already have tasks at Apple or Google, or a planner on another device?
      </Text>
      {failure && <Failure text={failure} />}
      <Cluster>
        <Button text="Link sources" icon="link" onPress={openProfile} />
        <RestoreButton choose={choose} />
      </Cluster>
      {working && <Working text={working} />}
    </Stack>
  );
}
