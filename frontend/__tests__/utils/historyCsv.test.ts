import {parse} from 'csv-parse/sync';
import fc from 'fast-check';

import {anEntry} from '@/test/builders';
import {historyCsv} from '@/utils/documents/historyCsv';

function rowOf(name, steps) {
  const [, row] = parse(historyCsv([anEntry({steps})], name), {bom: true});
  return row;
}

it('writes a byte order mark, the header, and rows in local time, oldest first', () => {
  const entries = [
    anEntry({at: new Date(2027, 0, 7, 23, 5), outcome: 'needsMoreTime'}),
    anEntry({at: new Date(2027, 0, 7, 7, 0), steps: ['Baño', 'Libro', 'Cama']}),
  ];

  const csv = historyCsv(entries, 'Lucía');

  expect(csv.split('\r\n')).toEqual([
    '\uFEFFdate,time,profile,outcome,steps,labels',
    '2027-01-07,07:00,Lucía,completed,3,"Baño > Libro > Cama"',
    '2027-01-07,23:05,Lucía,needsMoreTime,2,"Shoes > Park"',
  ]);
});

it('reads back as six columns, whatever the name and labels hold', () => {
  const unit = fc.constantFrom(
    '"',
    ',',
    ';',
    '\n',
    '\r',
    ' ',
    'ñ',
    '🛁',
    '=',
    'a',
  );
  const text = fc.string({unit}).map(rest => `"${rest}`);

  fc.assert(
    fc.property(text, text, text, (name, first, then) => {
      expect(rowOf(name, [first, then])).toEqual([
        '2027-01-07',
        '10:00',
        name,
        'completed',
        '2',
        `${first} > ${then}`,
      ]);
    }),
    {seed: 1},
  );
});

it.each(['=1+1', '+1', '-1', '@A1', '＝1+1', ' =1+1', '\tA1', '=1+1\n'])(
  'keeps %j as text in the name and the labels',
  formula => {
    const [, , name, , , labels] = rowOf(formula, [formula, 'Park']);

    expect([name, labels]).toEqual([`'${formula}`, `'${formula} > Park`]);
  },
);
