import {addMinutes} from 'date-fns/addMinutes';
import fc from 'fast-check';

import {aSchedule} from '@/test/builders';
import {NOW} from '@/test/time';
import {latestDueSchedule, markDueAsHandled} from '@/utils/dueSchedules';
import {timeOf} from '@/utils/weekTimes';

const stamp = moment => new Date(moment).toISOString();

function isDue(rule, moment) {
  return latestDueSchedule([aSchedule(rule)], new Date(moment)) !== undefined;
}

it.each([
  ['2027-01-07T23:29', false],
  ['2027-01-07T23:30', true],
  ['2027-01-08T00:45', true],
  ['2027-01-08T01:30', true],
  ['2027-01-08T01:31', false],
  ['2027-01-08T23:30', false],
])('finds a Thursday 23:30 rule due at %s: %s', (moment, expected) => {
  expect(isDue({days: [4], time: '23:30'}, moment)).toBe(expected);
});

it.each([
  ['01:30', '2027-03-14T04:30-04:00', true],
  ['01:30', '2027-03-14T04:31-04:00', false],
  ['02:30', '2027-03-14T03:29-04:00', false],
  ['02:30', '2027-03-14T03:30-04:00', true],
  ['07:30', '2027-03-14T07:29-04:00', false],
  ['07:30', '2027-03-14T07:30-04:00', true],
  ['00:30', '2027-11-07T01:30-05:00', true],
  ['00:30', '2027-11-07T01:31-05:00', false],
  ['07:30', '2027-11-07T07:29-05:00', false],
  ['07:30', '2027-11-07T07:30-05:00', true],
])(
  'on a clock-change day finds a %s rule due at %s: %s',
  (time, moment, expected) => {
    expect(isDue({days: [0], time}, moment)).toBe(expected);
  },
);

it('loads a time that the clock change repeats only once', () => {
  const rule = {time: '01:30', handledAt: stamp('2027-11-07T01:30-04:00')};

  expect(isDue(rule, '2027-11-07T01:30-05:00')).toBe(false);
});

it('skips a rule that is switched off', () => {
  expect(isDue({time: '09:30', enabled: false}, NOW)).toBe(false);
});

it('skips an occurrence from before the minute the rule was saved', () => {
  expect(isDue({time: '09:30', savedAt: stamp('2027-01-07T09:31')}, NOW)).toBe(
    false,
  );
});

it('counts an occurrence in the minute the rule was saved', () => {
  expect(
    isDue({time: '09:30', savedAt: stamp('2027-01-07T09:30:59')}, NOW),
  ).toBe(true);
});

it('is not blocked by a mark that a wrong clock left in the future', () => {
  expect(
    isDue({time: '09:30', handledAt: stamp('2030-01-07T09:30')}, NOW),
  ).toBe(true);
});

it('picks the latest of several due rules', () => {
  const rules = ['08:30', '09:45', '09:00', '10:01'].map(time =>
    aSchedule({time}),
  );

  expect(latestDueSchedule(rules, NOW).time).toBe('09:45');
});

it('picks the newer of two rules at the same time', () => {
  const older = aSchedule({time: '09:30', savedAt: stamp('2027-01-01')});
  const newer = aSchedule({time: '09:30', savedAt: stamp('2027-01-02')});

  expect(latestDueSchedule([older, newer], NOW)).toBe(newer);
  expect(latestDueSchedule([newer, older], NOW)).toBe(newer);
});

it('leaves no earlier rule to load over the latest', () => {
  const rules = [aSchedule({time: '09:00'}), aSchedule({time: '09:30'})];

  const handled = markDueAsHandled(rules, NOW);

  expect(latestDueSchedule(handled, NOW)).toBeUndefined();
});

it('loads any rule once on each of its days, however often it looks', () => {
  const WEEK_AND_WINDOW_MINUTES = 7 * 24 * 60 + 4 * 60;
  const anyCase = fc.record({
    sunday: fc.constantFrom('2027-01-10', '2027-03-14', '2027-11-07'),
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    time: fc.nat(24 * 60).map(minutes => timeOf(addMinutes(NOW, minutes))),
    gapMinutes: fc.integer({min: 20, max: 120}),
  });

  fc.assert(
    fc.property(anyCase, ({sunday, days, time, gapMinutes}) => {
      const start = new Date(`${sunday}T00:00`);
      let rules = [aSchedule({days, time, savedAt: stamp(start)})];
      const loaded = [];

      for (let past = 0; past <= WEEK_AND_WINDOW_MINUTES; past += gapMinutes) {
        const now = addMinutes(start, past);
        if (!latestDueSchedule(rules, now)) continue;
        rules = markDueAsHandled(rules, now);
        loaded.push(new Date(rules[0].handledAt).getDate() - start.getDate());
      }

      expect(loaded.filter(day => day < 7)).toEqual(days);
    }),
    {seed: 2027, numRuns: 300},
  );
});
