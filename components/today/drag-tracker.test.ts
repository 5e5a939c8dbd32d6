import { createDragTracker } from './drag-tracker';

const TASK = { id: 'a' };
const at = (absoluteX, absoluteY) => ({ absoluteX, absoluteY });
const view = (x, y, width, height) => ({ measure: (tell) => tell(0, 0, width, height, x, y) });

/** An area from y = 100 down. Slot 1 has scrolled out above it, and slots 2 and 3 are in view. */
function dragAlong(points, { mayBeFlick = false, rest = 0, beforeRelease = (_drag) => {} } = {}) {
  jest.useFakeTimers();
  const listeners = { onLifted: jest.fn(), onHover: jest.fn(), onDrop: jest.fn() };
  const drag = createDragTracker(listeners);
  drag.registerArea(view(0, 100, 800, 600));
  drag.registerSlot(1, view(0, 20, 400, 70));
  drag.registerSlot(2, view(0, 100, 400, 70));
  drag.registerSlot(3, view(0, 180, 400, 70));
  drag.start(TASK, points[0], mayBeFlick);
  for (const point of points) {
    jest.advanceTimersByTime(16);
    drag.move(point);
  }
  jest.advanceTimersByTime(rest);
  beforeRelease(drag);
  drag.end(points.at(-1));
  return {
    droppedOn: listeners.onDrop.mock.calls.map(([, slot]) => slot),
    farEdge: listeners.onLifted.mock.calls[0][0].farEdge,
  };
}

const TO_SLOT_2 = [at(600, 500), at(400, 300), at(200, 130)];

test('a slot in view takes the drop, and one that has scrolled away does not', () => {
  expect(dragAlong(TO_SLOT_2).droppedOn).toEqual([2]);
  expect(dragAlong([at(600, 500), at(200, 50)]).droppedOn).toEqual([]);
});

test('a flick that ends on a slot changes nothing, and a finger that rests there does', () => {
  expect(dragAlong(TO_SLOT_2, { mayBeFlick: true }).droppedOn).toEqual([]);
  expect(dragAlong(TO_SLOT_2, { mayBeFlick: true, rest: 120 }).droppedOn).toEqual([2]);
});

test('a slot that appeared under the finger takes a drop only once the finger travels to it', () => {
  expect(dragAlong([at(300, 130), at(100, 130)]).droppedOn).toEqual([]);
  expect(dragAlong([at(300, 165), at(300, 185)]).droppedOn).toEqual([]);
  expect(dragAlong([at(300, 130), at(200, 300), at(100, 130)]).droppedOn).toEqual([2]);
});

test('a cancelled drag drops nothing', () => {
  expect(dragAlong(TO_SLOT_2, { beforeRelease: (drag) => drag.cancel() }).droppedOn).toEqual([]);
});

test('the tray opens at the far end from the finger', () => {
  expect(dragAlong([at(300, 130)]).farEdge).toBe('bottom');
  expect(dragAlong([at(300, 600)]).farEdge).toBe('top');
});
