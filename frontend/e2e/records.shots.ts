import {openBoard} from './support/app';
import {openSampleFamily, tour} from './support/tour';

tour('empty', async ({page, text, tap, shoot}) => {
  await openBoard(page, {ownedProduct: 'yearly'});
  for (const screen of ['quickBoards', 'schedules', 'history', 'report']) {
    await tap(text.menu.title);
    await tap(text.menu[screen]);
    await shoot(screen);
    await tap(text.common.back);
  }
});

tour('routines', async ({page, text, tap, shoot}) => {
  await openSampleFamily(page);
  await tap(text.board.saveQuickBoard);
  await shoot('save');
  await tap(text.common.cancel);

  await tap(text.menu.title);
  await tap(text.menu.quickBoards);
  await shoot('list');
  await tap(text.quickBoards.options);
  await shoot('options');
  await tap(text.quickBoards.copy);
  await shoot('copy');
  await tap(text.common.close);
  await tap(text.common.back);

  await tap(text.menu.title);
  await tap(text.menu.schedules);
  await shoot('schedules');
  await tap(text.schedules.add);
  await shoot('schedule-editor');
});

tour('history', async ({page, text, tap, shoot}) => {
  await openSampleFamily(page);
  await tap(text.menu.title);
  await tap(text.menu.history);
  await shoot('month');
  await tap(text.history.edit);
  await shoot('entry');
  await tap(text.common.back);
  await tap(text.history.report);
  await tap(/^30 /, 'radio');
  await shoot('report');
});

tour('backup', async ({page, text, tap, shoot}) => {
  await openSampleFamily(page);
  await tap(text.menu.title);
  await tap(text.menu.settings);
  await tap(text.settings.backup);
  await shoot('start');

  const download = page.waitForEvent('download');
  await tap(text.backup.make);
  const file = await (await download).path();
  const chooser = page.waitForEvent('filechooser');
  await tap(text.backup.choose);
  await (await chooser).setFiles(file);
  await shoot('restore');
});
