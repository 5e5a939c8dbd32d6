import { quoted } from '../tasks/task';

export type Part = 'tasks' | 'calendars';

export const SIGN_IN_AGAIN = 'Sign in again';

export const NO_PERMISSION = 'Access is switched off in Settings.';

export const ADMIN_BLOCKED =
  'Your Google Workspace administrator has blocked this client. Ask them to allow it, then sign in again.';

export function askForScope(apiName: string): string {
  return `${SIGN_IN_AGAIN}, and allow access to ${apiName}.`;
}

const TRIES_AGAIN = 'The next sync tries again.';

/** Each cause in words, given the source's name and the problem's detail. */
const CAUSES = {
  'signed-out': () => SIGN_IN_AGAIN,
  'admin-blocked': () => ADMIN_BLOCKED,
  'scope-missing': (_, api) => askForScope(api),
  'api-disabled': (_, api) => `Enable the ${api} API in your Google Cloud project.`,
  'no-permission': () => NO_PERMISSION,
  unreachable: (source) => `${source} could not be reached. ${TRIES_AGAIN}`,
  'rate-limited': (source) => `${source} asked for a pause. ${TRIES_AGAIN}`,
  'server-trouble': (_, api) => `${api} is having trouble. ${TRIES_AGAIN}`,
  malformed: (source) => `What ${source} sent could not be read.`,
  rejected: (_, refusal) => refusal,
  'not-found': (source) => `${source} no longer has it.`,
  'list-gone': () => 'Its list was deleted, so it is now a local task.',
  'has-subtasks': (source) => `It has subtasks at ${source} that you did not delete, so it stays.`,
  unexpected: (_, cause) => `Something went wrong (${cause}).`,
} satisfies Record<string, (source: string, detail: string) => string>;

export type ProblemCode = keyof typeof CAUSES;

export type Problem = {
  code: ProblemCode;
  detail?: string;
  /** Without one, it holds for both. */
  part?: Part;
  /** The one thing that did not sync. Without one, the whole part stopped. */
  item?: { kind: 'task' | 'list' | 'calendar' | 'event'; name: string };
};

/** It may be over by the next try, with nothing done about it. */
export function isPassing({ code }: Problem): boolean {
  return code === 'unreachable' || code === 'rate-limited' || code === 'server-trouble';
}

export function nameItem({ kind, name }: NonNullable<Problem['item']>): string {
  const title = quoted({ title: name });
  return kind === 'task' ? title : `${title} (${kind})`;
}

const MOST_SHOWN = 5;

/** A line for each problem, up to a few. */
export function describeProblems(problems: readonly Problem[], source: string): string[] {
  const lines = new Set(
    problems.map(({ code, detail = '', item }) => {
      const cause = CAUSES[code](source, detail);
      return item ? `${nameItem(item)} did not sync. ${cause}` : cause;
    }),
  );
  const more = lines.size - MOST_SHOWN;
  return more > 1 ? [...[...lines].slice(0, MOST_SHOWN), `And ${more} more.`] : [...lines];
}
