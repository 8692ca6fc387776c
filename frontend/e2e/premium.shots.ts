import {control, openBoard} from './support/app';
import {openSampleFamily, setSwitches, tour} from './support/tour';

tour('timer', async ({page, text, tap, shoot}) => {
  await page.clock.install();
  await openSampleFamily(page);
  await tap(/(step|paso) 1 /);
  await tap(text.board.checkOff);
  await tap(text.timer.title);
  await shoot('sheet');
  await tap('5 min');
  await page.clock.fastForward('01:40');
  await shoot('running');
  await tap(text.timer.title);
  await shoot('sheet-running');
  await tap(text.common.close);

  await tap(text.board.showVertical);
  await tap(text.lock.lock);
  await shoot('locked');
  await page.clock.fastForward('03:20');
  await page.waitForTimeout(700);
  await shoot('celebration');
  for (let step = 3; step <= 6; step++)
    await tap(new RegExp(`(step|paso) ${step} `));
  await page.getByText(text.board.allDone).waitFor();
  await shoot('all-done');
});

tour('profiles', async ({page, text, tap, shoot}) => {
  async function enter(digits) {
    for (const digit of digits) await control(page, digit).click();
  }

  await openSampleFamily(page);
  await tap(text.board.switchChild);
  await tap(/^(Edit|Editar).* 1$/);
  await tap(text.pin.set);
  await enter('12');
  await shoot('pin-setup');
  await enter('341234');
  await shoot('editor');
  await tap(text.profiles.delete);
  await shoot('delete');
  await tap(text.common.cancel);
  await tap(text.common.back);
  await shoot('list');

  await setSwitches(page, {ownedProduct: null});
  await enter('0'.repeat(20));
  await shoot('pin-blocked');
  await tap(text.pin.forgot);
  await shoot('pin-forgotten');
});

tour('settings', async ({page, text, tap, shoot}) => {
  await openBoard(page);
  await tap(text.menu.title);
  await tap(text.menu.settings);
  await shoot('list');
  await tap(text.settings.language);
  await shoot('language');
  await tap(text.common.close);
  await tap(text.comfort.celebration);
  await shoot('celebration');
  await tap(text.common.back);
  await tap(text.legal.privacyTitle);
  await shoot('privacy');
  await tap(text.common.back);

  await tap(text.premium.name);
  await shoot('paywall');
  await tap(text.premium.subscribe);
  await shoot('paywall-owned');
  await tap(text.legal.termsLink);
  await shoot('terms');

  await page.evaluate(() => localStorage.setItem('format', '99'));
  await page.reload();
  await control(page, text.common.retry).waitFor();
  await shoot('cannot-open');
});
