import type { ReactNode } from 'react';

import type { Backups, FoundBackup } from '@/context/backups';
import { Button } from '@/ui/Button';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { RestoreSheet } from './RestoreSheet';

export function RestoreButton({ choose }: Pick<Backups, 'choose'>): ReactNode {
  const sheets = useSheets();
  // A restore can open the gate, and its sheet has to outlive that to show a failure.
  const ask = (found: FoundBackup): void =>
    sheets.open(<RestoreSheet {...found} />, { holdsText: true });
  return <Button text="Restore a backup" icon="restore" onPress={() => choose(ask)} />;
}
