import { type ReactNode, useState } from 'react';

import { useIntegrationActions } from '@/context/integrations';
import { useSubmission } from '@/context/submission';
import { Refusal } from '@/planner/refusal';
import { type IntegrationKind, INTEGRATIONS } from '@/planner/sources/integration';
import { counted } from '@/planner/text/format';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { Confirm } from '../layout/Confirm';

export function UnlinkSheet({
  kind,
  unsent: unsentAtFirst,
}: {
  kind: IntegrationKind;
  unsent: number;
}): ReactNode {
  const { name, tasks } = INTEGRATIONS[kind];
  const { close } = useSheets();
  const { unlink, sendWaiting, countUnsent } = useIntegrationActions();
  const [unsent, setUnsent] = useState(unsentAtFirst);
  const [busy, setBusy] = useState(false);
  const sending = useSubmission(undefined, setBusy);
  const { failure, submit } = useSubmission(close);
  const sendFirst = async (): Promise<void> => {
    await sendWaiting();
    const left = tasks ? await countUnsent(tasks) : 0;
    setUnsent(left);
    if (left > 0) throw new Refusal(`${counted(left, 'change')} could not be sent just now.`);
  };
  const text = [
    tasks
      ? 'Keep its tasks here as local ones, or remove them from this device.'
      : 'Its events will leave this app.',
    unsent > 0 &&
      `${counted(unsent, 'unsent change')} will not reach ${name}. A task that is only here stays either way.`,
    unsent === 0 && unsentAtFirst > 0 && 'Every change has been sent.',
    `Nothing is deleted in ${name}.`,
  ];
  return (
    <Sheet title={`Unlink ${name}?`}>
      {failure && <Failure {...failure} />}
      {sending.failure && <Failure {...sending.failure} />}
      <Confirm
        text={text.filter(Boolean).join(' ')}
        action={tasks ? 'Remove its tasks' : 'Remove its events'}
        onConfirm={() => submit(() => unlink(kind, false))}
        onCancel={close}
      >
        {unsent > 0 && (
          <Button
            text={busy ? 'Sending…' : 'Send changes first'}
            surface="primary"
            disabled={busy}
            onPress={() => sending.submit(sendFirst)}
          />
        )}
        {tasks && (
          <Button
            text="Keep a local copy"
            surface={unsent > 0 ? 'filled' : 'primary'}
            onPress={() => submit(() => unlink(kind, true))}
          />
        )}
      </Confirm>
    </Sheet>
  );
}
