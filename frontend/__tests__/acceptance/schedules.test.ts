import {leaveAppFor, tap} from '@/test/app';
import {panelNames} from '@/test/board';
import {
  firstLabel,
  givenRules,
  openSchedules,
  pickTime,
} from '@/test/schedules';
import {MINUTE} from '@/test/time';

test('Scheduled board', async () => {
  givenRules([]);
  await openSchedules();
  await tap('Add schedule');
  await pickTime(10, 1);
  await tap('Bedtime', 'radio');
  await tap('Save');
  await tap('Back');

  expect(firstLabel()).toBe('Shoes');

  await leaveAppFor(MINUTE);

  expect(panelNames()).toEqual([
    'First, Bath, step 1 of 2',
    'Then, Bed, step 2 of 2',
  ]);
});
