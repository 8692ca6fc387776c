import {screen} from '@testing-library/react-native';

import {slots} from '@/services/storage/slots';
import {
  answerAlert,
  isOn,
  openFromMenu,
  restart,
  tap,
  toggle,
} from '@/test/app';
import {CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {
  firstLabel,
  givenRules,
  openSchedules,
  pendingWeeklyTimes,
  ruleNames,
} from '@/test/schedules';
import {stored} from '@/test/stored';

const SLOT = slots.schedules(CHILD_ID);

it('lists only the active child’s rules, by time of day', async () => {
  givenRules([{time: '19:00'}, {days: [1, 3], time: '07:30'}]);
  givenRules([{time: '12:00'}], {name: 'Ben'});

  await openSchedules();

  expect(ruleNames()).toEqual([
    'Morning, Mon, Wed · 7:30 AM, for Ana',
    'Morning, Every day · 7:00 PM, for Ana',
  ]);
});

it('follows the phone’s clock style and first day of the week', async () => {
  phone.uses24hourClock = true;
  phone.firstWeekday = 2;
  givenRules([{days: [0, 1], time: '19:00'}]);

  await openSchedules();

  expect(ruleNames()).toEqual(['Morning, Mon, Sun · 19:00, for Ana']);
});

it('offers no new rule to a child without a Quick Board', async () => {
  givenRules([], {quickBoards: []});
  await openSchedules();

  expect(screen.queryByRole('button', {name: 'Add schedule'})).toBeNull();
});

it('leads a child without a Quick Board back to the board', async () => {
  givenRules([], {quickBoards: []});
  await openSchedules();

  await tap('Go to the board');

  expect(firstLabel()).toBe('Shoes');
});

it('keeps a rule switched off after a restart', async () => {
  givenRules([{}]);
  await openSchedules();

  await toggle(/Morning/);
  await restart();
  await openFromMenu('Schedules');

  expect(isOn(/Morning/)).toBe(false);
});

it('cancels the notifications of a rule that is switched off', async () => {
  givenRules([{days: [1]}, {days: [2]}]);
  await openSchedules();

  await toggle(/Mon ·/);

  expect(pendingWeeklyTimes()).toEqual(['3 7:30']);
});

it('loads nothing for a time that passed while the rule was off', async () => {
  givenRules([{time: '09:30', enabled: false}]);
  await openSchedules();

  await toggle(/Morning/);
  await tap('Back');

  expect(firstLabel()).toBe('Shoes');
});

it('stores a change on Retry after its save failed', async () => {
  givenRules([{}]);
  await openSchedules();
  phone.failsToWrite = key => key === SLOT.key;
  await toggle(/Morning/);

  phone.failsToWrite = () => false;
  await tap('Retry');

  expect(stored(SLOT)[0].enabled).toBe(false);
});

it('shows the rules on Retry after their read failed', async () => {
  givenRules([{}]);
  phone.failsToRead = key => key === SLOT.key;
  await openSchedules();
  await answerAlert('OK');

  phone.failsToRead = () => false;
  await tap('Retry');

  expect(ruleNames()).toHaveLength(1);
});
