import {screen} from '@testing-library/react-native';

import {CELEBRATION_MS} from '@/constants/limits';
import {
  answerAlert,
  button,
  launch,
  leaveAppFor,
  quit,
  restart,
  tap,
  wait,
} from '@/test/app';
import {
  label,
  panelAction,
  panelNames,
  panels,
  pressLog,
  startTimer,
} from '@/test/board';
import {phone} from '@/test/fakes/phone';
import {switchTo} from '@/test/profiles';
import {givenChild, givenPremium, storedEntries} from '@/test/stored';
import {MINUTE, SECOND} from '@/test/time';

async function runTimer() {
  await startTimer(1);
  await leaveAppFor(MINUTE);
  await wait(CELEBRATION_MS);
}

async function reset() {
  await tap('Reset');
  await answerAlert('Reset');
}

beforeEach(async () => {
  givenChild({
    steps: ['Shoes', 'Coat', 'Park'],
    comfort: {celebration: 'gentle'},
  });
  givenChild({name: 'Ben'});
  givenPremium();
  await launch();
});

describe('a running timer', () => {
  beforeEach(() => startTimer(5));

  it('shows 2:00 after three minutes in the background', async () => {
    await leaveAppFor(3 * MINUTE);

    expect(screen.getByRole('timer')).toHaveTextContent('2:00');
  });

  it('is right after a restart', async () => {
    quit();
    jest.advanceTimersByTime(MINUTE);

    await launch();

    expect(screen.getByRole('timer')).toHaveTextContent('4:00');
  });

  it('celebrates once when it ended while away', async () => {
    await leaveAppFor(10 * MINUTE);
    await leaveAppFor(MINUTE);
    await restart();

    expect(phone.chimes).toBe(1);
  });

  it('keeps the screen awake', () => {
    expect(phone.awakeHolds).toBe(1);
  });

  it('loses no time while paused', async () => {
    await tap('Timer');
    await tap('Pause');
    await leaveAppFor(10 * MINUTE);

    await tap('Timer');
    await tap('Resume');
    await leaveAppFor(MINUTE);

    expect(screen.getByRole('timer')).toHaveTextContent('4:00');
  });

  it.each([
    ['Reset', reset],
    ['switching child', () => switchTo('Ben')],
    ['Log', () => pressLog()],
    ['checking its step', () => panelAction(0, 'Check off')],
    ['Stop', () => tap('Timer').then(() => tap('Stop timer'))],
  ])('never chimes after %s', async (_title, interrupt) => {
    await interrupt();

    await leaveAppFor(10 * MINUTE);

    expect(phone.chimes).toBe(0);
  });

  it.each([
    ['a new label', () => label('First', 'Boots')],
    ['a move', () => panelAction(0, 'Move later')],
    ['checking another step', () => panelAction(1, 'Check off')],
  ])('runs on after %s', async (_title, edit) => {
    await edit();

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });
});

it('stops with the step that is removed', async () => {
  await panelAction(1, 'Timer');
  await tap('1 min');

  await panelAction(1, 'Remove this step');
  await leaveAppFor(MINUTE);

  expect(phone.chimes).toBe(0);
});

it('chimes three times for three timers in a row', async () => {
  for (let timers = 0; timers < 3; timers++) await runTimer();

  expect(phone.chimes).toBe(3);
});

it('says "All done" after the last step’s timer', async () => {
  for (let timers = 0; timers < 3; timers++) await runTimer();

  expect(screen.getByText('All done')).toBeOnTheScreen();
});

it('neither checks nor logs at its end', async () => {
  await runTimer();

  expect([panelNames()[0], storedEntries()]).toEqual([
    'First, Shoes, step 1 of 3',
    [],
  ]);
});

it('takes custom minutes without the slider', async () => {
  await tap('Timer');

  await tap('One minute more');
  await tap('Start 21 min');

  expect(screen.getByRole('timer')).toHaveTextContent('21:00');
});

it('offers a panel’s saved minutes after a restart', async () => {
  await panelAction(2, 'Timer');
  await tap('One minute less');
  await tap('Save for later');
  await restart();

  await panelAction(2, 'Timer');

  expect(button('Start 19 min')).toBeOnTheScreen();
});

it('renders only the time again on a tick', async () => {
  await startTimer(1);
  const {props} = panels()[0];

  await wait(2 * SECOND);

  expect(screen.getByRole('timer')).toHaveTextContent('0:58');
  expect(panels()[0].props).toBe(props);
});
