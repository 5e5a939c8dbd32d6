import type { DayMoment } from '@/planner/day/day';
import {
  type Integration,
  type IntegrationKind,
  INTEGRATIONS,
} from '@/planner/sources/integration';
import { counted } from '@/planner/text/format';
import { forgetEvents } from '@/storage/calendar';
import type { Database } from '@/storage/database';
import { readIntegrations, updateIntegration } from '@/storage/integrations';
import { readPendingIds } from '@/storage/tasks';

import { refreshEvents } from './events';
import { pullTasks } from './pull';
import { pushTasks } from './push';
import type { Run, TaskRun } from './run';
import { type Connect, failedWith, SyncError } from './source';

export type SyncEngine = {
  /** Syncs every linked integration. It never rejects: failures show in Profile. */
  sync(): Promise<void>;
  /** Drops whatever is under way for an integration, or for all, replies included. */
  stop(kind?: IntegrationKind): void;
};

type Parts = {
  database: Database;
  connect: Connect;
  clock(): DayMoment;
  /** `text` is null once the integration is idle. */
  onProgress(kind: IntegrationKind, text: string | null): void;
};

const KINDS = Object.keys(INTEGRATIONS) as IntegrationKind[];

async function syncTasks(run: TaskRun): Promise<void> {
  await pushTasks(run, await run.read((reader) => readPendingIds(reader, run.source)));
  await pushTasks(run, await pullTasks(run));
}

function statusAfter(error: unknown): Partial<Integration> {
  if (!(error instanceof SyncError)) {
    return { status: 'error', lastError: `Sync stopped. ${String(error)}` };
  }
  if (error.failure === 'no-permission') return { status: 'needs_permission', lastError: null };
  return { status: error.failure === 'unreachable' ? 'linked' : 'error', lastError: error.message };
}

function summarise(problems: readonly string[]): string | null {
  const [first = null, ...more] = new Set(problems);
  return more.length === 0 ? first : `${first} (${counted(more.length, 'more problem')})`;
}

export function createSyncEngine({ database, connect, clock, onProgress }: Parts): SyncEngine {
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
    const problems: string[] = [];
    const run: Run = {
      read: (work) => database.read(unlessStopped(work)),
      write: (work) => database.write(unlessStopped(work)),
      clock,
      showProgress: (text) => onProgress(kind, text),
      report: (problem) => problems.push(problem),
    };
    if ((await run.read(readIntegrations))[kind].status === 'off') return;

    const { tasks: taskSource, calendars: calendarSource } = INTEGRATIONS[kind];
    const connecting = connect(kind, signal);
    // Tasks and calendars fail apart: one of Google's two APIs may be switched off.
    const results = await Promise.allSettled([
      connecting.then(
        ({ tasks }) =>
          tasks && taskSource && syncTasks({ ...run, source: taskSource, service: tasks }),
      ),
      connecting.then(
        ({ events }) => events && calendarSource && refreshEvents(run, calendarSource, events),
      ),
    ]);
    const errors = results.flatMap((result): unknown[] =>
      result.status === 'rejected' ? [result.reason] : [],
    );
    const error = errors.find((reason) => !failedWith(reason, 'unreachable')) ?? errors[0];
    await run.write(async (writer) => {
      if (calendarSource && failedWith(error, 'no-permission')) {
        await forgetEvents(writer, calendarSource);
      }
      await updateIntegration(
        writer,
        kind,
        errors.length > 0
          ? statusAfter(error)
          : { status: 'linked', lastSyncAt: clock().now, lastError: summarise(problems) },
      );
    });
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
    async sync() {
      await Promise.all(KINDS.map(syncKind));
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
