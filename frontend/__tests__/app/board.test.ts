import {screen} from '@testing-library/react-native';

import {
  answerAlert,
  button,
  launch,
  press,
  pressBack,
  restart,
  tap,
  type,
} from '@/test/app';
import {label, labels, panelAction, panelNames, panels} from '@/test/board';
import {givenChild} from '@/test/stored';

beforeEach(async () => {
  givenChild({steps: ['Shoes', 'Coat', 'Park']});
  await launch();
});

describe('steps', () => {
  it('adds a step just before Then', async () => {
    await tap('Add step');

    expect(panelNames()).toEqual([
      'First, Shoes, step 1 of 4',
      'Coat, step 2 of 4',
      'add a picture, step 3 of 4',
      'Then, Park, step 4 of 4',
    ]);
  });

  it('renumbers the steps after a removed one', async () => {
    await panelAction(1, 'Remove this step');

    expect(panelNames()).toEqual([
      'First, Shoes, step 1 of 2',
      'Then, Park, step 2 of 2',
    ]);
  });

  it('removes an empty step from its picture sheet', async () => {
    await tap('Add step');

    await panelAction(2, 'Remove this step');

    expect(labels()).toEqual(['Shoes', 'Coat', 'Park']);
  });

  it('offers no way to remove First', async () => {
    await press(panels()[0]);

    expect(screen.queryByText('Remove this step')).toBeNull();
  });

  it('moves a step that has only a label', async () => {
    await tap('Add step');
    await label('Step 3', 'Wait');

    await panelAction(2, 'Move, check off or time it');
    await tap('Move earlier');

    expect(labels()).toEqual(['Shoes', 'Wait', 'Coat', 'Park']);
  });

  it('moves a step without a drag', async () => {
    await panelAction(1, 'Move earlier');

    expect(labels()).toEqual(['Coat', 'Shoes', 'Park']);
  });
});

describe('labels', () => {
  it('drops stray spaces', async () => {
    await label('First', '  Red   boots ');

    expect(labels()[0]).toBe('Red boots');
  });

  it('allows one without a picture', async () => {
    await tap('Add step');

    await label('Step 3', 'Wait');

    expect(labels()[2]).toBe('Wait');
  });

  it('refuses more than 40 characters', async () => {
    await label('First', 'a'.repeat(41));

    expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  });

  it('keeps the old one on Cancel', async () => {
    await tap('Edit label of First');
    await type('Label', 'Boots');

    await tap('Cancel');

    expect(labels()[0]).toBe('Shoes');
  });
});

describe('Reset', () => {
  beforeEach(() => tap('Reset'));

  it('leaves two empty panels once confirmed', async () => {
    await answerAlert('Reset');

    expect(labels()).toEqual(['add a picture', 'add a picture']);
  });

  it('changes nothing on Cancel', async () => {
    await answerAlert('Cancel');

    expect(labels()).toEqual(['Shoes', 'Coat', 'Park']);
  });

  it('can be undone', async () => {
    await answerAlert('Reset');

    await tap('Undo');

    expect(labels()).toEqual(['Shoes', 'Coat', 'Park']);
  });
});

it('keeps the layout after a restart', async () => {
  await tap('Show side by side');

  await restart();

  expect(button('Show in a column')).toBeOnTheScreen();
});

describe('Back', () => {
  it('closes an open sheet', async () => {
    await tap('Menu');

    await pressBack();

    expect(panels()).toHaveLength(3);
  });

  it('asks before it drops a typed label', async () => {
    await tap('Edit label of First');
    await type('Label', 'Boots');

    await pressBack();
    await answerAlert('Cancel');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Boots');
  });
});
