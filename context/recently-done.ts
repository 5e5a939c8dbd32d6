import { useMemo } from 'react';

import { plannerDay } from '@/planner/day/day';
import type { Task } from '@/planner/tasks/task';
import { readRecentlyDone } from '@/storage/recently-done';

import { useQuery } from './query';
import type { Query } from './query-cache';
import { useRuntime } from './runtime';
import { useToday } from './session';

const RECENTLY_DONE: Query<Task[]> = {
  key: 'recently done',
  topics: ['tasks', 'lists'],
  read: readRecentlyDone,
};

const NONE: Task[] = [];

/** Latest first, and none until they have been read. */
export function useRecentlyDone(): { all: Task[]; today: Task[] } {
  const { clock } = useRuntime();
  const today = useToday();
  const all = useQuery(RECENTLY_DONE) ?? NONE;
  return useMemo(() => {
    const moment = clock();
    const earlier = all.findIndex(
      ({ doneAt }) => plannerDay({ ...moment, now: doneAt ?? 0 }) < today,
    );
    const ofToday = earlier < 0 ? all : all.slice(0, earlier);
    return { all, today: ofToday.length > 0 ? ofToday : NONE };
  }, [all, clock, today]);
}
