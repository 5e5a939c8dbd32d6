import type { LostText } from '@/planner/sources/lost-text';
import { SYNCED_FIELDS } from '@/planner/tasks/fields';

import type { Reader, Writer } from './database';
import { columns, flag } from './sql';

export function readLostText(reader: Reader): Promise<LostText[]> {
  return reader.items(
    `SELECT json_object(${columns('x', 'id taskId cause title notes due')}, ${flag('done', 'x.done')},
       'fields', json(x.fields), 'source', t.source) AS item
     FROM lost_text x JOIN tasks t ON t.id = x.taskId ORDER BY x.id`,
  );
}

/** An edit that is already waiting is not kept a second time. */
export async function keepLostText(
  writer: Writer,
  texts: readonly Omit<LostText, 'id' | 'source'>[],
): Promise<void> {
  if (texts.length === 0) return;
  const names = ['taskId', 'cause', 'fields', ...SYNCED_FIELDS];
  await writer.run(
    'integrations',
    `INSERT INTO lost_text (${names.join()})
     SELECT ${names.map((name) => `value ->> '${name}'`).join()} FROM json_each(?)
     EXCEPT SELECT ${names.join()} FROM lost_text`,
    [JSON.stringify(texts)],
  );
}

export function forgetLostText(writer: Writer, id: number): Promise<void> {
  return writer.run('integrations', 'DELETE FROM lost_text WHERE id = ?', [id]);
}
