import type { ReactNode } from 'react';

import { useRuntime } from '@/context/runtime';
import { useSubmission } from '@/context/submission';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { Confirm } from '../layout/Confirm';

export function WipeSheet(): ReactNode {
  const { wipe } = useRuntime();
  const { close } = useSheets();
  const { failure, submit } = useSubmission();
  return (
    <Sheet title="Start again from nothing?">
      {failure && <Failure {...failure} />}
      <Confirm
        text="Your check-ins, tasks, settings and sign-ins will be erased from this device, with any changes not yet synced. Nothing is deleted at Apple or Google, and backups that you saved stay where they are. This cannot be undone."
        action="Delete everything"
        onConfirm={() => submit(wipe)}
        onCancel={close}
      />
    </Sheet>
  );
}
