import type { ReactNode } from 'react';

import { useIntegrationActions } from '@/context/integrations';
import { useOrphans } from '@/context/orphans';
import { useSubmission } from '@/context/submission';
import { orphansText } from '@/planner/sources/orphans';
import { someTitles } from '@/planner/tasks/some-titles';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Failure } from '@/ui/Notice';
import { Cluster, Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

/** Asks about copies whose originals have been deleted. They stay until it is answered. */
export function OrphansQuestion(): ReactNode {
  const orphans = useOrphans();
  const { decideOrphans } = useIntegrationActions();
  const { failure, submit } = useSubmission();
  if (orphans.length === 0) return null;
  const them = orphans.length === 1 ? 'it' : 'them';
  const ids = orphans.map(({ id }) => id);
  return (
    <Card>
      <Stack gap={4}>
        <Text
          role="alert"
          kind="strong"
        >{`${orphansText(orphans)}. Remove ${them} here too?`}</Text>
        <Text tone="quiet">{someTitles(orphans.map(({ title }) => title))}</Text>
      </Stack>
      {failure && <Failure {...failure} />}
      <Cluster>
        <Button text={`Keep ${them}`} onPress={() => submit(() => decideOrphans(ids, true))} />
        <Button
          text={`Remove ${them}`}
          surface="danger"
          onPress={() => submit(() => decideOrphans(ids, false))}
        />
      </Cluster>
    </Card>
  );
}
