import type { LostText } from '@/planner/sources/lost-text';

import type { Reader, Writer } from './database';
import { columns } from './sql';

export function readLostText(reader: Reader): Promise<LostText[]> {
  return reader.items(
    `SELECT json_object(${columns('x', 'id taskId cause title notes')},
       'fields', json(x.fields), 'source', t.source) AS item
     FROM lost_text x JOIN tasks t ON t.id = x.taskId ORDER BY x.id`,
  );
}

export async function keepLostText(
  writer: Writer,
  texts: readonly Omit<LostText, 'id' | 'source'>[],
): Promise<void> {
  if (texts.length === 0) return;
  await writer.run(
    'integrations',
    `INSERT INTO lost_text (taskId, cause, fields, title, notes)
     SELECT value ->> 'taskId', value ->> 'cause', value ->> 'fields', value ->> 'title',
       value ->> 'notes'
     FROM json_each(?)`,
    [JSON.stringify(texts)],
  );
}

export function forgetLostText(writer: Writer, id: number): Promise<void> {
  return writer.run('integrations', 'DELETE FROM lost_text WHERE id = ?', [id]);
}
