import { useMemo } from 'react';

import { useDateContext } from '@/context/session';
import type { Source } from '@/planner/tasks/task';
import type { DateContext } from '@/planner/tasks/wording';
import type { IconName } from '@/ui/Icon/paths';

/** What all the rows of a list share. */
export type RowLook = DateContext & {
  /** Details stand beside the title, and not under it. */
  oneLine: boolean;
  /** Height is scarce: titles stop at two lines, with no air around them. */
  packed: boolean;
};

export function useRowLook(oneLine: boolean, packed = false): RowLook {
  const dates = useDateContext();
  return useMemo(() => ({ ...dates, oneLine, packed }), [dates, oneLine, packed]);
}

export const SOURCE_ICONS: Record<Source, IconName> = {
  local: 'list',
  apple: 'apple',
  google: 'google',
};
