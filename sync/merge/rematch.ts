import type { RemoteSource } from '@/planner/tasks/task';

type Known = { externalId: string | null; name: string };
type Listed = { id: string; name: string };

/** A full iCloud resync gives new ids to lists, calendars and reminders. Google's never change. */
export function reissuesIds(source: RemoteSource): boolean {
  return source === 'apple';
}

/**
 * Pairs a source's lists or calendars with the stored ones. Where ids are reissued,
 * one that is new takes the place of a missing one with the same name.
 */
export function rematch<Stored extends Known, Remote extends Listed>(
  source: RemoteSource,
  stored: readonly Stored[],
  listed: readonly Remote[],
): { pairs: { remote: Remote; known: Stored | undefined }[]; missing: Stored[] } {
  const missing = stored.filter(({ externalId }) => !listed.some(({ id }) => id === externalId));
  const once = new Map(listed.map((remote) => [remote.id, remote]));
  const pairs = [...once.values()].map((remote) => {
    const known = stored.find(({ externalId }) => externalId === remote.id);
    const namesake =
      known || !reissuesIds(source) ? -1 : missing.findIndex(({ name }) => name === remote.name);
    return { remote, known: namesake < 0 ? known : missing.splice(namesake, 1)[0] };
  });
  return { pairs, missing };
}
