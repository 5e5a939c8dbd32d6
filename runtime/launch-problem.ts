import { type Obstacle, StorageObstacle } from '@/device/storage-obstacle';
import { causeOf } from '@/planner/cause';

export type LaunchProblem =
  | { kind: Obstacle | 'full' }
  // The files are there, and SQLite or the planner would not take them.
  | { kind: 'damaged' | 'refused'; cause: string };

// expo-sqlite passes on SQLite's and the browser's errors as text alone.
const FULL = /disk is full|quota|no space/i;
const DAMAGED = /not a database|malformed|corrupt|no such (table|column)/i;

export function launchProblem(error: unknown): LaunchProblem {
  if (error instanceof StorageObstacle) return { kind: error.obstacle };
  const cause = causeOf(error);
  if (FULL.test(cause)) return { kind: 'full' };
  return { kind: DAMAGED.test(cause) ? 'damaged' : 'refused', cause };
}
