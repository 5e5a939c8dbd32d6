import { type Integration, INTEGRATIONS } from './integration';
import type { LostText } from './lost-text';
import { nameItem, type Part, type Problem } from './problem';
import { shortTitle } from '../tasks/task';

/**
 * The one most pressing thing to say on a screen that offers these, or null when all is well.
 * Names come last, where a narrow screen may cut them.
 */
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
  if (edit) return `Your edit was set aside: “${shortTitle(edit)}”`;

  const [name, ...moreNames] = new Set(
    linked.flatMap(problemsOf).flatMap(({ item }) => (item ? [nameItem(item)] : [])),
  );
  if (moreNames.length > 0) return `Did not sync: ${name} and ${moreNames.length} more`;
  return name ? `Did not sync: ${name}` : null;
}
