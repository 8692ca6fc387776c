import {anEntry} from '@/test/builders';
import {busyHistory, entryDaysAgo} from '@/test/entries';
import {buildReport} from '@/utils/report';

const TODAY = '2027-01-07';

it.each([
  [7, Array(7).fill(1)],
  [30, Array(10).fill(3)],
  [90, [6, ...Array(12).fill(7)]],
])('puts each of %i days in exactly one bar', (period, daysInBars) => {
  const {bars} = buildReport(busyHistory(1), TODAY, period);

  expect(bars.map(bar => bar.completed.whole)).toEqual(daysInBars);
});

it('counts independence only where help was recorded', () => {
  const entries = [
    anEntry({help: 'independent'}),
    anEntry({help: 'gesture'}),
    anEntry(),
  ];

  const {independent} = buildReport(entries, TODAY, 7);

  expect(independent).toEqual({part: 1, whole: 2});
});

it('counts a routine as one, whatever its letter case and accents', () => {
  const entries = [
    anEntry({steps: ['bano', 'CAMA']}),
    anEntry({steps: ['Baño', 'Cama']}),
  ];

  const {routines} = buildReport(entries, TODAY, 7);

  expect(routines).toMatchObject([
    {title: 'Baño › Cama', completed: {whole: 2}},
  ]);
});

it('lists the most logged routine first', () => {
  const entries = ['Bus', 'Lunch', 'Lunch'].map(routineName =>
    anEntry({routineName}),
  );

  const {routines} = buildReport(entries, TODAY, 7);

  expect(routines.map(routine => routine.title)).toEqual(['Lunch', 'Bus']);
});

it('holds the notes of the period, oldest first', () => {
  const entries = [
    anEntry({note: 'Today'}),
    anEntry(),
    entryDaysAgo(6, {note: 'First day'}),
    entryDaysAgo(7, {note: 'Before'}),
  ];

  const {noted} = buildReport(entries, TODAY, 7);

  expect(noted.map(entry => entry.note)).toEqual(['First day', 'Today']);
});
