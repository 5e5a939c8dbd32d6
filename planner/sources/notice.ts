import { type Integration, INTEGRATIONS } from './integration';
import type { LostText } from './lost-text';
import { nameItem, type Part, type Problem } from './problem';
import { shortTitle } from '../tasks/task';

/** The one most pressing thing to say on a screen that offers these. Null when all is well. */
export function syncNotice(
  of: Part | 'anything',
  integrations: readonly Integration[],
  lost: readonly LostText[],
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

  const [edit, ...moreEdits] = of === 'calendars' ? [] : lost;
  if (moreEdits.length > 0) return `${lost.length} of your edits were set aside`;
  if (edit) return `Your edit to “${shortTitle(edit)}” was set aside`;

  const [name, ...moreNames] = new Set(
    linked.flatMap(problemsOf).flatMap(({ item }) => (item ? [nameItem(item)] : [])),
  );
  if (moreNames.length > 0) return `${name} and ${moreNames.length} more did not sync`;
  return name ? `${name} did not sync` : null;
}
