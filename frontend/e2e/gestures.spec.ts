import {expect, test} from '@playwright/test';

import {
  addPhotos,
  chooseInSheet,
  control,
  openBoard,
  panel,
  storedPanels,
  storedValues,
} from './support/app';
import {centerOf, shifted, touchDown} from './support/touch';

test.beforeEach(({page}) => openBoard(page));

test.describe('a photo', () => {
  const photo = page => page.getByTestId('crop-0');

  async function spreadFingers(page) {
    const middle = await centerOf(photo(page));
    const fingers = await touchDown(
      page,
      shifted(middle, -20),
      shifted(middle, 20),
    );
    await fingers.moveTo(shifted(middle, -110), shifted(middle, 110));
    return fingers;
  }

  test.beforeEach(({page}) => addPhotos(page, ['tomato']));

  test('is stored at 1600 pixels', async ({page}) => {
    expect(await storedValues(page, 'photos:')).toMatchObject([
      {width: 1600, height: 1200},
    ]);
  });

  test('follows a pinch without a write', async ({page}) => {
    const before = await photo(page).boundingBox();

    await spreadFingers(page);

    expect((await photo(page).boundingBox()).width).toBeGreaterThan(
      1.5 * before.width,
    );
    expect((await storedPanels(page))[0].zoom).toBe(1);
  });

  test('keeps its zoom after a reload', async ({page}) => {
    await (await spreadFingers(page)).lift();
    await expect
      .poll(async () => (await storedPanels(page))[0].zoom)
      .toBeGreaterThan(1.5);
    const zoomed = await photo(page).boundingBox();

    await page.reload();

    await expect
      .poll(async () => (await photo(page).boundingBox()).width)
      .toBeCloseTo(zoomed.width, 0);
  });

  test('stops at its edge when dragged', async ({page}) => {
    const middle = await centerOf(photo(page));

    const finger = await touchDown(page, middle);
    await finger.moveTo(shifted(middle, 110, 60));
    await finger.lift();

    await expect
      .poll(async () => (await storedPanels(page))[0])
      .toMatchObject({offsetX: 0.167, offsetY: 0});
  });

  test('opens its actions on a tap', async ({page}) => {
    await photo(page).tap();

    await expect(control(page, 'Adjust photo')).toBeVisible();
  });
});

test.describe('a panel held by its handle', () => {
  let finger;

  test.beforeEach(async ({page}) => {
    await chooseInSheet(page, 0, 'Shoes');
    await chooseInSheet(page, 1, 'Park');
    const target = await centerOf(page.getByTestId('card-1'));
    finger = await touchDown(
      page,
      await centerOf(page.getByTestId('handle-0')),
    );
    await expect(page.getByTestId('card-0')).toHaveCSS('z-index', '1');
    await finger.moveTo(target);
  });

  test('lights the panel under it', async ({page}) => {
    await expect(page.getByTestId('drop-light-1')).not.toHaveCSS(
      'opacity',
      '0',
    );
  });

  test('swaps with the panel it is dropped on', async ({page}) => {
    await finger.lift();

    await expect(panel(page, 0)).toHaveAccessibleName(
      'First, Park, step 1 of 2',
    );
  });
});
