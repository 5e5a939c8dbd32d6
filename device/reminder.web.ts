import type { Reminder } from './reminder';

/** A page cannot wake itself in the morning. */
export const reminder: Reminder | null = null;
