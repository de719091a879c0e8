import type { Point } from '@endleaf/contracts/geometry';
import type { Locator, Page } from '@playwright/test';

/** Moves one touch point per path from its start to its end. */
async function performTouch(
  page: Page,
  paths: [Point, Point][],
  { stepCount = 8, holdMs = 0 } = {},
) {
  const client = await page.context().newCDPSession(page);
  const getPoints = (fraction: number) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await client.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getPoints(0) });
  if (holdMs > 0)
    await page.evaluate(
      (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
      holdMs,
    );
  for (let step = 1; step <= stepCount; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getPoints(step / stepCount),
    });
  }
  // Chromium follows a held touch's end with a click, which would hit the screen that it opened.
  await client.send('Input.dispatchTouchEvent', {
    type: holdMs > 0 ? 'touchCancel' : 'touchEnd',
    touchPoints: [],
  });
  await client.detach();
}

export function performDrag(page: Page, start: Point, end: Point) {
  return performTouch(page, [[start, end]]);
}

/** Swipes across the middle of the screen. `direction` is the direction of the finger. */
export function performSwipe(page: Page, direction: 'left' | 'right' | 'up' | 'down') {
  const { width, height } = page.viewportSize()!;
  const [deltaX, deltaY] = ({ left: [-1, 0], right: [1, 0], up: [0, -1], down: [0, 1] } as const)[
    direction
  ];
  const getPoint = (sign: number) => ({
    x: width * (0.5 + sign * deltaX * 0.3),
    y: height * (0.5 + sign * deltaY * 0.25),
  });
  return performDrag(page, getPoint(-1), getPoint(1));
}

export function performPinch(page: Page, center: Point, scale: number) {
  const startRadius = scale > 1 ? 40 : 120;
  const getPath = (sign: number): [Point, Point] => [
    { x: center.x + sign * startRadius, y: center.y },
    { x: center.x + sign * startRadius * scale, y: center.y },
  ];
  return performTouch(page, [getPath(-1), getPath(1)]);
}

export async function performLongPress(target: Locator) {
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await performTouch(target.page(), [[center, center]], { stepCount: 0, holdMs: 900 });
}
