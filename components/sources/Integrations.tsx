import type { ReactNode } from 'react';

import { attempt } from '@/context/failure';
import { HAS_APPLE, useIntegrationActions } from '@/context/integrations';
import { useIntegrations } from '@/context/queries';
import { useSyncNow } from '@/context/sync-now';
import { INTEGRATIONS, needsSignIn } from '@/planner/sources/integration';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FIT } from '@/ui/theme/shapes';

import { PermissionHelp } from '../profile/PermissionHelp';
import { GoogleSignIn } from './GoogleSignIn';
import { IntegrationCard } from './IntegrationCard';
import { LostTexts } from './LostTexts';
import { OrphansQuestion } from './OrphansQuestion';

const APPLE_KINDS = ['apple_tasks', 'apple_calendar'] as const;

export function Integrations(): ReactNode {
  const integrations = useIntegrations();
  const { linkApple } = useIntegrationActions();
  const { syncNow } = useSyncNow();
  if (!integrations) return null;
  return (
    <Section title="Integrations">
      <OrphansQuestion />
      <LostTexts />
      {HAS_APPLE &&
        APPLE_KINDS.map((kind) => (
          <IntegrationCard key={kind} integration={integrations[kind]}>
            {integrations[kind].status === 'off' && (
              <Button
                text={`Link ${INTEGRATIONS[kind].name}`}
                surface="primary"
                style={FIT}
                onPress={() => attempt(() => linkApple(kind))}
              />
            )}
            {integrations[kind].status === 'needs_permission' && (
              <PermissionHelp text="Allow full access in Settings, then come back." />
            )}
          </IntegrationCard>
        ))}
      <IntegrationCard integration={integrations.google}>
        {needsSignIn(integrations.google) && <GoogleSignIn />}
      </IntegrationCard>
      {!HAS_APPLE && (
        <Text kind="caption" tone="quiet">
          Apple Reminders and Apple Calendar need the app on an iPad or iPhone.
        </Text>
      )}
      {Object.values(integrations).some(({ status }) => status !== 'off') && (
        <Button text="Sync now" icon="sync" style={FIT} onPress={syncNow} />
      )}
    </Section>
  );
}
