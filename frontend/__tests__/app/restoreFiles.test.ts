import {screen} from '@testing-library/react-native';
import {strToU8, unzipSync, zipSync} from 'fflate';

import {
  MAX_PHOTOS_PER_CHILD,
  MAX_QUICK_BOARDS_PER_CHILD,
} from '@/constants/limits';
import {MAX_ENTRY_BYTES} from '@/constants/transfer';
import {alert, launch} from '@/test/app';
import {
  childData,
  chooseBackup,
  fixture,
  givenFullChild,
  keptOnPhone,
  openBackupScreen,
  replaceWith,
} from '@/test/transfer';
import {
  firstPhotoName,
  manifestOf,
  renameEntries,
  rezip,
  withBitFlipped,
  withManifest,
} from '@/test/zip';

const BACKUP = fixture('backup-v1.zip');
const {photos, quickBoards, schedules} = manifestOf(BACKUP);
const DAY = 'history/2027-01-07.json';
const TEXT = strToU8('Some other text');

function withEntry(name, bytes = TEXT) {
  return rezip(BACKUP, files => (files[name] = bytes));
}

function without(name) {
  return rezip(BACKUP, files => delete files[name]);
}

beforeEach(async () => {
  givenFullChild();
  await launch();
});

describe('a backup that was unzipped and zipped again', () => {
  const files = unzipSync(BACKUP);

  it.each([
    [
      'on a Mac, inside a folder',
      () =>
        zipSync({
          'Lucía copia': {...files, '.DS_Store': TEXT},
          __MACOSX: {'Lucía copia': {'._pasito.json': TEXT}},
        }),
    ],
    [
      'in another order, with deflated photos',
      () =>
        zipSync(Object.fromEntries(Object.entries(files).reverse()), {
          level: 9,
        }),
    ],
    [
      'with backslashes',
      () => renameEntries(BACKUP, name => `copy/${name}`.replaceAll('/', '\\')),
    ],
    [
      'with names in capitals',
      () => renameEntries(BACKUP, name => name.toUpperCase()),
    ],
  ])('restores the same %s', async (_how, zipAgain) => {
    await replaceWith(zipAgain());
    const restored = childData();

    await replaceWith(BACKUP);

    expect(restored).toEqual(childData());
  });
});

describe('a bad file changes nothing and names the cause', () => {
  const photo = firstPhotoName(unzipSync(BACKUP));

  it.each([
    ['half a file', () => BACKUP.slice(0, BACKUP.length / 2), 'cut off'],
    ['a file one byte short', () => BACKUP.slice(0, -1), 'cut off'],
    ['an empty file', () => new Uint8Array(), 'cut off'],
    ['a text file', () => TEXT, 'isn’t a Pasito backup'],
    [
      'some other zip',
      () => zipSync({'notes.txt': TEXT}),
      'isn’t a Pasito backup',
    ],
    [
      'a routine',
      () => fixture('routine-v1.zip'),
      'Import it from Quick Boards',
    ],
    [
      'a zip of the zip',
      () => zipSync({'backup.zip': BACKUP}),
      'holds another zip',
    ],
    [
      'two backups in one',
      () => zipSync({ana: unzipSync(BACKUP), ben: unzipSync(BACKUP)}),
      'several backups',
    ],
    [
      'a zip marked as encrypted',
      () => withBitFlipped(BACKUP, 'PK\x01\x02', 8),
      'password',
    ],
    [
      'a newer format',
      () => withManifest(BACKUP, {version: 2, photos: null}),
      'newer Pasito',
    ],
    [
      'a name that climbs',
      () => withEntry('photos/../../x.jpg'),
      'outside its folder',
    ],
    [
      'a name that climbs on Windows',
      () => withEntry('..\\x.jpg'),
      'outside its folder',
    ],
    ['an absolute name', () => withEntry('/x.jpg'), 'outside its folder'],
    [
      'a photo listed outside the folder',
      () =>
        withManifest(BACKUP, {photos: [{...photos[0], localPath: '../x.jpg'}]}),
      'file is damaged',
    ],
    [
      'too many photos',
      () =>
        withManifest(BACKUP, {
          photos: Array(MAX_PHOTOS_PER_CHILD + 1).fill(photos[0]),
        }),
      'more than 5000 photos',
    ],
    [
      'too many Quick Boards',
      () =>
        withManifest(BACKUP, {
          quickBoards: Array(MAX_QUICK_BOARDS_PER_CHILD + 1).fill(
            quickBoards[0],
          ),
        }),
      'more than Pasito can keep',
    ],
    [
      'an entry over the limit',
      () => withEntry(photo, new Uint8Array(MAX_ENTRY_BYTES + 1)),
      'over 20 MB',
    ],
    [
      'a manifest that is not JSON',
      () => withEntry('pasito.json'),
      'file is damaged',
    ],
    ['a missing photo', () => without(photo), 'missing from this file'],
    ['a missing day', () => without(DAY), 'missing from this file'],
    [
      'a photo damaged while unzipped',
      () => withEntry(photo),
      'photo in this file is damaged',
    ],
  ])('as soon as it is picked: %s', async (_what, makeFile, cause) => {
    await openBackupScreen();
    const before = keptOnPhone();

    await chooseBackup(makeFile());

    expect(alert().message).toMatch(cause);
    expect(screen.queryByText('Backup of Lucía')).toBeNull();
    expect(keptOnPhone()).toEqual(before);
  });

  it.each([
    [
      'one wrong bit in a photo',
      () => withBitFlipped(BACKUP, 'IDAT', 6),
      'photo in this file is damaged',
    ],
    [
      'a day without its entries',
      () => withEntry(DAY, strToU8('[]')),
      'file is damaged',
    ],
    [
      'a list that Android could not read back',
      () => withManifest(BACKUP, {schedules: Array(10_000).fill(schedules[0])}),
      'more than Pasito can keep',
    ],
  ])('midway through the restore: %s', async (_what, makeFile, cause) => {
    const before = keptOnPhone();

    await replaceWith(makeFile());

    expect(alert().message).toMatch(cause);
    expect(keptOnPhone()).toEqual(before);
  });
});
