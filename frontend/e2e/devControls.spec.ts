import {expect, test} from '@playwright/test';

import {control, openBoard} from './support/app';

test.beforeEach(async ({page}) => {
  await openBoard(page, {showsControls: true});
  await control(page, 'Dev controls').click();
});

test('Premium from the dev controls survives a reload', async ({page}) => {
  await control(page, 'Turn Premium on').click();

  await page.reload();
  await control(page, 'Dev controls').click();

  await expect(control(page, 'Let Premium lapse')).toBeVisible();
});

test('the sample family opens on its first child', async ({page}) => {
  await control(page, 'Load sample family').click();

  await expect(control(page, /^Lucía/)).toBeVisible();
});
