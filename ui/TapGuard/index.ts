import { useId } from 'react';

/** A second tap on one control this soon is a bounce. */
const SAME_CONTROL_TIME = 200;
/** The time that it takes to see what has come under the finger. */
const NEW_CONTROL_TIME = 600;
/** Two taps this close are on the same spot. */
const REACH = 26;

type Box = { x: number; y: number; width: number; height: number };

/** A device's touch or a browser's click, which spell their time differently. */
type TapEvent = {
  nativeEvent: {
    pageX?: number;
    pageY?: number;
    detail?: number;
    timestamp?: number;
    timeStamp?: number;
  };
  currentTarget: { getBoundingClientRect(): Box };
};

type Tap = { x: number; y: number; time: number; box: Box };

/** `busy` is how long the app took to draw that tap's result. */
let last: (Tap & { control: string; busy: number }) | null = null;

/** Null for a key or TalkBack, whose presses have no place. VoiceOver sends an ordinary touch. */
function readTap(event?: TapEvent): Tap | null {
  const { pageX: x, pageY: y, detail, timestamp, timeStamp } = event?.nativeEvent ?? {};
  const time = timestamp ?? timeStamp;
  if (!event || x === undefined || y === undefined || time === undefined || detail === 0)
    return null;
  return { x, y, time, box: event.currentTarget.getBoundingClientRect() };
}

/** The outermost pixel does not count, since a browser rounds a click's place. */
function isInside({ x, y }: Tap, box: Box): boolean {
  return x > box.x + 1 && x < box.x + box.width - 1 && y > box.y + 1 && y < box.y + box.height - 1;
}

/** Neighbours never overlap, so a tap inside both controls means that one replaced the other. */
function hitsNewControl(tap: Tap): boolean {
  if (!last || tap.time - last.time >= NEW_CONTROL_TIME + last.busy) return false;
  const distance = Math.hypot(tap.x - last.x, tap.y - last.y);
  if (distance > REACH) return false;
  return distance === 0 || isInside(last, tap.box) || isInside(tap, last.box);
}

/** Whether this lands on something that has only just come under the finger. */
export function isStrayTap(event: TapEvent): boolean {
  const tap = last && readTap(event);
  return tap !== null && hitsNewControl(tap);
}

/** For typing and scrolling, after which any tap is deliberate. */
export function forgetLastTap(): void {
  last = null;
}

function acceptTap(tap: Tap, control: string, pages: boolean): boolean {
  const ignored =
    last?.control === control
      ? !pages && tap.time - last.time < SAME_CONTROL_TIME
      : hitsNewControl(tap);
  if (ignored) return false;
  const accepted = { ...tap, control, busy: Infinity };
  const start = performance.now();
  setTimeout(() => (accepted.busy = performance.now() - start));
  last = accepted;
  return true;
}

type Control = { pages?: boolean; subject?: string; onPress(): void };

/** A control's `onPress`, less the second half of any double tap. */
export function useGuardedPress({
  pages = false,
  subject,
  onPress,
}: Control): (event: TapEvent) => void {
  const instance = useId();
  // Each page may draw its own Next or Back, and to the user they are one button.
  const control = pages ? 'pager' : `${instance} ${subject}`;
  return (event) => {
    const tap = readTap(event);
    if (!tap || acceptTap(tap, control, pages)) onPress();
  };
}
