import type { ReactNode } from 'react';

import { useTasks } from '@/context/queries';
import { IconButton } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { Slots } from './Slots';

function ArrangeSheet(): ReactNode {
  return (
    <Sheet title="Your Focus 4">
      <Slots shape="column" tasks={useTasks()} />
    </Sheet>
  );
}

/** Where the slots are too small for their titles and grips, this shows them whole. */
export function ArrangeButton(): ReactNode {
  const sheets = useSheets();
  return (
    <IconButton
      icon="swap"
      label="Arrange your Focus 4"
      surface="filled"
      onPress={() => sheets.open(<ArrangeSheet />)}
    />
  );
}
