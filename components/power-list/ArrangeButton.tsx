import type { ReactNode } from 'react';

import { useCheckIn } from '@/context/check-in';
import { IconButton, TextButton } from '@/ui/Button';
import { useSheets } from '@/ui/Sheet/SheetHost';

import { ARRANGE, ArrangeSheet } from '../tasks/ArrangeSheet';
import { usePicks } from './picks';

function ArrangePicks(): ReactNode {
  const { act } = useCheckIn();
  return (
    <ArrangeSheet slots={usePicks()} onMove={(from, to) => act({ kind: 'reorder', from, to })} />
  );
}

export function ArrangeButton({ iconOnly }: { iconOnly?: boolean }): ReactNode {
  const sheets = useSheets();
  const open = (): void => sheets.open(<ArrangePicks />);
  return iconOnly ? (
    <IconButton icon="arrange" label={ARRANGE} surface="filled" onPress={open} />
  ) : (
    <TextButton text="Arrange" label={ARRANGE} onPress={open} />
  );
}
