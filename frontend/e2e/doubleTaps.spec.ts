import {expect, test} from '@playwright/test';

import {control, openBoard, storedPanels, storedValues} from './support/app';
import {centerOf} from './support/touch';

/** The page's clock is stepped, so that a busy machine cannot widen the gap. */
async function doubleTap(page, {x, y}) {
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(150);
  await page.touchscreen.tap(x, y);
  await page.clock.runFor(1000);
}

test.beforeEach(async ({page}) => {
  await page.clock.install();
  await openBoard(page, {ownedProduct: 'yearly'});
});

test('a double tap on a sheet does not reach Log under it', async ({page}) => {
  const log = await centerOf(control(page, 'Log'));
  await control(page, 'Timer').click();
  const {y} = await centerOf(control(page, 'Save for later'));

  await doubleTap(page, {x: log.x, y});

  expect((await storedPanels(page))[0].timerMinutes).toBe(20);
  expect(await storedValues(page, 'log:')).toEqual([]);
});
