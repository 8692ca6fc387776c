import {parse} from 'csv-parse/sync';

import {slots} from '@/services/storage/slots';
import {answerAlert, button, openFromMenu, tap} from '@/test/app';
import {panelNames, pressLog} from '@/test/board';
import {anEntry, aPhoto, CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {entryNames, launchWithPremium, openHistoryOf} from '@/test/history';
import {stored} from '@/test/stored';

test('Log outcomes', async () => {
  await launchWithPremium({steps: ['Shoes', 'Coat', 'Park']});

  await pressLog();
  await pressLog(1000);
  await openFromMenu('History');

  expect(entryNames()).toEqual([
    'Shoes › Coat › Park, Completed, 10:00 AM',
    'Shoes › Coat › Park, Needed more time, 10:00 AM',
  ]);
  expect(
    button('Thursday, January 7, completed: 1, needed more time: 1'),
  ).toBeSelected();
});

test('Reload from history', async () => {
  const photo = aPhoto();
  const bath = {photoId: photo.id, label: 'Bath', zoom: 2, offsetX: 0.25};
  const entry = anEntry({steps: [bath, 'Book', 'Bed']});
  await launchWithPremium({photos: [photo], entries: [entry]});

  await tap('Reset');
  await answerAlert('Reset');
  await openFromMenu('History');
  await tap('Bath › Book › Bed, Completed, 10:00 AM');

  expect(panelNames()).toEqual([
    'First, Bath, step 1 of 3',
    'Book, step 2 of 3',
    'Then, Bed, step 3 of 3',
  ]);
  expect(stored(slots.board(CHILD_ID))).toMatchObject(entry.snapshot);
});

test('CSV export', async () => {
  await openHistoryOf([
    anEntry(),
    anEntry({steps: ['Say "hi"', 'Park']}),
    anEntry({outcome: 'needsMoreTime'}),
  ]);

  await tap('Export CSV');

  const [{name, mimeType, text}] = phone.shared;
  expect(name).toBe('routine-history-Ana-2027-01-07.csv');
  expect(mimeType).toBe('text/csv');
  expect(text).toContain('"Say ""hi"" > Park"');
  expect(parse(text, {bom: true})).toEqual([
    ['date', 'time', 'profile', 'outcome', 'steps', 'labels'],
    ['2027-01-07', '10:00', 'Ana', 'completed', '2', 'Shoes > Park'],
    ['2027-01-07', '10:00', 'Ana', 'completed', '2', 'Say "hi" > Park'],
    ['2027-01-07', '10:00', 'Ana', 'needsMoreTime', '2', 'Shoes > Park'],
  ]);
});
