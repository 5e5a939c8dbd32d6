import type { ReactNode } from 'react';

import { useIntegrationActions } from '@/context/integrations';
import { useSubmission } from '@/context/submission';
import { type IntegrationKind, INTEGRATIONS } from '@/planner/sources/integration';
import { counted } from '@/planner/text/format';
import { Button } from '@/ui/Button';
import { Failure } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { Confirm } from '../layout/Confirm';

export function UnlinkSheet({
  kind,
  unsent,
}: {
  kind: IntegrationKind;
  unsent: number;
}): ReactNode {
  const { name, tasks } = INTEGRATIONS[kind];
  const { close } = useSheets();
  const { unlink } = useIntegrationActions();
  const { failure, submit } = useSubmission(close);
  const text = [
    tasks
      ? 'Keep its tasks here as local ones, or remove them from this device.'
      : 'Its events will leave this app.',
    unsent > 0 && `${counted(unsent, 'unsent change')} will not reach ${name}.`,
    `Nothing is deleted in ${name}.`,
  ];
  return (
    <Sheet title={`Unlink ${name}?`}>
      {failure && <Failure {...failure} />}
      <Confirm
        text={text.filter(Boolean).join(' ')}
        action={tasks ? 'Remove its tasks' : 'Remove its events'}
        onConfirm={() => submit(() => unlink(kind, false))}
        onCancel={close}
      >
        {tasks && (
          <Button
            text="Keep a local copy"
            surface="primary"
            onPress={() => submit(() => unlink(kind, true))}
          />
        )}
      </Confirm>
    </Sheet>
  );
}
