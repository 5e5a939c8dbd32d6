import { PALETTES } from '../theme/palette';
import { PRESSED_SCALE, surfaceLooks } from './surfaces';

const LIVE = ':not([aria-disabled])';

function rules(state: 'hover' | 'pressed', pseudoClass: string): string {
  return Object.entries(PALETTES)
    .flatMap(([scheme, colors]) =>
      Object.entries(surfaceLooks(colors)).map(([surface, looks]) => {
        const { backgroundColor, borderColor } = looks[state];
        const change = backgroundColor
          ? `background-color: ${String(backgroundColor)}`
          : `border-color: ${String(borderColor)}`;
        return `[data-surface='${scheme} ${surface}']${LIVE}${pseudoClass} { ${change} }`;
      }),
    )
    .join('');
}

/**
 * A browser's hover and press, in CSS, so that neither makes React draw again. A wide control only
 * changes colour: its slight shrinking would need a layer, and that delays a pick by a quarter.
 * A disabled button would hide its `mousedown` from the tap guard.
 */
export const POINTER_STYLES = `
  [data-press] { user-select: none; -webkit-user-select: none; -webkit-touch-callout: none; touch-action: manipulation }
  [data-press]${LIVE} { cursor: pointer }
  [data-press]:disabled { pointer-events: none }
  @media (hover: hover) { ${rules('hover', ':hover')} }
  ${rules('pressed', ':active')}
  @media (prefers-reduced-motion: no-preference) {
    [data-press=normal] { transition: transform 200ms cubic-bezier(0.3, 1.5, 0.6, 1) }
    [data-press=normal]${LIVE}:active { transform: scale(${PRESSED_SCALE}) }
  }`;
