import { useMemo } from 'react';

import { useDateContext } from '@/context/session';
import type { Source } from '@/planner/tasks/task';
import type { DateContext } from '@/planner/tasks/wording';
import type { IconName } from '@/ui/Icon/paths';
import { useBreakpoints } from '@/ui/theme/breakpoints';

/** What all the rows of a list share. */
export type RowLook = DateContext & {
  /** Details stand beside the title, and not under it. */
  oneLine: boolean;
  /** Height is scarce: titles stop at two lines, with no air around them. */
  packed: boolean;
  /** A word or two fill a line, so a date leaves no room for the list's name. */
  tight: boolean;
  /** There is room for the lists' names to make a column. */
  ample: boolean;
};

export function useRowLook(oneLine: boolean, packed = false): RowLook {
  const { tight, ample } = useBreakpoints();
  const dates = useDateContext();
  return useMemo(
    () => ({ ...dates, oneLine, packed, tight, ample }),
    [dates, oneLine, packed, tight, ample],
  );
}

export const SOURCE_ICONS: Record<Source, IconName> = {
  local: 'list',
  apple: 'apple',
  google: 'google',
};
