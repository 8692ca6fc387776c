import {expect, test} from '@playwright/test';

import {chooseInSheet, control, openBoard} from './support/app';

const LONG_LABEL = 'Lavarse las manos antes de la merienda';

test.use({viewport: {width: 360, height: 640}});

/** The box around the letters themselves, wherever their element ends. */
function letterBounds(locator) {
  return locator.evaluate(element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().toJSON();
  });
}

for (const layout of ['vertical', 'side by side']) {
  test(`a long label is whole on seven steps, ${layout}`, async ({page}) => {
    await openBoard(page);
    for (let added = 0; added < 5; added++)
      await control(page, 'Add step').click();
    if (layout !== 'vertical') await control(page, 'Show side by side').click();

    await control(page, 'Add label to Step 3').click();
    await control(page, 'Label', 'textbox').fill(LONG_LABEL);
    await control(page, 'Save').click();

    const label = page.getByText(LONG_LABEL);
    await label.scrollIntoViewIfNeeded();
    const letters = await letterBounds(label);
    const card = await page.getByTestId('card-2').boundingBox();
    await expect(label).toBeInViewport({ratio: 1});
    expect(letters.left).toBeGreaterThanOrEqual(card.x);
    expect(letters.right).toBeLessThanOrEqual(card.x + card.width);
    expect(letters.bottom).toBeLessThanOrEqual(card.y + card.height);
  });
}

test.describe('a long column', () => {
  test.beforeEach(async ({page}) => {
    await openBoard(page, {ownedProduct: 'yearly'});
    await chooseInSheet(page, 0, 'Morning routine');
    await control(page, 'Lock').click();
  });

  test('keeps a small Then in sight', async ({page}) => {
    await expect(
      page.getByTestId('then-strip').getByText('Brush teeth'),
    ).toBeInViewport();
  });

  test('brings the current step into view', async ({page}) => {
    await control(page, /step 1 of/).click();
    await control(page, /step 2 of/).click();
    await control(page, /step 3 of/).click();

    await expect(control(page, /step 4 of/)).toBeInViewport({ratio: 1});
  });
});
