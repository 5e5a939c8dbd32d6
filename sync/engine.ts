import type { DayMoment } from '@/planner/day/day';
import {
  type Integration,
  type IntegrationKind,
  INTEGRATIONS,
} from '@/planner/sources/integration';
import { isPassing, type Part, type Problem } from '@/planner/sources/problem';
import { forgetEvents } from '@/storage/calendar';
import type { Database } from '@/storage/database';
import { readIntegrations, updateIntegration } from '@/storage/integrations';
import { readPendingIds } from '@/storage/tasks';

import { refreshEvents } from './events';
import { pullTasks } from './pull';
import { pushTasks } from './push';
import type { Run, TaskRun } from './run';
import { type Connect, problemOf } from './source';

export type SyncEngine = {
  /** Syncs one integration, or every linked one. It never rejects: failures show in Profile. */
  sync(kind?: IntegrationKind): Promise<void>;
  /** The same, but only for those that have changes waiting. */
  sendWaiting(): Promise<void>;
  /** Drops whatever is under way for an integration, or for all, replies included. */
  stop(kind?: IntegrationKind): void;
};

type Parts = {
  database: Database;
  connect: Connect;
  clock(): DayMoment;
  /** `text` is null once the integration is idle. */
  onProgress(kind: IntegrationKind, text: string | null): void;
  /** Not called for a sync that was stopped. */
  onSynced?(kind: IntegrationKind, problems: readonly Problem[]): void;
};

const KINDS = Object.keys(INTEGRATIONS) as IntegrationKind[];

async function syncTasks(run: TaskRun): Promise<void> {
  const readPending = (): Promise<string[]> =>
    run.read((reader) => readPendingIds(reader, run.source));
  const failed = await pushTasks(run, await readPending());
  const unblocked = await pullTasks(run, new Set(failed.keys()));
  const failedLater = await pushTasks(run, unblocked);
  if (failed.size + failedLater.size === 0) return;
  // The pull may have shown that a write arrived after all.
  for (const id of await readPending()) {
    const problem = failedLater.get(id) ?? failed.get(id);
    if (problem) run.report(problem);
  }
}

/** `stops` are the problems that ended a part of the sync. */
function statusAfter(stops: readonly Problem[]): Integration['status'] {
  if (stops.some(({ code }) => code === 'no-permission')) return 'needs_permission';
  return stops.every(isPassing) ? 'linked' : 'error';
}

export function createSyncEngine({
  database,
  connect,
  clock,
  onProgress,
  onSynced,
}: Parts): SyncEngine {
  const active = new Map<
    IntegrationKind,
    { done: Promise<void>; stopper: AbortController; again: boolean }
  >();

  async function syncOnce(kind: IntegrationKind, signal: AbortSignal): Promise<void> {
    // Checked when the turn comes, so that nothing lands behind an unlink in the queue.
    const unlessStopped =
      <Access, Result>(work: (access: Access) => Promise<Result>) =>
      (access: Access): Promise<Result> =>
        signal.aborted ? Promise.reject(new Error('Sync was stopped.')) : work(access);
    const read: Run['read'] = (work) => database.read(unlessStopped(work));
    const write: Run['write'] = (work) => database.write(unlessStopped(work));
    const { status, accountId } = (await read(readIntegrations))[kind];
    if (status === 'off') return;

    const stops: Problem[] = [];
    const skipped: Problem[] = [];
    let connecting: ReturnType<Connect> | undefined;
    const connected = (): ReturnType<Connect> => (connecting ??= connect(kind, signal));

    // Tasks and calendars fail apart: one of Google's two APIs may be switched off.
    async function syncPart(part: Part, work: (run: Run) => Promise<void>): Promise<void> {
      const source = INTEGRATIONS[kind][part];
      if (!source) return;
      await work({
        read,
        write,
        clock,
        signal,
        source,
        accountId,
        showProgress: (text) => onProgress(kind, text),
        report: (problem) => skipped.push({ ...problem, part }),
      }).catch((error: unknown) => stops.push({ ...problemOf(error), part }));
    }

    await Promise.all([
      syncPart('tasks', async (run) => {
        const { tasks } = await connected();
        if (tasks) await syncTasks({ ...run, service: tasks });
      }),
      syncPart('calendars', async (run) => {
        const { events } = await connected();
        if (events) await refreshEvents(run, events);
      }),
    ]);
    const problems = [...stops, ...skipped];
    await write(async (writer) => {
      const { calendars } = INTEGRATIONS[kind];
      const next = statusAfter(stops);
      if (calendars && next === 'needs_permission') await forgetEvents(writer, calendars);
      await updateIntegration(writer, kind, {
        status: next,
        lastError: problems.length > 0 ? problems : null,
        ...(stops.length === 0 && { lastSyncAt: clock().now }),
      });
    });
    if (!signal.aborted) onSynced?.(kind, problems);
  }

  /** One run at a time. A trigger during a run asks for one more, since it may bring new edits. */
  function syncKind(kind: IntegrationKind): Promise<void> {
    const running = active.get(kind);
    if (running) {
      running.again = true;
      return running.done;
    }
    const state = { done: Promise.resolve(), stopper: new AbortController(), again: true };
    active.set(kind, state);
    state.done = (async () => {
      while (state.again) {
        state.again = false;
        state.stopper = new AbortController();
        // Only a stopped run or a failing database gets here, and neither can store a status.
        await syncOnce(kind, state.stopper.signal).catch(() => {});
      }
      active.delete(kind);
      onProgress(kind, null);
    })();
    return state.done;
  }

  return {
    async sync(kind) {
      await Promise.all((kind ? [kind] : KINDS).map(syncKind));
    },
    async sendWaiting() {
      await Promise.allSettled(
        KINDS.map(async (kind) => {
          const source = INTEGRATIONS[kind].tasks;
          const waiting =
            source && (await database.read((reader) => readPendingIds(reader, source)));
          if (waiting?.length) await syncKind(kind);
        }),
      );
    },
    stop(kind) {
      for (const [running, state] of active) {
        if (kind !== undefined && kind !== running) continue;
        state.again = false;
        state.stopper.abort();
      }
    },
  };
}
