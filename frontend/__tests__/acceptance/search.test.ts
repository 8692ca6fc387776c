import {screen} from '@testing-library/react-native';

import {type, wait} from '@/test/app';
import {phone} from '@/test/fakes/phone';
import {
  aStockPhoto,
  givenBackend,
  openPhotoSearch,
  pressEnter,
  SEARCH_FIELD,
  searchFor,
} from '@/test/search';
import {SECOND} from '@/test/time';

test('Search only on enter', async () => {
  const requests = givenBackend({
    toothbrush: {results: [aStockPhoto('sample_1')]},
  });
  await openPhotoSearch();

  await type(SEARCH_FIELD, 'toothbrush');
  await wait(5 * SECOND);

  expect(requests).toEqual([]);

  await pressEnter();

  expect(requests).toEqual([
    'https://backend.test/photos/search?q=toothbrush&lang=en',
  ]);
  expect(screen.getByText('sample_1')).toBeOnTheScreen();
});

test('Offline search', async () => {
  givenBackend({});
  await openPhotoSearch();
  phone.isOnline = false;

  await searchFor('toothbrush');

  expect(
    screen.getByText("You're offline — search needs internet"),
  ).toBeOnTheScreen();
});
