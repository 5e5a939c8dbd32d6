import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIntegrations } from '@/context/queries';
import { INTEGRATIONS } from '@/planner/sources/integration';
import { Button } from '@/ui/Button';

/** A source that has stopped syncing must not look healthy from here. */
export function SyncNotice(): ReactNode {
  return Object.values(useIntegrations() ?? {})
    .filter(({ status }) => status === 'error')
    .map(({ kind }) => (
      <Button
        key={kind}
        text={`${INTEGRATIONS[kind].name} is not syncing`}
        icon="link"
        surface="danger"
        onPress={() => router.push('/profile')}
      />
    ));
}
