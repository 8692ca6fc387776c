import {unzipSync} from 'fflate';

import {slots} from '@/services/storage/slots';
import {launch} from '@/test/app';
import {givenChild, givenPremium, stored} from '@/test/stored';
import {
  activeId,
  childData,
  fixture,
  importRoutine,
  launchQuickBoards,
  replaceWith,
} from '@/test/transfer';

// People hold files like these. Every later version opens them as they are.

function stepsIn(file) {
  const entries = unzipSync(file);
  const bytesOf = name => Buffer.from(entries[name]).toString('base64');
  return [
    {label: 'Tina', photoId: bytesOf('photos/tub.jpg'), zoom: 2, offsetX: 0.25},
    {label: 'Juguetes', symbolId: 'toys', timerMinutes: 5},
    {label: 'Cuento 📖', photoId: bytesOf('photos/book.png')},
  ];
}

it('restores a version 1 backup whole', async () => {
  const file = fixture('backup-v1.zip');
  const snapshot = {layout: 'vertical', panels: stepsIn(file)};
  givenChild();
  await launch();

  await replaceWith(file);

  expect(stored(slots.profiles)).toMatchObject([{name: 'Lucía'}]);
  expect(stored(slots.recents(activeId()))).toMatchObject([{label: 'Tina'}]);
  expect(childData()).toMatchObject({
    board: {...snapshot, layout: 'sideBySide', routine: 'Baño'},
    quickBoards: [{name: 'Baño', snapshot}],
    schedules: [
      {quickBoardId: 'Baño', days: [0], time: '19:15', enabled: true},
    ],
    photos: [
      {favorite: true},
      {source: 'search', remoteId: '42', credit: 'sample'},
    ],
    comfort: {celebration: 'none', speakLabels: true},
    entries: [
      {
        filedOn: '2027-01-05',
        outcome: 'completed',
        note: 'Sin ayuda',
        snapshot,
      },
      {filedOn: '2027-01-07', outcome: 'needsMoreTime', help: 'verbal'},
    ],
  });
});

it('imports a version 1 routine whole', async () => {
  const file = fixture('routine-v1.zip');
  givenChild();
  givenPremium();
  await launchQuickBoards();

  await importRoutine(file);

  expect(childData().quickBoards).toMatchObject([
    {name: 'Baño', snapshot: {panels: stepsIn(file)}},
  ]);
});
