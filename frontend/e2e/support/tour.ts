import {test} from '@playwright/test';

import {stringsIn} from '@/constants/strings/all';

import {control, openBoard} from './app';

const SETTLE_MS = 600;

const DEVICES = {
  small: {width: 360, height: 640},
  phone: {width: 390, height: 844},
  tablet: {width: 1180, height: 820},
};

const LOOKS = [
  {language: 'en', locale: 'en-US', colorScheme: 'light'},
  {language: 'es', locale: 'es-MX', colorScheme: 'dark'},
];

/** A text of the app as a pattern, in which a placeholder matches anything. */
function patternOf(text) {
  const literal = part => part.replace(/[.*+?^$()|[\]\\]/g, '\\$&');
  return new RegExp(
    `^${text
      .split(/{{.+?}}/)
      .map(literal)
      .join('.+')}( |,|$)`,
  );
}

/** Walks through some screens on every device and in every look. */
export function tour(title, walk) {
  for (const [device, viewport] of Object.entries(DEVICES)) {
    for (const {language, ...look} of LOOKS) {
      test.describe(`${device}-${language}`, () => {
        test.use({viewport, deviceScaleFactor: 2, ...look});

        test(title, ({page}) =>
          walk({
            page,
            text: stringsIn(language),
            tap: (name, role) =>
              control(
                page,
                name instanceof RegExp ? name : patternOf(name),
                role,
              ).click(),
            async shoot(name) {
              await page.waitForTimeout(SETTLE_MS);
              await page.screenshot({
                path: `screenshots/${device}-${language}/${title}-${name}.png`,
              });
            },
          }),
        );
      });
    }
  }
}

export async function setSwitches(page, switches) {
  await page.evaluate(changes => {
    const {state, version} = JSON.parse(localStorage['dev-switches']);
    localStorage['dev-switches'] = JSON.stringify({
      version,
      state: {...state, ...changes},
    });
  }, switches);
  await page.reload();
}

export async function openSampleFamily(page) {
  await openBoard(page, {showsControls: true});
  await control(page, 'Dev controls').click();
  await control(page, 'Load sample family').click();
  await control(page, /^Lucía/).waitFor();
  await setSwitches(page, {showsControls: false});
}
