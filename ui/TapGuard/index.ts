import { cover, type Spot, uncover } from './cover';

/** A second tap this soon, and this near the first, is the other half of a double tap. */
const MILLISECONDS = 600;
const REACH = 26;

let guarded: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function release(): void {
  guarded = null;
  uncover();
}

/** Every control asks this before it acts on a tap, whatever stood at that spot a moment ago. */
export function acceptTap({ pageX, pageY }: Spot): boolean {
  if (guarded && Math.hypot(pageX - guarded.pageX, pageY - guarded.pageY) <= REACH) return false;
  guarded = { pageX, pageY };
  cover(guarded, REACH, release);
  clearTimeout(timer);
  // From the end of the tap's own work, so that a slow screen does not use the time up.
  timer = setTimeout(() => (timer = setTimeout(release, MILLISECONDS)));
  return true;
}
