import fc from 'fast-check';

import { disk } from '@/test/disk';
import { eventKit } from '@/test/event-kit';
import { googleError } from '@/test/google-server';
import { Story } from '@/test/sync-story';
import { SyncedPlanner } from '@/test/synced-planner';

const SEQUENCES = 100;

// A killed request would leave its timeout running.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

const EDIT = fc.record({
  side: fc.constantFrom('local', 'local', 'remote'),
  change: fc.constantFrom(
    ...['create', 'create', 'title', 'title', 'notes', 'notes', 'due', 'done', 'delete', 'undo'],
    ...['namesake', 'subtask', 'reorder', 'repeat'],
  ),
  task: fc.nat(5),
});
const SYNC = fc.record({
  // The nth request, or the nth write to disk, is the one that goes wrong.
  fault: fc.constantFrom(
    ...['none', 'lost reply', 'lost reply', 'offline', 401, 429, 503, 'kill', 'kill on write'],
  ),
  at: fc.integer({ min: 1, max: 7 }),
  meanwhile: fc.option(fc.record({ at: fc.integer({ min: 1, max: 5 }), edit: EDIT })),
});
const STEPS = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: EDIT },
    { weight: 4, arbitrary: SYNC },
    { weight: 1, arbitrary: fc.constant('unlink or link') },
  ),
  { minLength: 6, maxLength: 20, size: 'max' },
);

/** A backup is saved before the nth step. `lost` is a device that sent nothing after it. */
const MOVE = fc.record({ at: fc.nat(19), lost: fc.boolean(), linksFirst: fc.boolean() });

const DELETION = { side: 'local', change: 'delete', task: 0 };
const undoAt = (at) => ({
  fault: 'none',
  meanwhile: { at, edit: { side: 'local', change: 'undo' } },
});
/** Turns that chance seldom takes. */
const RARE = [
  [{ side: 'remote', change: 'subtask', task: 1 }, DELETION],
  ...[1, 2, 3, 4, 5].map((at) => [DELETION, undoAt(at)]),
].map((steps) => [steps, false, { at: 1 }]);

const SOURCES = {
  Google() {
    const planner = SyncedPlanner.google();
    planner.google.pageLimit = 2;
    const refuse = (status) => {
      if (status === 401) planner.google.accessTokens.clear();
      return status ? googleError(status) : Promise.reject(new TypeError('Network request failed'));
    };
    const misbehave = (relay) =>
      (planner.google.intercept = ({ url, body }, answer) => {
        if (body?.includes(Story.REFUSED)) return googleError(500);
        return url.host.startsWith('tasks') ? relay(answer, refuse) : answer();
      });
    return { planner, misbehave };
  },
  Apple() {
    eventKit.reset();
    const edit = eventKit.account.edit.bind(eventKit.account);
    eventKit.account.edit = (id, changes) => {
      if (changes.notes === Story.REFUSED) throw new Error('Read-only');
      return edit(id, changes);
    };
    // EventKit is on the device, so it loses no replies. A kill does that, and fetches fail.
    const misbehave = (relay) =>
      (eventKit.intercept = (name, answer) => {
        let result;
        const once = () => (result ??= answer() ?? true);
        return relay(
          once,
          () => result ?? (name === 'list' ? [] : Promise.reject(new Error('Busy'))),
        );
      });
    return { planner: SyncedPlanner.apple(), misbehave };
  },
};

test.each(Object.keys(SOURCES))(
  '%s: every edit survives but for a later one to its field, only the user deletes, and a backup brings no old news',
  async (name) => {
    const property = fc.asyncProperty(
      STEPS,
      fc.boolean(),
      MOVE,
      async (steps, oneAlwaysFails, move) => {
        disk.reset({ inMemory: true });
        const { planner, misbehave } = SOURCES[name]();
        const story = new Story(planner, misbehave);
        await story.begin(oneAlwaysFails);
        for (const [index, step] of steps.entries()) {
          if (index === move.at % steps.length) await story.saveBackup();
          await (step.side ? story.edit(step) : step.fault ? story.sync(step) : story.toggleLink());
        }
        await story.end();
        await story.moveToNewDevice(move);
      },
    );
    await fc.assert(property, { seed: 20270310, numRuns: SEQUENCES, examples: RARE });
    expect.hasAssertions();
  },
);
