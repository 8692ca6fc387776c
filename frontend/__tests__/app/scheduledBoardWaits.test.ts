import {slots} from '@/services/storage/slots';
import {leaveAppFor, press, tap, type, wait} from '@/test/app';
import {panels, startTimer} from '@/test/board';
import {CHILD_ID} from '@/test/builders';
import {givenRules, launchAndSettle, settle} from '@/test/schedules';
import {stored} from '@/test/stored';
import {MINUTE, SECOND} from '@/test/time';

// Read from storage, since what the board waits for also covers it.
function hasLoaded() {
  return stored(slots.board(CHILD_ID)).routine?.name === 'Morning';
}

async function launchWithRuleAt(time) {
  givenRules([{time}], {steps: ['Shoes', {}]});
  await launchAndSettle();
}

async function startPausedTimer() {
  await startTimer(5);
  await tap('Timer');
  await tap('Pause');
}

it('waits for a running timer and its celebration', async () => {
  await launchWithRuleAt('10:01');
  await startTimer(2);

  await wait(2 * MINUTE);
  await wait(SECOND);
  expect(hasLoaded()).toBe(false);

  await wait(3 * SECOND);
  await settle();
  expect(hasLoaded()).toBe(true);
});

it('waits for a timer that was just paused', async () => {
  await launchWithRuleAt('10:01');
  await startPausedTimer();

  await wait(10 * MINUTE);

  expect(hasLoaded()).toBe(false);
});

it('does not wait for a timer left paused for hours', async () => {
  await launchWithRuleAt('13:00');
  await startPausedTimer();

  await leaveAppFor(180 * MINUTE);

  expect(hasLoaded()).toBe(true);
});

it('waits for an open editor', async () => {
  await launchWithRuleAt('10:01');
  await tap(/label of First/);
  await type('Label', 'Boots');

  await wait(2 * MINUTE);
  expect(hasLoaded()).toBe(false);

  await tap('Save');
  await settle();
  expect(hasLoaded()).toBe(true);
});

it('does not slip in between a sheet and the picker that it opens', async () => {
  await launchWithRuleAt('10:01');
  await press(panels()[1]);
  await wait(2 * MINUTE);

  await tap('Saved');
  await settle();

  expect(hasLoaded()).toBe(false);
});
