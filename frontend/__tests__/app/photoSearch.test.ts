import {screen} from '@testing-library/react-native';

import {slots} from '@/services/storage/slots';
import {alert, restart, tap, wait} from '@/test/app';
import {photoOn} from '@/test/board';
import {CHILD_ID} from '@/test/builders';
import {anImage, imageBytes} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';
import {
  aStockPhoto,
  givenBackend,
  openPhotoSearch,
  searchFor,
} from '@/test/search';
import {stored} from '@/test/stored';
import {SECOND} from '@/test/time';

const UNAVAILABLE = 'Search unavailable, try later';
const cup = aStockPhoto('cup_shots');

let requests;

beforeEach(async () => {
  requests = givenBackend({
    cup: {results: [cup]},
    'baño & té': {results: []},
    nothing: {results: []},
    limited: {status: 429},
    broken: {status: 502},
    slow: {results: [aStockPhoto('slow_shots')], delayMs: 3 * SECOND},
    stalled: {delayMs: 60 * SECOND},
  });
  await openPhotoSearch();
});

it('sends nothing for a blank query', async () => {
  await searchFor('   ');

  expect(requests).toEqual([]);
});

it('names the provider', () => {
  expect(screen.getByText(/Pixabay$/)).toBeOnTheScreen();
});

it('searches in Spanish on a Spanish phone', async () => {
  phone.languageCodes = ['es'];
  await restart();
  await tap(/^Primero/);
  await tap('Buscar');

  await searchFor('baño & té');

  expect(new URL(requests[0]).searchParams.get('lang')).toBe('es');
});

it('sends typed text as one tidy value', async () => {
  await searchFor(' baño  & té ');

  expect(new URL(requests[0]).searchParams.get('q')).toBe('baño & té');
});

it('says when no photo was found', async () => {
  await searchFor('nothing');

  expect(screen.getByText('No photos found')).toBeOnTheScreen();
});

it.each(['limited', 'broken'])(
  'keeps the earlier results when the backend is %s',
  async query => {
    await searchFor('cup');

    await searchFor(query);

    expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
    expect(screen.getByText('cup_shots')).toBeOnTheScreen();
  },
);

it('calls a search unavailable after ten seconds', async () => {
  await searchFor('stalled');

  await wait(10 * SECOND);

  expect(screen.getByText(UNAVAILABLE)).toBeOnTheScreen();
});

it('never lets a slow older reply replace a newer one', async () => {
  await searchFor('slow');
  await searchFor('cup');

  await wait(5 * SECOND);

  expect(screen.getByText('cup_shots')).toBeOnTheScreen();
});

describe('tapping a result', () => {
  beforeEach(async () => {
    phone.downloads.set(cup.fullUrl, imageBytes(anImage({shows: 'a cup'})));
    await searchFor('cup');
  });

  it('fills the panel with a resized copy', async () => {
    await tap(/cup_shots/);

    expect(photoOn(0)).toMatchObject({shows: 'a cup', width: 1600});
  });

  it('keeps its id and its credit', async () => {
    await tap(/cup_shots/);

    expect(stored(slots.photos(CHILD_ID))).toMatchObject([
      {source: 'search', remoteId: cup.id, credit: 'cup_shots'},
    ]);
  });

  it('says so when the download fails', async () => {
    phone.downloads.clear();

    await tap(/cup_shots/);

    expect(alert().message).toMatch(/couldn’t be downloaded/);
  });

  it('leaves the panel and the disk alone when the download fails', async () => {
    phone.downloads.clear();

    await tap(/cup_shots/);

    expect(phone.files.size).toBe(0);
    expect(stored(slots.board(CHILD_ID)).panels[0].photoId).toBeNull();
  });
});
