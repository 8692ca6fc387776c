import {screen} from '@testing-library/react-native';

import {button, launch, openFromMenu, restart, tap} from '@/test/app';
import {
  addPhotos,
  dragPanel,
  dragPhoto,
  label,
  panelNames,
  photoOn,
  pinchPhoto,
  shownCrop,
} from '@/test/board';
import {anImage} from '@/test/fakes/images';
import {givenEmptyBoard} from '@/test/stored';

test('Empty start', async () => {
  await launch();

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();

  for (let page = 1; page < 6; page++) await tap('Next');
  await tap('Get started');

  expect(panelNames()).toEqual([
    'First, add a picture, step 1 of 2',
    'Then, add a picture, step 2 of 2',
  ]);

  await openFromMenu('History');
  await tap('Subscribe');

  expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
});

test('Middle-step limit', async () => {
  givenEmptyBoard();
  await launch();

  for (let added = 0; added < 5; added++) await tap('Add step');

  expect(panelNames()).toHaveLength(7);
  expect(button('Add step')).toBeDisabled();
});

test('Swap panels', async () => {
  givenEmptyBoard();
  await launch();
  await addPhotos(0, anImage({shows: 'A'}), anImage({shows: 'B'}));
  await label('First', 'Shoes');
  await label('Then', 'Park');

  await dragPanel(0, 1);
  await restart();

  expect(panelNames()).toEqual([
    'First, Park, step 1 of 2',
    'Then, Shoes, step 2 of 2',
  ]);
  expect([photoOn(0).shows, photoOn(1).shows]).toEqual(['B', 'A']);
});

test('Crop persists', async () => {
  givenEmptyBoard();
  await launch();
  await addPhotos(0, anImage());

  await pinchPhoto(0, 2);
  await dragPhoto(0, 40, -25);
  await restart();

  expect(await shownCrop(0)).toEqual({scale: 2, x: 40, y: -25});
});
