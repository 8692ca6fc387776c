import {restart, tap, wait} from '@/test/app';
import {startTimer} from '@/test/board';
import {
  givenRules,
  launchAndSettle,
  NOT_PRESENTED,
  pendingRequests,
  presentation,
  weekdayRulesEveryHalfHour,
} from '@/test/schedules';
import {MINUTE} from '@/test/time';

async function startFiveMinutes(rules = []) {
  givenRules(rules);
  await launchAndSettle();
  await startTimer(5);
}

async function timerAction(name) {
  await tap('Timer');
  await tap(name);
}

function minutesToNotifications() {
  return pendingRequests()
    .filter(({trigger}) => trigger.type === 'date')
    .map(({trigger}) => Math.round((trigger.date - Date.now()) / MINUTE));
}

it('sets one notification for the end of a running timer', async () => {
  await startFiveMinutes();

  expect(minutesToNotifications()).toEqual([5]);
  expect(pendingRequests()[0].content.title).toBe('Time’s up!');
});

it.each(['Pause', 'Stop timer'])('cancels it on %s', async action => {
  await startFiveMinutes();

  await timerAction(action);

  expect(pendingRequests()).toEqual([]);
});

it('moves it to the new end after a pause', async () => {
  await startFiveMinutes();
  await wait(MINUTE);
  await timerAction('Pause');
  await wait(2 * MINUTE);

  await timerAction('Resume');

  expect(minutesToNotifications()).toEqual([4]);
});

it('keeps it through a restart', async () => {
  await startFiveMinutes();

  await restart();

  expect(minutesToNotifications()).toEqual([5]);
});

it('has room for it beside a full set of weekly reminders', async () => {
  await startFiveMinutes(weekdayRulesEveryHalfHour());

  expect(minutesToNotifications()).toEqual([5]);
});

it('never shows it while the app is open', async () => {
  await startFiveMinutes();

  expect(await presentation()).toEqual(NOT_PRESENTED);
});
