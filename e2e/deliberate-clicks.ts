// Playwright clicks faster than anyone can see, and the app takes some of that for double taps.

/** In the page: notes each click from now on, and says whether the last one is recent. */
function watchClicks() {
  if (!window.clicks) {
    const clicks = (window.clicks = { last: null });
    const note = ({ detail, target, clientX: x, clientY: y }) => {
      if (detail === 0) return;
      const control = target.closest('[tabindex], button, a');
      const click = { control, name: control?.ariaLabel, x, y, drawnAt: Infinity };
      clicks.last = click;
      setTimeout(() => setTimeout(() => (click.drawnAt = performance.now())));
    };
    addEventListener('click', note, true);
    // Typing makes the next tap deliberate. Choosing a file sends the same event, and does not.
    addEventListener('input', ({ target }) => target.type !== 'file' && (clicks.last = null), true);
  }
  return performance.now() - window.clicks.last?.drawnAt < 600;
}

/** In the page: for how much longer a click on this element would be ignored. */
function timeToWait(element, position) {
  const { last } = window.clicks ?? {};
  if (!last) return 0;
  const passed = Math.max(0, performance.now() - last.drawnAt);
  const { x, y, width, height } = element.getBoundingClientRect();
  const aim = position ?? { x: width / 2, y: height / 2 };
  const sameSpot = Math.hypot(x + aim.x - last.x, y + aim.y - last.y) < 30;
  const sameElement = last.control?.contains(element);
  // A list reuses a row's element under another name.
  const sameControl = sameElement && last.control.ariaLabel === last.name;
  if (sameSpot && !sameControl) return 600 - passed;
  return sameElement ? 200 - passed : 0;
}

let patched = false;

/** Makes every locator's `click` and `tap` wait where the app would ignore them, and only there. */
export function makeClicksDeliberate(page) {
  if (patched) return;
  patched = true;
  const locators = Object.getPrototypeOf(page.locator('html'));
  for (const method of ['click', 'tap']) {
    const act = locators[method];
    locators[method] = async function (options) {
      if (await this.evaluate(watchClicks)) {
        await this.evaluate((element) => element.scrollIntoViewIfNeeded());
        // Twice, since the wait only starts once the last click's result is drawn.
        for (let round = 0; round < 2; round++) {
          const wait = await this.evaluate(timeToWait, options?.position);
          if (wait <= 0) break;
          await this.page().waitForTimeout(wait + 20);
        }
      }
      return act.call(this, options);
    };
  }
}
