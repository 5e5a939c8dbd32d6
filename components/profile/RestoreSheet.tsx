import { type ReactNode, useState } from 'react';

import type { FoundBackup } from '@/context/backups';
import { useSubmission } from '@/context/submission';
import { restoredText, restoreNotes } from '@/planner/backup/summary';
import type { PlannerDay } from '@/planner/day/day';
import { moveFocusTo } from '@/ui/announce';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { showToast } from '@/ui/Toast';

import { ClashChoices } from './ClashChoices';
import { useSavedAt } from './saved-at';
import { Working } from './Working';

/** It cannot be closed during the restore, so that no word is typed between its two halves. */
export function RestoreSheet({ savedAt, summary, restore }: FoundBackup): ReactNode {
  const { close } = useSheets();
  const when = useSavedAt()(savedAt);
  const [busy, setBusy] = useState(false);
  const { failure, submit } = useSubmission(close, setBusy);
  const [preferred, setPreferred] = useState<PlannerDay[]>([]);
  return (
    <Sheet title="Restore this backup?" onClose={busy ? () => {} : undefined}>
      {failure && <Failure {...failure} />}
      <Stack gap={4}>
        <Text ref={moveFocusTo} kind="strong">{`Saved ${when}.`}</Text>
        {restoreNotes(summary).map((note) => (
          <Text key={note}>{note}</Text>
        ))}
      </Stack>
      {summary.clashes.length > 0 && (
        <ClashChoices clashes={summary.clashes} preferred={preferred} onChange={setPreferred} />
      )}
      {busy && <Working text="Restoring…" />}
      <Stack>
        <Button
          text="Restore"
          surface="primary"
          disabled={busy}
          onPress={() => submit(async () => showToast(restoredText(await restore(preferred))))}
        />
        <Button text="Cancel" disabled={busy} onPress={close} />
      </Stack>
    </Sheet>
  );
}

export function useAskToRestore(): (found: FoundBackup) => void {
  const sheets = useSheets();
  // A restore can open the gate, and its sheet has to outlive that to show a failure.
  return (found) => sheets.open(<RestoreSheet {...found} />, { holdsText: true });
}
