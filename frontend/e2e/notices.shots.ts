import {openSampleFamily, setSwitches, tour} from './support/tour';

/** Gives the active child ten rules on every day, which is 70 reminders. */
function scheduleTooMuch() {
  const key = `schedules:${JSON.parse(localStorage.settings).activeProfileId}`;
  const [rule] = JSON.parse(localStorage[key]);
  localStorage[key] = JSON.stringify(
    Array.from({length: 10}, (_, index) => ({
      ...rule,
      id: `rule-${index}`,
      days: [0, 1, 2, 3, 4, 5, 6],
      time: `${10 + index}:00`,
    })),
  );
}

function failToReadSchedules() {
  Storage.prototype.getItem = key => {
    if (key.startsWith('schedules:')) throw new Error('Cannot read');
    return localStorage[key] ?? null;
  };
}

function failToWrite() {
  Storage.prototype.setItem = () => {
    throw new Error('No space left');
  };
}

tour('notices', async ({page, text, tap, shoot}) => {
  async function shootSchedules(name) {
    await tap(text.menu.title);
    await tap(text.menu.schedules);
    await shoot(name);
    await tap(text.common.back);
  }

  await openSampleFamily(page);
  await setSwitches(page, {allowsReminders: false});
  await shootSchedules('reminders-denied');

  await page.evaluate(scheduleTooMuch);
  await setSwitches(page, {allowsReminders: true});
  await shootSchedules('reminders-over-limit');

  await page.addInitScript(failToReadSchedules);
  await page.reload();
  await shootSchedules('schedules-unreadable');

  await page.evaluate(failToWrite);
  await tap(text.board.addStep);
  await shoot('unsaved');
});
