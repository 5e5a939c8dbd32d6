import type { Draft } from '@/planner/check-in/check-in';

/** How long ago a draft was edited, in time that really passed wherever that is known. */
export type EditTimer = {
  ageOf(draft: Draft): number;
  /** Marks the live draft as edited `age` milliseconds ago. */
  stamp(draft: Draft, age?: number): Draft;
};

export function createEditTimer(now: () => number, elapsed: () => number): EditTimer {
  let last: { editedAt: number; reading: number } | undefined;
  return {
    // An edit from the future was made before the clock was corrected, perhaps a moment before.
    ageOf: ({ editedAt }) =>
      editedAt === last?.editedAt ? elapsed() - last.reading : Math.max(0, now() - editedAt),
    stamp(draft, age = 0) {
      last = { editedAt: Math.round(now() - age), reading: elapsed() - age };
      return { ...draft, editedAt: last.editedAt };
    },
  };
}
