import { useState } from 'react';

import { pickFile } from '@/device/file-picker';
import type { RestoreSummary } from '@/planner/backup/summary';
import { causeOf } from '@/planner/cause';
import type { PlannerDay } from '@/planner/day/day';
import { Refusal } from '@/planner/refusal';
import { previewRestore, restoreBackup } from '@/runtime/backup/restore';
import { prepareBackup, prepareJournal } from '@/runtime/backup/save';
import { readBackupFile } from '@/storage/backup/file';

import { useRuntime } from './runtime';

/** A backup that has been read and checked, and that waits for the user's word. */
export type FoundBackup = {
  savedAt: number;
  summary: RestoreSummary;
  /** `preferred` are the clashing dates on which the backup's check-in is chosen. */
  restore(preferred: readonly PlannerDay[]): Promise<RestoreSummary>;
};

export type Backups = {
  /** What is under way, in words. */
  working: string | null;
  failure: string | null;
  save(): void;
  exportJournal(): void;
  choose(onFound: (found: FoundBackup) => void): void;
};

export function useBackups(): Backups {
  const runtime = useRuntime();
  const [working, setWorking] = useState<string | null>(null);
  const [failure, setFailure] = useState<string | null>(null);

  // Never around the system's picker or share sheet: some never answer when they are cancelled.
  function showing<Result>(words: string, work: Promise<Result>): Promise<Result> {
    setWorking(words);
    return work.finally(() => setWorking(null));
  }

  function start(failed: string, action: () => Promise<unknown>): void {
    if (working) return;
    setFailure(null);
    action().catch((error: unknown) =>
      setFailure(error instanceof Refusal ? error.message : `${failed} (${causeOf(error)}).`),
    );
  }

  return {
    working,
    failure,
    save: () =>
      start('The backup could not be saved', async () =>
        (await showing('Making the backup…', prepareBackup(runtime)))(),
      ),
    exportJournal: () =>
      start('The journal could not be saved', async () =>
        (await showing('Writing the journal…', prepareJournal(runtime)))(),
      ),
    choose: (onFound) =>
      start('The file could not be opened', () =>
        pickFile((file) =>
          showing(
            'Reading the backup…',
            readBackupFile(file).then(async (backup) =>
              onFound({
                savedAt: backup.savedAt,
                summary: await previewRestore(runtime, backup),
                async restore(preferred) {
                  const restored = await restoreBackup(runtime, backup, preferred);
                  // Where an account is linked already, its copies need not wait to be settled.
                  void runtime.sync.sync();
                  return restored;
                },
              }),
            ),
          ),
        ),
      ),
  };
}
