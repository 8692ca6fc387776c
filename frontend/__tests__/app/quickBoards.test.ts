import {screen, within} from '@testing-library/react-native';

import {MAX_QUICK_BOARDS_PER_CHILD} from '@/constants/limits';
import {slots} from '@/services/storage/slots';
import {
  alert,
  answerAlert,
  button,
  launch,
  openFromMenu,
  restart,
  tap,
  type,
} from '@/test/app';
import {panelNames} from '@/test/board';
import {aPhoto, aQuickBoard, CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, stored} from '@/test/stored';
import {launchQuickBoards, quickBoardOption} from '@/test/transfer';

const BATH = aQuickBoard({name: 'Hora del baño', steps: ['Bath', 'Story']});
const LUNCH = aQuickBoard({name: 'Lunch'});

function givenQuickBoards(...quickBoards) {
  givenChild({quickBoards, photos: [aPhoto({id: 'cup'})]});
  givenPremium();
}

function storedNames() {
  return stored(slots.quickBoards(CHILD_ID)).map(({name}) => name);
}

async function submitName(name) {
  await type('Name', name);
  await tap('Save');
}

async function launchAndSaveAs(name) {
  await launch();
  await tap('Save as Quick Board');
  await submitName(name);
}

describe('saving', () => {
  it('keeps the board under its name after a restart', async () => {
    givenQuickBoards(BATH);
    await launchAndSaveAs('Outing');
    await openFromMenu('Quick Boards');
    await tap('Load Hora del baño');

    await restart();
    await openFromMenu('Quick Boards');
    await tap('Load Outing');

    expect(panelNames()).toEqual([
      'First, Shoes, step 1 of 2',
      'Then, Park, step 2 of 2',
    ]);
  });

  it('asks before replacing a name that differs in case, accents or spaces', async () => {
    givenQuickBoards(BATH);

    await launchAndSaveAs(' hora  del BANO ');

    expect(alert().title).toBe('Replace “Hora del baño”?');
  });

  it('keeps the namesake when the adult declines', async () => {
    givenQuickBoards(BATH);
    await launchAndSaveAs(BATH.name);

    await answerAlert('Cancel');

    expect(stored(slots.quickBoards(CHILD_ID))).toEqual([BATH]);
  });

  it('replaces the namesake under the id that its schedules know', async () => {
    givenQuickBoards(BATH);
    await launchAndSaveAs(BATH.name);

    await answerAlert('Replace');

    expect(stored(slots.quickBoards(CHILD_ID))).toMatchObject([
      {id: BATH.id, snapshot: {panels: [{label: 'Shoes'}, {label: 'Park'}]}},
    ]);
  });

  it('asks for a name when only spaces are typed', async () => {
    givenQuickBoards();

    await launchAndSaveAs('  ');

    expect(screen.getByText('Type a name first.')).toBeOnTheScreen();
  });

  it('refuses one more than a child can have', async () => {
    givenQuickBoards(
      ...Array.from({length: MAX_QUICK_BOARDS_PER_CHILD}, () => aQuickBoard()),
    );

    await launchAndSaveAs('One more');

    expect(alert().message).toMatch('up to 200 Quick Boards');
  });
});

describe('the list', () => {
  it('says how to save the first one', async () => {
    givenQuickBoards();

    await launchQuickBoards();

    expect(screen.getByText(/tap the bookmark/)).toBeOnTheScreen();
  });

  it('shows a routine’s photos as thumbnails', async () => {
    givenQuickBoards(
      aQuickBoard({name: 'Drink', steps: [{photoId: 'cup'}, 'Play']}),
    );

    await launchQuickBoards();

    const photo = within(button('Load Drink')).getByTestId('photo', {
      hidden: true,
    });
    expect(photo.props.source[0].uri).toMatch('cup.jpg');
  });

  it('leaves out another child’s routines', async () => {
    givenQuickBoards(BATH);
    givenChild({name: 'Ben', quickBoards: [LUNCH]});

    await launchQuickBoards();

    expect(screen.getAllByRole('button', {name: /^Load /})).toHaveLength(1);
  });

  it('loads a routine on a tap and returns to the Board', async () => {
    givenQuickBoards(BATH);
    await launchQuickBoards();

    await tap('Load Hora del baño');

    expect(panelNames()).toEqual([
      'First, Bath, step 1 of 2',
      'Then, Story, step 2 of 2',
    ]);
  });

  it('deletes a routine once the adult confirms', async () => {
    givenQuickBoards(BATH, LUNCH);
    await launchQuickBoards();

    await quickBoardOption('Lunch', 'Delete');
    await answerAlert('Delete');

    expect(storedNames()).toEqual([BATH.name]);
  });
});

describe('renaming', () => {
  beforeEach(async () => {
    givenQuickBoards(BATH, LUNCH);
    await launchQuickBoards();
    await quickBoardOption('Lunch', 'Rename');
  });

  it('shows the new name in the list', async () => {
    await submitName('School lunch');

    expect(button('Load School lunch')).toBeOnTheScreen();
  });

  it('allows a change of case alone', async () => {
    await submitName('LUNCH');

    expect(storedNames()).toEqual([BATH.name, 'LUNCH']);
  });

  it('refuses the name of another routine', async () => {
    await submitName('HORA DEL BANO ');

    expect(
      screen.getByText('Another Quick Board has this name.'),
    ).toBeOnTheScreen();
    expect(storedNames()).toEqual([BATH.name, 'Lunch']);
  });

  it('keeps the typed name when it cannot be stored', async () => {
    phone.failsToWrite = () => true;

    await submitName('School lunch');
    await answerAlert('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('School lunch');
  });
});
