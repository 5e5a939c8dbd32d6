import { useBreakpoints } from '@/ui/theme/breakpoints';

type Columns = {
  /** The morning and the list stand side by side. */
  split: boolean;
  /** A card has room for larger type. */
  broadCards: boolean;
};

export function useColumns(): Columns {
  const { wide, ample, narrow, textWidth } = useBreakpoints();
  const split = wide && textWidth >= 700;
  return { split, broadCards: split ? ample : !narrow };
}
