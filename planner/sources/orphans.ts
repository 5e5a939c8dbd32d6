import { type RemoteSource, SOURCE_NAMES } from '../tasks/task';
import { counted } from '../text/format';

/** A kept copy whose original has been deleted, and that the user has yet to keep or remove. */
export type Orphan = { id: string; title: string; source: RemoteSource };

/** "2 tasks are no longer in Google Tasks" */
export function orphansText(orphans: readonly Orphan[]): string {
  const places = [...new Set(orphans.map(({ source }) => SOURCE_NAMES[source]))].join(' or ');
  const verb = orphans.length === 1 ? 'is' : 'are';
  return `${counted(orphans.length, 'task')} ${verb} no longer in ${places}`;
}
