import {expect, test} from '@playwright/test';

import {control, openBoard, storedValues} from './support/app';
import {centerOf, hold, shifted, touchDown} from './support/touch';

async function expectOutcomes(page, outcomes) {
  await expect(page.getByText(/^Logged/)).toBeVisible();
  const entries = await storedValues(page, 'log:');
  expect(entries.map(entry => entry.outcome)).toEqual(outcomes);
}

for (const [ms, outcome] of [
  [50, 'completed'],
  [550, 'completed'],
  [650, 'needsMoreTime'],
  [3000, 'needsMoreTime'],
]) {
  test(`Log pressed for ${ms} ms records ${outcome}`, async ({page}) => {
    // The page's clock is stepped, so that a busy machine cannot stretch a press.
    await page.clock.install();
    await openBoard(page);
    const log = await centerOf(control(page, 'Log'));
    await page.clock.pauseAt(Date.now() + 60_000);

    const finger = await touchDown(page, log);
    await page.clock.runFor(ms);
    await finger.lift();
    await page.clock.resume();

    await expectOutcomes(page, [outcome]);
  });
}

test('Log held with a wandering finger records needsMoreTime', async ({
  page,
}) => {
  await openBoard(page);
  const log = await centerOf(control(page, 'Log'));

  const finger = await touchDown(page, log);
  await finger.moveTo(shifted(log, -40, -45));
  await finger.moveTo(shifted(log, 20, 10));
  await page.waitForTimeout(300);
  await finger.lift();

  await expectOutcomes(page, ['needsMoreTime']);
});

test.describe('the corner of a locked board', () => {
  test.beforeEach(async ({page}) => {
    await openBoard(page, {ownedProduct: 'yearly'});
    await control(page, 'Lock').click();
  });

  test('takes no notice of short holds', async ({page}) => {
    for (let tries = 0; tries < 4; tries++)
      await hold(control(page, /to unlock/), 1000);

    await expect(control(page, /to unlock/)).toBeVisible();
  });

  test('unlocks after three seconds', async ({page}) => {
    await hold(control(page, /to unlock/), 3500);

    await expect(control(page, 'Add step')).toBeVisible();
  });
});
