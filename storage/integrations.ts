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

export function updateIntegration(
  writer: Writer,
  kind: IntegrationKind,
  changes: Partial<Integration>,
): Promise<void> {
  const names = Object.keys(changes);
  const values = names.map((name) => `?1 ->> '${name}'`).join();
  return writer.run(
    'integrations',
    `UPDATE integrations SET (${names.join()}) = (${values})
     WHERE kind = ?2 AND (${names.join()}) IS NOT (${values})`,
    [JSON.stringify(changes), kind],
  );
}
