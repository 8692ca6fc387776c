import {screen} from '@testing-library/react-native';

import {MAX_LOGS_PER_DAY} from '@/constants/limits';
import {
  alert,
  answerAlert,
  launch,
  screenReaderAction,
  button,
  tap,
} from '@/test/app';
import {panelAction, panelNames, pressLog} from '@/test/board';
import {anEntry} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, storedEntries} from '@/test/stored';

describe('Log', () => {
  beforeEach(async () => {
    givenChild({steps: ['Shoes', 'Park'], layout: 'sideBySide'});
    givenPremium();
    await launch();
  });

  it('stores what is needed to show the board again', async () => {
    await pressLog();

    expect(storedEntries()).toMatchObject([
      {
        stepCount: 2,
        labels: ['Shoes', 'Park'],
        snapshot: {
          layout: 'sideBySide',
          panels: [
            {label: 'Shoes', symbolId: 'toys', zoom: 1},
            {label: 'Park'},
          ],
        },
      },
    ]);
  });

  it('gives one entry for two taps 150 ms apart', async () => {
    await pressLog();
    await pressLog(150);

    expect(storedEntries()).toHaveLength(1);
  });

  it.each([
    ['activate', 'completed'],
    ['needsMoreTime', 'needsMoreTime'],
  ])('takes a screen reader’s %s as %s', async (action, outcome) => {
    await screenReaderAction(button('Log'), action);

    expect(storedEntries()).toMatchObject([{outcome}]);
  });

  it('clears the check marks', async () => {
    await panelAction(0, 'Check off');

    await pressLog();

    expect(panelNames()[0]).toBe('First, Shoes, step 1 of 2');
  });

  it('drops the entry on Undo', async () => {
    await pressLog();

    await tap('Undo');

    expect(storedEntries()).toEqual([]);
  });

  it('brings the check marks back on Undo', async () => {
    await panelAction(0, 'Check off');
    await pressLog();

    await tap('Undo');

    expect(panelNames()[0]).toBe('First, Shoes, step 1 of 2, done');
  });

  describe('when the write fails', () => {
    beforeEach(async () => {
      phone.failsToWrite = key => key.startsWith('log:');
      await pressLog();
    });

    it('does not say "Logged"', () => {
      expect(screen.queryByText(/Logged/)).toBeNull();
    });

    it('stores one entry on Retry', async () => {
      phone.failsToWrite = () => false;

      await answerAlert('Retry');

      expect(storedEntries()).toHaveLength(1);
    });
  });
});

it('refuses an entry once the day is full', async () => {
  givenChild({
    entries: Array.from({length: MAX_LOGS_PER_DAY}, () => anEntry()),
  });
  await launch();

  await pressLog();

  expect(alert().message).toMatch(/today is full/);
});
