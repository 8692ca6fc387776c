const FRAME_MS = 16;
const MOVE_STEPS = 20;

/** Waits until a touch there would reach it. */
export async function centerOf(locator) {
  await locator.hover({trial: true});
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

export function shifted({x, y}, byX, byY = 0) {
  return {x: x + byX, y: y + byY};
}

/** Puts fingers on the screen, through the browser's own touch input. */
export async function touchDown(page, ...points) {
  const session = await page.context().newCDPSession(page);
  const send = (type, fingers) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: fingers.map((finger, id) => ({...finger, id})),
    });
  let current = points;
  await send('touchStart', current);

  return {
    async moveTo(...targets) {
      for (let step = 1; step <= MOVE_STEPS; step++) {
        const share = step / MOVE_STEPS;
        await send(
          'touchMove',
          current.map((from, id) =>
            shifted(
              from,
              (targets[id].x - from.x) * share,
              (targets[id].y - from.y) * share,
            ),
          ),
        );
        await page.waitForTimeout(FRAME_MS);
      }
      current = targets;
    },
    lift: () => send('touchEnd', []),
  };
}

export async function hold(locator, ms) {
  const finger = await touchDown(locator.page(), await centerOf(locator));
  await locator.page().waitForTimeout(ms);
  await finger.lift();
}
