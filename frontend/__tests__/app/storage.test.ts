import {screen} from '@testing-library/react-native';

import {slots} from '@/services/storage/slots';
import {alert, button, launch, openFromMenu, restart, tap} from '@/test/app';
import {label, labels} from '@/test/board';
import {anEntry, CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {switchTo} from '@/test/profiles';
import {givenChild, givenPremium} from '@/test/stored';

const BOARD_KEY = slots.board(CHILD_ID).key;

beforeEach(() => {
  givenChild({name: 'Ana', steps: ['Shoes', 'Park'], entries: [anEntry()]});
  givenPremium();
});

it('reads no history to show the Board', async () => {
  await launch();

  expect(phone.reads.filter(key => key.startsWith('log:'))).toEqual([]);
});

describe.each([
  ['is cut off', '{"panels": ['],
  ['has another shape', '{"panels": 7}'],
])('a stored value that %s', (_title, damage) => {
  beforeEach(async () => {
    phone.storage.set(BOARD_KEY, damage);
    await launch();
  });

  it('is not overwritten by the next change', async () => {
    await label('First', 'Boots');

    expect([...phone.storage.values()]).toContain(damage);
  });

  it('lets the rest open', () => {
    expect(button('Ana, switch child')).toBeOnTheScreen();
  });

  it('is reported', () => {
    expect(alert().title).toBe('Some data couldn’t be read');
  });
});

describe('a damaged profile list', () => {
  beforeEach(async () => {
    givenChild({pin: '1234'});
    phone.storage.set(slots.profiles.key, 'oops');
    await launch();
  });

  it('is rebuilt around the boards', () => {
    expect(labels()).toEqual(['Shoes', 'Park']);
  });

  it('keeps each PIN', async () => {
    await openFromMenu('Profiles');

    await tap('Child 2');

    expect(screen.getByText('PIN for Child 2')).toBeOnTheScreen();
  });
});

describe('a read error at launch', () => {
  beforeEach(async () => {
    phone.storage.set(slots.format.key, '1');
    phone.failsToRead = key => key === BOARD_KEY;
    await launch();
  });

  it('saves nothing', () => {
    expect(phone.writes.filter(key => key !== 'dev-switches')).toEqual([]);
  });

  it('opens the data on Retry', async () => {
    phone.failsToRead = () => false;

    await tap('Retry');

    expect(labels()).toEqual(['Shoes', 'Park']);
  });
});

it('asks for an update rather than open newer data', async () => {
  phone.storage.set(slots.format.key, '2');

  await launch();

  expect(screen.getByText(/saved by a newer Pasito/)).toBeOnTheScreen();
});

describe('a failed save', () => {
  beforeEach(async () => {
    givenChild({name: 'Ben'});
    await launch();
    phone.failsToWrite = key => key === BOARD_KEY;
    await label('First', 'Boots');
  });

  it('is shown', () => {
    expect(screen.getByText(/isn’t saved yet/)).toBeOnTheScreen();
  });

  it('is stored on Retry', async () => {
    phone.failsToWrite = () => false;

    await tap('Retry');
    await restart();

    expect(labels()[0]).toBe('Boots');
  });

  it('is not lost by a visit to another child', async () => {
    await switchTo('Ben');
    await switchTo('Ana');

    expect(labels()[0]).toBe('Boots');
  });
});
