import type { ReactNode } from 'react';

import { DOUBLE_TAP, type Spot } from './double-tap';

// An unseen patch over the spot, so that fields and the scrim miss the second tap as well.
const patch = document.createElement('div');
const SIZE = `${DOUBLE_TAP.reach * 2}px`;
const AWAY = 'translate(-100%, -100%)';
Object.assign(patch.style, {
  position: 'fixed',
  top: 0,
  left: 0,
  width: SIZE,
  height: SIZE,
  borderRadius: '50%',
  zIndex: 10_000,
  contain: 'strict',
  willChange: 'transform',
  cursor: 'pointer',
  touchAction: 'manipulation',
  transform: AWAY,
});
// The focus stays wherever the first tap put it.
patch.onmousedown = (event) => event.preventDefault();
document.body.append(patch);

let timer: ReturnType<typeof setTimeout> | undefined;

function release(): void {
  patch.style.transform = AWAY;
}

patch.addEventListener('wheel', release, { passive: true });

export function guardSpot({ pageX, pageY }: Spot): void {
  patch.style.transform = `translate(${pageX - DOUBLE_TAP.reach}px, ${pageY - DOUBLE_TAP.reach}px)`;
  clearTimeout(timer);
  // From the end of the tap's own work, so that a slow screen does not use the time up.
  timer = setTimeout(() => (timer = setTimeout(release, DOUBLE_TAP.milliseconds)));
}

export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  return children;
}
