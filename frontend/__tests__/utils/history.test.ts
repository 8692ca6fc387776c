import {anEntry} from '@/test/builders';
import {copiesOf, entryDaysAgo} from '@/test/entries';
import {
  daysUntilOldestLeave,
  dotsOf,
  groupByDay,
  roundShare,
  rowsFrom,
} from '@/utils/history';

it('gives a rare outcome a dot on a busy day', () => {
  const entries = [
    anEntry({outcome: 'needsMoreTime'}),
    ...copiesOf(anEntry(), 19),
  ];

  expect(dotsOf(entries)).toEqual(['completed', 'completed', 'needsMoreTime']);
});

it.each([
  [0, 0],
  [1, 1],
  [200, 50],
  [399, 99],
  [400, 100],
])('gives %i of 400 as %i in a hundred', (part, percent) => {
  expect(roundShare({part, whole: 400}, 100)).toBe(percent);
});

it('lists a chosen day that is empty, and then the earlier days', () => {
  const [older, newer] = [entryDaysAgo(5), entryDaysAgo(3)];

  const rows = rowsFrom('2027-01-06', groupByDay([older, newer, anEntry()]));

  expect(rows).toMatchObject([
    {day: '2027-01-06', isEmpty: true},
    {day: '2027-01-04', isEmpty: false},
    newer,
    {day: '2027-01-02', isEmpty: false},
    older,
  ]);
});

it.each([
  [82, null],
  [83, 7],
  [89, 1],
])('counts down for an entry of %i days ago with %p', (age, daysLeft) => {
  const byDay = groupByDay([anEntry(), entryDaysAgo(age)]);

  expect(daysUntilOldestLeave(byDay, '2027-01-07')).toBe(daysLeft);
});
