import {addDays} from 'date-fns/addDays';
import {addMinutes} from 'date-fns/addMinutes';
import fc from 'fast-check';

import {aSchedule} from '@/test/builders';
import {MINUTE, NOW} from '@/test/time';
import {soonestReminders, timerReminder} from '@/utils/reminders';
import {createTimer} from '@/utils/timer';
import {timeOf, timeOn} from '@/utils/weekTimes';

const anyMoment = fc
  .nat(7 * 48)
  .map(halfHours => addMinutes(NOW, halfHours * 30));

const anyRule = fc
  .record({
    days: fc.subarray([0, 1, 2, 3, 4, 5, 6], {minLength: 1}),
    time: anyMoment.map(timeOf),
    enabled: fc.boolean(),
  })
  .map(aSchedule);

/** Walks the calendar, where the code under test counts minutes. */
function comingWeek(rules, now) {
  const dates = Array.from({length: 8}, (_, ahead) => addDays(now, ahead));
  const instants = dates.flatMap(date =>
    rules
      .filter(({enabled, days}) => enabled && days.includes(date.getDay()))
      .map(({time}) => timeOn(date, time).getTime()),
  );
  return [...new Set(instants)]
    .sort((one, other) => one - other)
    .map(instant => new Date(instant))
    .filter(at => at > now && at <= addDays(now, 7))
    .map(at => ({
      day: at.getDay(),
      hour: at.getHours(),
      minute: at.getMinutes(),
    }));
}

it('keeps the soonest 60 distinct times of any rules', () => {
  fc.assert(
    fc.property(
      fc.array(anyRule, {maxLength: 80, size: 'max'}),
      anyMoment,
      (rules, now) => {
        const times = soonestReminders(rules, now).map(({when}) => when);

        expect(times).toEqual(comingWeek(rules, now).slice(0, 60));
      },
    ),
    {seed: 2027},
  );
});

it('has no reminder for a timer that has run out', () => {
  const timer = createTimer('panel', 1, NOW.getTime() - MINUTE);

  expect(timerReminder(timer, NOW)).toBeNull();
});
