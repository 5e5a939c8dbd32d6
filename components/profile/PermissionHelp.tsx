import type { ReactNode } from 'react';

import { openSystemSettings } from '@/device/system-settings';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { FIT } from '@/ui/theme/shapes';

export function PermissionHelp({ text }: { text: string }): ReactNode {
  return (
    <>
      <Notice text={text} />
      <Button text="Open settings" onPress={openSystemSettings} style={FIT} />
    </>
  );
}
