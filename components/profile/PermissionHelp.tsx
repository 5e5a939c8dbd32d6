import type { ReactNode } from 'react';

import { openSystemSettings } from '@/device/system-settings';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function PermissionHelp({ text }: { text: string }): ReactNode {
  return (
    <>
      <Notice text={text} />
      <Button
        text="Open settings"
        onPress={openSystemSettings}
        style={{ alignSelf: 'flex-start' }}
      />
    </>
  );
}
