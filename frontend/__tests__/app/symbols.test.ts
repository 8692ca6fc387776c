import {screen, within} from '@testing-library/react-native';

import {
  answerAlert,
  launch,
  openFromMenu,
  press,
  restart,
  tap,
  type,
} from '@/test/app';
import {
  addPhotos,
  label,
  labels,
  panelAction,
  panels,
  photoOn,
  pressLog,
} from '@/test/board';
import {anImage} from '@/test/fakes/images';
import {phone} from '@/test/fakes/phone';
import {givenEmptyBoard, storedEntries} from '@/test/stored';

async function chooseRecent(position, name) {
  await press(panels()[position]);
  await press(
    within(screen.getByLabelText('Recent')).getByRole('button', {name}),
  );
}

beforeEach(async () => {
  givenEmptyBoard();
  await launch();
});

describe('a symbol', () => {
  it('makes a labelled board in four taps, offline', async () => {
    phone.isOnline = false;

    await panelAction(0, 'Shopping');
    await panelAction(1, 'Park');

    expect(labels()).toEqual(['Shopping', 'Park']);
    expect(phone.taps).toBe(4);
  });

  it('is found by browsing its category', async () => {
    await press(panels()[0]);

    await tap('Bathroom', 'radio');
    await tap('Potty');

    expect(labels()[0]).toBe('Potty');
  });

  it('keeps a label that the adult typed', async () => {
    await label('First', 'Red boots');

    await panelAction(0, 'Shoes');

    expect(labels()[0]).toBe('Red boots');
  });

  it('replaces the label of the symbol before it', async () => {
    await panelAction(0, 'Shoes');

    await panelAction(0, 'Change picture');
    await tap('Park');

    expect(labels()[0]).toBe('Park');
  });

  it('is labelled in Spanish on a Spanish phone', async () => {
    phone.languageCodes = ['es'];
    await restart();

    await panelAction(0, 'Lavarse los dientes');

    expect(panels()[0]).toHaveAccessibleName(
      'Primero, Lavarse los dientes, paso 1 de 2',
    );
  });

  it('is found by a word of the other language', async () => {
    await panelAction(0, 'Find a symbol');

    await type('Find a symbol', ' CARRO');
    await tap('Car');

    expect(labels()[0]).toBe('Car');
  });

  it('that is not in the library gets a hint instead', async () => {
    await panelAction(0, 'Find a symbol');

    await type('Find a symbol', 'zzz');

    expect(screen.getByText('No symbol for that')).toBeOnTheScreen();
  });
});

describe('a ready-made routine', () => {
  beforeEach(() => panelAction(0, 'Morning routine'));

  it('fills and labels the board in two taps', () => {
    expect(labels()).toEqual([
      'Wake up',
      'Toilet',
      'Wash hands',
      'Get dressed',
      'Breakfast',
      'Brush teeth',
    ]);
    expect(phone.taps).toBe(2);
  });

  it('is not offered once the board has pictures', async () => {
    await panelAction(0, 'Change picture');

    expect(screen.queryByText('Ready-made routines')).toBeNull();
  });

  it('gives its name to what is logged', async () => {
    await pressLog();

    expect(storedEntries()[0].routineName).toBe('Morning');
  });
});

it('rebuilds a labelled board from Recent in four taps', async () => {
  await addPhotos(0, anImage({shows: 'a house'}));
  await label('First', 'Grandma');
  await panelAction(1, 'Park');
  await tap('Reset');
  await answerAlert('Reset');
  await restart();
  phone.taps = 0;

  await chooseRecent(0, 'Park');
  await chooseRecent(1, 'Grandma');

  expect([...labels(), photoOn(1).shows]).toEqual([
    'Park',
    'Grandma',
    'a house',
  ]);
  expect(phone.taps).toBe(4);
});

it('credits OpenMoji and its license', async () => {
  await openFromMenu('Settings');

  await tap('Privacy and credits');

  expect(screen.getByText(/OpenMoji.*CC BY-SA 4\.0/)).toBeOnTheScreen();
});
