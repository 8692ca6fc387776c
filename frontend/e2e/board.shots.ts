import {addPhotos, control, install, openBoard, panel} from './support/app';
import {tour} from './support/tour';

tour('tutorial', async ({page, text, tap, shoot}) => {
  await install(page);
  await control(page, text.tutorial.next).waitFor();
  for (let number = 1; number <= 6; number++) {
    await shoot(number);
    await tap(number < 6 ? text.tutorial.next : text.tutorial.start);
  }
});

tour('board', async ({page, text, tap, shoot}) => {
  async function shootBothLayouts(name) {
    await shoot(`${name}-vertical`);
    await tap(text.board.showSideBySide);
    await shoot(`${name}-side-by-side`);
    await tap(text.board.showVertical);
  }

  async function choose(position, symbol) {
    await panel(page, position).click();
    await tap(symbol);
  }

  await openBoard(page);
  await shoot('0-empty');
  await choose(0, /^(Shoes|.*[Zz]apatos)$/);
  await choose(1, /^(Park|.*[Pp]arque)$/);
  await shootBothLayouts(2);

  const middleSteps = [
    /^(Toilet|Ir al baño)$/,
    /^(Wash hands|.* manos)$/,
    /^(Breakfast|Desayunar)$/,
    /^(Brush teeth|.* dientes)$/,
    /^(Get dressed|Vestirse)$/,
  ];
  for (const [index, symbol] of middleSteps.entries()) {
    await tap(text.board.addStep);
    await choose(index + 1, symbol);
    if (index === 0) await shootBothLayouts(3);
  }
  await shootBothLayouts(7);

  await tap(text.board.log);
  await shoot('logged');
  await tap(text.menu.title);
  await shoot('menu');
});

tour('pictures', async ({page, text, tap, shoot}) => {
  await openBoard(page, {ownedProduct: 'yearly'});
  await panel(page, 0).click();
  await shoot('sheet');
  await tap(text.pictures.saved);
  await shoot('saved-empty');
  await tap(text.common.back);

  await addPhotos(page, ['tomato', 'royalblue', 'gold']);
  await shoot('photos');
  await panel(page, 1).click();
  await shoot('actions');
  await tap(text.crop.title);
  await shoot('adjust');
  await tap(text.common.done);
  await tap(text.board.addLabelTo);
  await shoot('label');
  await tap(text.common.cancel);

  await tap(text.board.addStep);
  await panel(page, 2).click();
  await shoot('sheet-recent');
  await tap(text.pictures.findSymbol);
  await page.getByRole('searchbox').fill('wash');
  await shoot('symbols');
  await page.getByRole('searchbox').fill('zzz');
  await shoot('symbols-none');
  await tap(text.common.back);

  await tap(text.menu.title);
  await tap(text.menu.savedPhotos);
  await tap(text.savedPhotos.favorite, 'checkbox');
  await shoot('saved');
  await tap(text.savedPhotos.photoFrom);
  await shoot('saved-one');

  // A browser never refuses the camera, so only this state of it can be shown.
  await page.goto('/camera');
  await control(page, text.camera.useLibrary).waitFor();
  await shoot('camera-allowed');
});

tour('search', async ({page, text, tap, shoot}) => {
  await openBoard(page, {ownedProduct: 'yearly'});
  await panel(page, 0).click();
  await tap(text.pictures.search);
  await shoot('idle');
  for (const query of ['toothbrush', 'error 429', 'no results']) {
    await page.getByRole('searchbox').fill(query);
    await page.keyboard.press('Enter');
    await page.waitForTimeout(2000);
    await shoot(query.replace(' ', '-'));
  }
  await page.context().setOffline(true);
  await shoot('offline');
});
