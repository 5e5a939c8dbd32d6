import type { ReactNode } from 'react';

import { moveFocusTo } from '@/ui/announce';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

type Props = {
  text: string;
  /** The words of the button that cannot be undone. */
  action: string;
  cancel?: string;
  onConfirm(): void;
  onCancel(): void;
  /** A gentler way on, offered first. */
  children?: ReactNode;
};

/** The body of a sheet that asks before something is lost. */
export function Confirm({ text, action, cancel, onConfirm, onCancel, children }: Props): ReactNode {
  return (
    <Stack gap={18}>
      <Text ref={moveFocusTo}>{text}</Text>
      <Stack>
        {children}
        <Button text={action} surface="danger" onPress={onConfirm} />
        <Button text={cancel ?? 'Cancel'} onPress={onCancel} />
      </Stack>
    </Stack>
  );
}

type DiscardProps = Pick<Props, 'cancel' | 'onConfirm' | 'onCancel'>;

export function ConfirmDiscard({ cancel = 'Keep editing', ...props }: DiscardProps): ReactNode {
  return (
    <Confirm {...props} text="Your changes have not been saved." action="Discard" cancel={cancel} />
  );
}
