import {act, screen} from '@testing-library/react-native';
import {router} from 'expo-router';
import {readdirSync} from 'node:fs';
import path from 'node:path';

import {
  alert,
  launch,
  openLink,
  press,
  pressBack,
  restart,
  tap,
  wait,
} from '@/test/app';
import {
  currentPanelName,
  enterPin,
  holdCorner,
  isLocked,
  panelNames,
  panels,
  pressLog,
} from '@/test/board';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium, givenSettings} from '@/test/stored';
import {SECOND} from '@/test/time';

const ROUTES = readdirSync(path.resolve(__dirname, '../../app/(main)'))
  .map(file => path.parse(file).name)
  .filter(name => !['_layout', 'index'].includes(name));

describe('a locked board', () => {
  beforeEach(async () => {
    givenChild({steps: ['Shoes', 'Park']});
    givenPremium();
    await launch();
    await pressLog();
    await tap('Lock');
  });

  it('has no controls but the panels and the corner', () => {
    const names = screen
      .getAllByRole('button')
      .map(
        control =>
          control.props.accessibilityLabel ?? control.props['aria-label'],
      );

    expect(names).toEqual([
      'Hold for 3 seconds to unlock',
      'First, Shoes, step 1 of 2',
      'Then, Park, step 2 of 2',
    ]);
  });

  it('stays open and locked on Back', async () => {
    const stayedOpen = await pressBack();

    expect([stayedOpen, isLocked()]).toEqual([true, true]);
  });

  it('stays locked when a link opens the app', async () => {
    await openLink('pasito://settings');

    expect(isLocked()).toBe(true);
  });

  it('stays locked after a restart', async () => {
    await restart();

    expect(isLocked()).toBe(true);
  });

  it('guards every other route', async () => {
    const opened = [];

    for (const route of ROUTES) {
      await act(async () => router.push(`/${route}`));
      if (!isLocked()) opened.push(route);
    }

    expect(opened).toEqual([]);
  });

  it('keeps the screen awake', () => {
    expect(phone.awakeHolds).toBe(1);
  });

  it('moves on when the child checks a step', async () => {
    await press(panels()[0]);

    expect(currentPanelName()).toBe('Then, Park, step 2 of 2');
  });

  it('checks a step once on a quick double tap', async () => {
    await press(panels()[0]);
    await wait(200);
    await press(panels()[0]);

    expect(panelNames()[0]).toBe('First, Shoes, step 1 of 2, done');
  });

  it('unchecks a step on a later tap', async () => {
    await press(panels()[0]);
    await wait(2 * SECOND);
    await press(panels()[0]);

    expect(panelNames()[0]).toBe('First, Shoes, step 1 of 2');
  });

  it('says "All done" after the last step', async () => {
    await press(panels()[0]);
    await press(panels()[1]);

    expect(screen.getByText('All done')).toBeOnTheScreen();
  });

  it('stays locked after a hold of under three seconds', async () => {
    await holdCorner(2900);

    expect(isLocked()).toBe(true);
  });

  it('unlocks after a hold of three seconds', async () => {
    await holdCorner(3000);

    expect(screen.getByText('Add step')).toBeOnTheScreen();
  });
});

describe('unlocking the board of a child with a PIN', () => {
  beforeEach(async () => {
    givenChild({pin: '1234'});
    givenPremium();
    await launch();
    await tap('Lock');
    await holdCorner();
  });

  it('works with the PIN', async () => {
    await enterPin('1234');

    expect(screen.getByText('Add step')).toBeOnTheScreen();
  });

  it('returns to the locked board on Cancel', async () => {
    await tap('Cancel');

    expect(isLocked()).toBe(true);
  });
});

it('explains the corner and Guided Access at the first lock', async () => {
  givenChild();
  givenPremium();
  givenSettings({lockExplained: false});
  await launch();

  await tap('Lock');

  expect(alert().message).toMatch(/3 seconds[^]*Guided Access/);
});

it('withdraws an Undo that was on offer before the lock', async () => {
  givenChild();
  givenPremium();
  await launch();
  await pressLog();

  await tap('Lock');
  await holdCorner();

  expect(isLocked()).toBe(false);
  expect(screen.queryByRole('button', {name: 'Undo'})).toBeNull();
});
