import { expect } from '@playwright/test';

/** Real touches, which scroll and drag as a finger does. Playwright itself can only tap. */
export async function fingerOn(page) {
  const browser = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  let at;
  const finger = {
    async down(spot) {
      at = spot;
      await send('touchStart', at);
      await page.waitForTimeout(50);
    },
    async moveBy(x, y) {
      for (let step = 0; step < 12; step++) {
        at = { x: at.x + x / 12, y: at.y + y / 12 };
        await send('touchMove', at);
        await page.waitForTimeout(16);
      }
    },
    up: () => send('touchEnd'),
    cancel: () => send('touchCancel'),
    async swipe(spot, y) {
      await finger.down(spot);
      await finger.moveBy(0, y);
      await finger.up();
    },
  };
  return finger;
}

/** Its box, once it has stopped moving. */
export async function restingBox(locator) {
  let box = await locator.boundingBox();
  for (let before; JSON.stringify(box) !== before; box = await locator.boundingBox()) {
    before = JSON.stringify(box);
    await locator.page().waitForTimeout(150);
  }
  return box;
}

export async function middleOf(locator) {
  await expect(locator).toBeInViewport();
  const { x, y, width, height } = await restingBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Taps these spots `gap` apart on the page's clock, however slow the machine is. */
export async function tapInTurn(page, spots, gap) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  for (const { x, y } of spots) {
    await page.touchscreen.tap(x, y);
    await page.waitForTimeout(200);
    await page.clock.runFor(gap);
  }
  await page.clock.runFor(700);
  await page.clock.resume();
}

export async function tapTwice(locator, gap) {
  const { x, y } = await middleOf(locator);
  await tapInTurn(
    locator.page(),
    [
      { x, y },
      { x: x + 4, y: y - 3 },
    ],
    gap,
  );
}
