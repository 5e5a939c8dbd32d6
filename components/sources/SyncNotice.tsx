import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useIntegrations } from '@/context/queries';
import { INTEGRATIONS } from '@/planner/sources/integration';
import { Button } from '@/ui/Button';

/** A source that has stopped syncing must not look healthy from here. */
export function SyncNotice({ of }: { of: 'tasks' | 'calendars' | 'anything' }): ReactNode {
  return Object.values(useIntegrations() ?? {})
    .filter(
      ({ kind, status }) => status === 'error' && (of === 'anything' || INTEGRATIONS[kind][of]),
    )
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
