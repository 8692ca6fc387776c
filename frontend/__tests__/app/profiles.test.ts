import {screen} from '@testing-library/react-native';

import {button, launch, openFromMenu, restart, tap, type} from '@/test/app';
import {enterPin, labels, pressLog} from '@/test/board';
import {anEntry, aPhoto, aQuickBoard} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {
  activeChild,
  belongingsOf,
  deleteChild,
  editChild,
  switchTo,
} from '@/test/profiles';
import {givenChild, givenPremium} from '@/test/stored';
import {makeBackup} from '@/test/transfer';

describe('with two children', () => {
  beforeEach(async () => {
    givenChild({name: 'Ana', steps: ['Shoes', 'Park']});
    givenChild({name: 'José', steps: ['Bath', 'Book']});
    givenPremium();
    await launch();
  });

  it('shows each their own board', async () => {
    await switchTo('José');

    expect(labels()).toEqual(['Bath', 'Book']);
  });

  it('remembers who is active after a restart', async () => {
    await switchTo('José');

    await restart();

    expect(activeChild()).toBe('José');
  });

  it('offers no Undo from the child before', async () => {
    await pressLog();

    await switchTo('José');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('starts a new child on an empty board', async () => {
    await openFromMenu('Profiles');
    await tap('Add a child');
    await type('Name', 'Mia');
    await tap('Save');

    await tap('Mia');

    expect(labels()).toEqual(['add a picture', 'add a picture']);
  });

  it.each([
    ['  ', /Type a name first/],
    ['JOSE', /Another child has this name/],
  ])('refuses the name "%s"', async (name, reason) => {
    await openFromMenu('Profiles');
    await tap('Add a child');
    await type('Name', name);

    await tap('Save');

    expect(screen.getByText(reason)).toBeOnTheScreen();
  });

  it('shows a new name in the list', async () => {
    await editChild('José');
    await tap('Rename');
    await type('Name', 'Pepe');
    await tap('Save');

    await tap('Back');

    expect(button('Pepe')).toBeOnTheScreen();
  });

  it('keeps a chosen color', async () => {
    await editChild('Ana');
    await tap('Mint', 'radio');

    await restart();
    await editChild('Ana');

    expect(screen.getByRole('radio', {name: 'Mint'})).toBeChecked();
  });

  it('deletes nobody when another name is typed', async () => {
    await deleteChild('José', 'Ana');

    expect(
      screen.getByText('That isn’t the name of this profile.'),
    ).toBeOnTheScreen();
  });

  it('takes the name as people type it', async () => {
    await deleteChild('José', ' jose ');

    expect(screen.getAllByRole('button', {name: /^Edit /})).toHaveLength(1);
  });
});

describe('deleting the active child when the next has a PIN', () => {
  let bensBelongings;

  beforeEach(async () => {
    const things = () => ({
      photos: [aPhoto()],
      quickBoards: [aQuickBoard()],
      entries: [anEntry()],
    });
    givenChild({name: 'Ana', pin: '1111', ...things()});
    givenChild({name: 'Ben', pin: '2222', ...things()});
    givenChild({name: 'Cai'});
    givenPremium();
    await launch();
    bensBelongings = belongingsOf('child-2');
    await deleteChild('Ana');
  });

  it('asks for that PIN', () => {
    expect(screen.getByText('PIN for Ben')).toBeOnTheScreen();
  });

  it('still asks after a restart', async () => {
    await restart();

    expect(screen.getByText('PIN for Ben')).toBeOnTheScreen();
  });

  it('opens the board for the right PIN', async () => {
    await enterPin('2222');

    expect(activeChild()).toBe('Ben');
  });

  it('lets the adult choose another child', async () => {
    await tap('Choose another child');
    await tap('Cai');

    expect(activeChild()).toBe('Cai');
  });

  it('leaves none of their keys, files or secrets', () => {
    expect(belongingsOf('child-1')).toEqual([]);
  });

  it('touches nobody else’s', () => {
    expect(belongingsOf('child-2')).toEqual(bensBelongings);
  });
});

it('erases the last backup of a deleted child', async () => {
  givenChild({name: 'Mía ❤️'});
  givenPremium();
  await launch();
  await makeBackup();
  await restart();

  await deleteChild('Mía ❤️', 'mia');

  expect(phone.files.size).toBe(0);
});

it('replaces the only child with a fresh one', async () => {
  givenChild({name: 'Ana'});
  givenPremium();
  await launch();

  await deleteChild('Ana');
  await restart();

  expect([activeChild(), ...labels()]).toEqual([
    'Child 1',
    'add a picture',
    'add a picture',
  ]);
});
