import {screen} from '@testing-library/react-native';

import {PIN_PAD_IDLE_MS, TOAST_MS} from '@/constants/limits';
import {useSwitches} from '@/dev/switches';
import {
  alert,
  answerAlert,
  button,
  launch,
  leaveAppFor,
  openFromMenu,
  tap,
  wait,
} from '@/test/app';
import {
  holdCorner,
  isLocked,
  label,
  labels,
  panelAction,
  pressLog,
  startTimer,
} from '@/test/board';
import {aQuickBoard, aSchedule} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {switchTo} from '@/test/profiles';
import {givenChild, givenPremium, setOwnedProduct} from '@/test/stored';
import {MINUTE, SECOND} from '@/test/time';

it('never resets the child whom a lapse brings in meanwhile', async () => {
  givenChild({name: 'Ana', steps: ['Shoes', 'Park']});
  givenChild({name: 'Ben'});
  givenPremium();
  await launch();
  await switchTo('Ben');
  await tap('Reset');
  setOwnedProduct(null);
  await leaveAppFor(0);

  await answerAlert('Reset');

  expect(labels()).toEqual(['Shoes', 'Park']);
});

it('asks once for a double tap on Reset', async () => {
  givenChild();
  await launch();

  await tap('Reset');
  await tap('Reset');

  expect(phone.alerts).toHaveLength(1);
});

it('withdraws an Undo that would drop a later edit', async () => {
  givenChild({steps: ['Shoes', 'Coat', 'Park']});
  await launch();
  await panelAction(1, 'Remove this step');

  await label('First', 'Boots');

  expect(screen.queryByText('Undo')).toBeNull();
});

it('still shows a slow purchase when the Paywall is opened again', async () => {
  givenChild();
  useSwitches.setState({nextPurchase: 'is slow'});
  await launch();
  await tap('Lock');
  await tap('Subscribe');

  await tap('Close');
  await tap('Lock');

  expect(button('Subscribe')).toBeDisabled();
});

it('says so when the lock cannot be saved', async () => {
  givenChild();
  givenPremium();
  await launch();
  phone.failsToWrite = key => key === 'settings';

  await tap('Lock');

  expect(alert().message).toMatch(/unlock if Pasito is closed/);
});

it('puts away a PIN pad that nobody uses', async () => {
  givenChild({pin: '1234'});
  givenPremium();
  await launch();
  await tap('Lock');
  await holdCorner();

  await wait(PIN_PAD_IDLE_MS);

  expect(isLocked()).toBe(true);
});

describe('a scheduled board that waits for a timer', () => {
  beforeEach(async () => {
    const scheduled = aQuickBoard({name: 'Snack', steps: ['Wash', 'Eat']});
    const chosen = aQuickBoard({name: 'Nap', steps: ['Book', 'Bed']});
    givenChild({
      quickBoards: [scheduled, chosen],
      schedules: [aSchedule({quickBoardId: scheduled.id, time: '10:01'})],
    });
    givenPremium();
    await launch();
    await startTimer(5);
    await leaveAppFor(2 * MINUTE);
  });

  it('gives way to a board that the adult loads', async () => {
    await openFromMenu('Quick Boards');

    await tap('Load Nap');
    await wait(TOAST_MS + SECOND);

    expect(labels()).toEqual(['Book', 'Bed']);
  });

  it('leaves the adult time to add details after Log', async () => {
    await pressLog();
    await wait(TOAST_MS / 2);

    expect(button('Add details')).toBeOnTheScreen();
  });

  it('loads once that time has passed', async () => {
    await pressLog();

    await wait(TOAST_MS + SECOND);

    expect(labels()).toEqual(['Wash', 'Eat']);
  });
});
