import type { ColorRole } from '../theme/palette';
import { useColors } from '../theme/ThemeProvider';
import { ICON_PATHS, type IconName } from './paths';

export type IconProps = { name: IconName; size?: number; tone?: ColorRole; weight?: number };

export const ICON_SIZE = 22;

type Stroke = {
  d: string;
  fill: 'none';
  stroke: string;
  strokeWidth: number;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
};

export function useStroke({ name, tone = 'accent', weight = 1.8 }: IconProps): Stroke {
  return {
    d: ICON_PATHS[name],
    fill: 'none',
    stroke: useColors()[tone],
    strokeWidth: weight,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
