import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { attempt } from '@/context/failure';
import { useIntegrationActions, useSyncProgress } from '@/context/integrations';
import { useCalendars, useLists } from '@/context/queries';
import { type Integration, INTEGRATIONS } from '@/planner/sources/integration';
import { describeProblems } from '@/planner/sources/problem';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Dot } from '@/ui/Dot';
import { Notice } from '@/ui/Notice';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { FIT } from '@/ui/theme/shapes';
import { Toggle } from '@/ui/Toggle';

import { useEventWords } from '../calendar/event-words';
import { UnlinkSheet } from './UnlinkSheet';

const STATUS_WORDS: Record<Integration['status'], string> = {
  off: 'Not linked',
  linked: 'Linked',
  needs_permission: 'Needs permission',
  error: 'Needs attention',
};

type Switchable = { id: string; name: string; enabled: boolean; color?: string };
type TogglesProps = {
  title: string;
  items: Switchable[];
  enable(id: string, on: boolean): Promise<void>;
};

function Toggles({ title, items, enable }: TogglesProps): ReactNode {
  return (
    items.length > 0 && (
      <Stack gap={2} role="group" aria-label={title}>
        <Text kind="label" tone="quiet">
          {title}
        </Text>
        {items.map(({ id, name, enabled, color }) => (
          <Toggle
            key={id}
            text={name}
            on={enabled}
            before={color && <Dot color={color} />}
            onChange={(on) => attempt(() => enable(id, on))}
          />
        ))}
      </Stack>
    )
  );
}

function Activity({ integration: { kind, lastSyncAt } }: { integration: Integration }): ReactNode {
  const progress = useSyncProgress(kind);
  const { stamp } = useEventWords();
  const idle = lastSyncAt === null ? 'Not synced yet' : `Last synced ${stamp(lastSyncAt)}`;
  return (
    <Text kind="caption" tone="quiet">
      {progress ? `Syncing: ${progress}…` : idle}
    </Text>
  );
}

type Props = { integration: Integration; children: ReactNode };

export function IntegrationCard({ integration, children }: Props): ReactNode {
  const { kind, status, accountLabel, lastError } = integration;
  const { name, tasks, calendars } = INTEGRATIONS[kind];
  const sheets = useSheets();
  const actions = useIntegrationActions();
  const lists = useLists()?.filter(({ source, gone }) => source === tasks && !gone) ?? [];
  const ownCalendars = useCalendars()?.filter(({ source }) => source === calendars) ?? [];

  const askToUnlink = async (): Promise<void> => {
    const unsent = tasks ? await actions.countUnsent(tasks) : 0;
    sheets.open(<UnlinkSheet kind={kind} unsent={unsent} />);
  };

  return (
    <Card>
      <Stack gap={2}>
        <Cluster style={styles.title}>
          <Text kind="heading" tone="accent" level={3}>
            {name}
          </Text>
          <Text kind="captionStrong" tone="quiet">
            {status === 'linked' && lastError ? 'Not all synced' : STATUS_WORDS[status]}
          </Text>
        </Cluster>
        {accountLabel !== null && <Text>{accountLabel}</Text>}
        {status !== 'off' && <Activity integration={integration} />}
        {status !== 'needs_permission' &&
          describeProblems(lastError ?? [], name).map((text) => (
            <Notice key={text} text={text} tone="danger" />
          ))}
      </Stack>
      {children}
      <Toggles title="Lists" items={lists} enable={actions.enableList} />
      <Toggles title="Calendars" items={ownCalendars} enable={actions.enableCalendar} />
      {status !== 'off' && (
        <Button
          text={kind === 'google' ? 'Sign out' : `Unlink ${name}`}
          style={FIT}
          onPress={() => attempt(askToUnlink)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'space-between' },
});
