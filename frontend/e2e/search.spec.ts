import {expect, test} from '@playwright/test';

import {chooseInSheet, control, openBoard, panel} from './support/app';

test('a typed word goes through the backend to a filled panel', async ({
  page,
}) => {
  await openBoard(page, {ownedProduct: 'yearly'});
  await chooseInSheet(page, 0, 'Search');

  await page.getByRole('searchbox').fill('toothbrush');
  await page.keyboard.press('Enter');
  await control(page, 'Photo by sample_1 on Pixabay').click();

  const image = panel(page, 0).locator('img');
  await expect
    .poll(() => image.evaluate(element => element.naturalWidth))
    .toBeGreaterThan(0);
});
