import {dayOf} from '@/utils/days';
import {weeksOfMonth} from '@/utils/monthGrid';

it.each([
  [0, '2026-12-27', '2027-02-06'],
  [1, '2026-12-28', '2027-01-31'],
  [6, '2026-12-26', '2027-02-05'],
])(
  'covers January with weeks that start on weekday %i',
  (firstWeekday, first, last) => {
    const days = weeksOfMonth(new Date(2027, 0, 7), firstWeekday)
      .flat()
      .map(dayOf);

    expect([days[0], days.at(-1)]).toEqual([first, last]);
  },
);

it('has each date once in the week that the clocks go back', () => {
  const [week] = weeksOfMonth(new Date(2026, 10, 1), 0);

  expect(week.map(date => date.getDate())).toEqual([1, 2, 3, 4, 5, 6, 7]);
});
