import {screen} from '@testing-library/react-native';

import {SLOW_PURCHASE_MS} from '@/dev/fakeBilling';
import {useSwitches} from '@/dev/switches';
import {phoneServices} from '@/services/services';
import {alert, button, launch, openFromMenu, tap, wait} from '@/test/app';
import {isLocked, panelAction} from '@/test/board';
import {givenChild, setOwnedProduct} from '@/test/stored';

beforeEach(() => {
  givenChild({steps: ['Shoes', {}]});
});

describe('on the free tier', () => {
  beforeEach(() => launch());

  it.each([
    ['Timer', () => tap('Timer')],
    ['Lock', () => tap('Lock')],
    ['Save as Quick Board', () => tap('Save as Quick Board')],
    ['Check off', () => panelAction(0, 'Check off')],
    ['Photo Search', () => panelAction(1, 'Search')],
    ['Quick Boards', () => openFromMenu('Quick Boards')],
    ['Schedules', () => openFromMenu('Schedules')],
    ['History', () => openFromMenu('History')],
    ['Profiles', () => openFromMenu('Profiles')],
    [
      'Favorites',
      () => openFromMenu('Saved Photos').then(() => tap('Favorites', 'radio')),
    ],
    ['Theme', () => openFromMenu('Settings').then(() => tap(/Theme/))],
  ])('%s opens the Paywall', async (_title, open) => {
    await open();

    expect(
      screen.getByRole('heading', {name: 'Pasito Premium'}),
    ).toBeOnTheScreen();
  });

  it('shows an ad', () => {
    expect(screen.getByText('Ad slot')).toBeOnTheScreen();
  });

  it('lands on the wanted screen after buying', async () => {
    await openFromMenu('Profiles');

    await tap('Subscribe');

    expect(button('Add a child')).toBeOnTheScreen();
  });

  it('forgets the wanted feature when the Paywall is closed', async () => {
    await tap('Lock');
    await tap('Close');
    await openFromMenu('Settings');
    await tap(/Premium/);

    await tap('Subscribe');

    expect(screen.getByText('Your plan: Yearly')).toBeOnTheScreen();
  });
});

describe('the Paywall', () => {
  beforeEach(async () => {
    await launch();
    await tap('Lock');
  });

  it.each([
    ['Monthly', '$2.99 a month'],
    ['Yearly', '$19.99 a year'],
    ['Lifetime', '$49.99 once'],
  ])('offers %s at %s', (name, price) => {
    expect(screen.getByRole('radio', {name})).toHaveTextContent(price, {
      exact: false,
    });
  });

  it('does what was wanted after a purchase', async () => {
    await tap('Subscribe');

    expect(isLocked()).toBe(true);
  });

  it('is silent about a cancelled purchase', async () => {
    useSwitches.setState({nextPurchase: 'is cancelled'});

    await tap('Subscribe');

    expect(alert()).toBeUndefined();
  });

  it('reports a failed purchase', async () => {
    useSwitches.setState({nextPurchase: 'fails'});

    await tap('Subscribe');

    expect(alert().message).toMatch(/didn’t go through/);
  });

  it('cannot start a slow purchase twice', async () => {
    useSwitches.setState({nextPurchase: 'is slow'});

    await tap('Subscribe');
    await wait(SLOW_PURCHASE_MS / 2);

    expect(button('Subscribe')).toBeBusy();
    expect(button('Subscribe')).toBeDisabled();
  });

  it('restores an earlier purchase', async () => {
    setOwnedProduct('lifetime');

    await tap('Restore purchases');

    expect(isLocked()).toBe(true);
  });

  it('says when there is nothing to restore', async () => {
    await tap('Restore purchases');

    expect(alert().message).toMatch(/no Premium purchase/);
  });

  it.each([
    ['Terms', 'When Premium ends'],
    ['Privacy', 'Your data stays here'],
  ])('opens %s inside the app', async (link, heading) => {
    await tap(link);

    expect(screen.getByRole('heading', {name: heading})).toBeOnTheScreen();
  });
});

it('loads the plans on Retry', async () => {
  useSwitches.setState({isStoreOffline: true});
  await launch();
  await tap('Lock');
  useSwitches.setState({isStoreOffline: false});

  await tap('Retry');

  expect(screen.getAllByRole('radio')).toHaveLength(3);
});

it('collapses the ad slot when the ad fails', async () => {
  useSwitches.setState({adFails: true});

  await launch();

  expect(screen.queryByText('Ad slot')).toBeNull();
});

it('shows no ad with premium', async () => {
  setOwnedProduct('monthly');

  await launch();

  expect(screen.queryByText('Ad slot')).toBeNull();
});

it('says that nothing is for sale when no vendor is handed in', async () => {
  await launch(phoneServices);

  await tap('Lock');

  expect(screen.getByText(/not for sale/)).toBeOnTheScreen();
});
