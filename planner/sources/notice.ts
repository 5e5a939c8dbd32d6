import { quoted } from '../tasks/task';
import { type Integration, INTEGRATIONS } from './integration';
import type { LostText } from './lost-text';
import { type Orphan, orphansText } from './orphans';
import { nameItem, type Part, type Problem } from './problem';

/**
 * The one most pressing thing to say on a screen that offers these, or null when all is well.
 * Names come last, where a narrow screen may cut them.
 */
export function syncNotice(
  of: Part | 'anything',
  integrations: readonly Integration[],
  lost: readonly LostText[],
  orphans: readonly Orphan[] = [],
): string | null {
  const problemsOf = ({ lastError }: Integration): Problem[] =>
    lastError?.filter(({ part = of }) => of === 'anything' || part === of) ?? [];
  const hasStopped = (integration: Integration): boolean =>
    integration.lastError
      ? problemsOf(integration).some(({ item }) => !item)
      : integration.status !== 'linked';
  const linked = integrations.filter(
    ({ kind, status }) => status !== 'off' && (of === 'anything' || INTEGRATIONS[kind][of]),
  );

  const [stopped, ...alsoStopped] = linked.filter(hasStopped);
  if (alsoStopped.length > 0) return `${alsoStopped.length + 1} sources are not syncing`;
  if (stopped) return `${INTEGRATIONS[stopped.kind].name} is not syncing`;

  const [name, ...moreNames] = new Set(
    linked.flatMap(problemsOf).flatMap(({ item }) => (item ? [nameItem(item)] : [])),
  );
  const unsynced = moreNames.length > 0 ? `${name} and ${moreNames.length} more` : name;
  const [edit, ...moreEdits] = of === 'calendars' ? [] : lost;
  if (!edit && unsynced) return `Did not sync: ${unsynced}`;
  if (!edit) return of !== 'calendars' && orphans.length > 0 ? orphansText(orphans) : null;

  const setAside =
    moreEdits.length > 0
      ? `${lost.length} of your edits were set aside`
      : 'Your edit was set aside';
  if (unsynced) return `${setAside}. Did not sync: ${unsynced}`;
  return moreEdits.length > 0 ? setAside : `${setAside}: ${quoted(edit)}`;
}
