import { moved } from './reorderable';
import { HOLD_TO_LIFT } from '../dragging/hold';
import { holdScroll, onEscape } from '../dragging/index.web';

/** How far a pointer strays before it is no longer a tap. */
const SLOP = 6;
/** How far outside the items a drop still counts. */
const MARGIN = 60;

let lifted = false;

export function handleRef(handle: HTMLElement | null): () => void {
  return holdScroll(handle, () => lifted);
}

function distanceTo(box: DOMRect, { clientX: x, clientY: y }: PointerEvent): number {
  return Math.hypot(
    Math.max(box.left - x, 0, x - box.right),
    Math.max(box.top - y, 0, y - box.bottom),
  );
}

/** Moves the handle's cell with the pointer, and the others out of its way. Escape cancels. */
export function followPointer(
  down: PointerEvent,
  handle: HTMLElement,
  onDrop: (to: number) => void,
): void {
  const cell = handle.closest<HTMLElement>('[data-reorderable]');
  if (!cell?.parentElement || !down.isPrimary || down.button !== 0) return;
  const cells = [...cell.parentElement.children] as HTMLElement[];
  const from = cells.indexOf(cell);
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };
  let boxes: DOMRect[] | null = null;
  let cancelled = false;
  let to = from;

  function place(each: HTMLElement, x: number, y: number): void {
    const dragged = each === cell;
    Object.assign(each.style, { translate: `${x}px ${y}px`, zIndex: dragged ? 1 : '' });
  }

  function putBack(): void {
    cancelled = true;
    for (const each of cells) Object.assign(each.style, { translate: '', zIndex: '' });
  }

  function stop(): void {
    lifted = false;
    putBack();
    // The click that follows a drag is not a tap.
    setTimeout(() => listening.abort());
  }

  function move(event: PointerEvent): void {
    if (cancelled || event.pointerId !== down.pointerId) return;
    const [x, y] = [event.clientX - down.clientX, event.clientY - down.clientY];
    if (!boxes) {
      if (Math.hypot(x, y) < SLOP) return;
      const held = event.timeStamp - down.timeStamp >= HOLD_TO_LIFT;
      if (event.pointerType === 'touch' && !held) return stop();
      lifted = true;
      boxes = cells.map((each) => each.getBoundingClientRect());
    }
    const distances = boxes.map((box) => distanceTo(box, event));
    const nearest = Math.min(...distances);
    to = nearest > MARGIN ? from : distances.indexOf(nearest);
    const column = boxes.every(({ left }) => left === boxes?.[0]?.left);
    const gap = (boxes[1]?.top ?? 0) - (boxes[0]?.bottom ?? 0);
    let top = boxes[0]?.top ?? 0;
    for (const [index, each] of moved(cells, from, to).entries()) {
      const [own, target] = [boxes[cells.indexOf(each)], boxes[index]];
      if (!own || !target) continue;
      if (each === cell) place(each, column ? 0 : x, y);
      else place(each, target.left - own.left, (column ? top : target.top) - own.top);
      top += own.height + gap;
    }
  }

  function release(event: PointerEvent): void {
    if (event.pointerId !== down.pointerId) return;
    if (!cancelled && to !== from) onDrop(to);
    stop();
  }

  addEventListener('pointermove', move, options);
  addEventListener('pointerup', release, options);
  addEventListener('pointercancel', stop, options);
  listening.signal.onabort = onEscape(putBack);
  addEventListener('click', (event) => boxes && event.stopPropagation(), options);
}
