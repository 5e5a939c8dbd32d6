/** A rule said no. The message is for the user, and trying again would change nothing. */
export class Refusal extends Error {}

export const TASK_REMOVED = 'This task has been removed.';
