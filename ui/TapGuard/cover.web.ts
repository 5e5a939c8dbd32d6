import type { Spot } from './cover';

// An unseen patch over the spot. Fields then miss the second tap too, nothing looks pressed by it,
// and a program that drives the page can tell that it has to wait.
const patch = document.createElement('div');
Object.assign(patch.style, {
  position: 'fixed',
  zIndex: 10_000,
  contain: 'strict',
  cursor: 'pointer',
  touchAction: 'manipulation',
});
patch.hidden = true;
document.body.append(patch);

// An observer first reports once a frame is drawn, so the tap's own frame does none of this work.
const frameDrawn = new IntersectionObserver(() => {
  frameDrawn.disconnect();
  place?.();
});
let place: (() => void) | null = null;

export function cover({ pageX, pageY }: Spot, reach: number, onScroll: () => void): void {
  place = () => {
    // A pixel wider than the guard, so that no tap falls between the two.
    const half = reach + 1;
    const size = `${half * 2}px`;
    Object.assign(patch.style, {
      left: `${pageX - half}px`,
      top: `${pageY - half}px`,
      width: size,
      height: size,
    });
    patch.hidden = false;
    patch.onwheel = onScroll;
  };
  frameDrawn.observe(patch);
}

export function uncover(): void {
  place = null;
  patch.hidden = true;
}

// The focus stays wherever the first tap put it, also if the second comes before that frame.
addEventListener(
  'mousedown',
  (event) => {
    if (!place) return;
    place();
    if (document.elementFromPoint(event.clientX, event.clientY) === patch) event.preventDefault();
  },
  true,
);
