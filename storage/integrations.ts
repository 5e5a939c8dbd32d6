import type { Integration, IntegrationKind } from '@/planner/sources/integration';

import type { Reader, Writer } from './database';
import { columns } from './sql';

const FIELDS = 'kind status accountId accountLabel lastSyncAt';

export type Integrations = Record<IntegrationKind, Integration>;

export async function readIntegrations(reader: Reader): Promise<Integrations> {
  const rows = await reader.items<Integration>(
    `SELECT json_object(${columns('i', FIELDS)}, 'lastError', json(lastError)) AS item
     FROM integrations i`,
  );
  return Object.fromEntries(rows.map((row) => [row.kind, row])) as Integrations;
}

export async function updateIntegration(
  writer: Writer,
  kind: IntegrationKind,
  changes: Partial<Integration>,
): Promise<void> {
  const next = { ...(await readIntegrations(writer))[kind], ...changes };
  const lastError = next.lastError && JSON.stringify(next.lastError);
  await writer.run(
    'integrations',
    `UPDATE integrations
     SET (status, accountId, accountLabel, lastSyncAt, lastError) = (?, ?, ?, ?, ?) WHERE kind = ?`,
    [next.status, next.accountId, next.accountLabel, next.lastSyncAt, lastError, kind],
  );
}
