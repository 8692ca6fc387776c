import {screen} from '@testing-library/react-native';

import {useSwitches} from '@/dev/switches';
import {
  button,
  launch,
  leaveAppFor,
  openFromMenu,
  restart,
  tap,
} from '@/test/app';
import {holdCorner, isLocked, labels} from '@/test/board';
import {anEntry, aQuickBoard} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {activeChild, switchTo} from '@/test/profiles';
import {givenChild, givenPremium, setOwnedProduct} from '@/test/stored';

async function storeAnswers(productId) {
  setOwnedProduct(productId);
  await leaveAppFor(0);
}

function childrensData() {
  return [...phone.storage].filter(
    ([key]) => key === 'profiles' || key.includes('child-'),
  );
}

async function launchAsSecondChild(firstChild) {
  givenChild({name: 'Ana', ...firstChild});
  givenChild({
    name: 'Ben',
    steps: ['Bath', 'Book'],
    quickBoards: [aQuickBoard()],
    entries: [anEntry()],
  });
  givenPremium();
  await launch();
  await switchTo('Ben');
}

describe('a lapse', () => {
  beforeEach(() => launchAsSecondChild());

  it('is not read into a store that cannot be reached', async () => {
    useSwitches.setState({isStoreOffline: true});
    await restart();

    await tap('Lock');

    expect(isLocked()).toBe(true);
  });

  it('returns to the oldest child', async () => {
    await storeAnswers(null);

    expect(activeChild()).toBe('Ana');
  });

  it('is announced once', async () => {
    await storeAnswers(null);
    await leaveAppFor(0);
    await restart();

    expect(phone.alerts.map(({title}) => title)).toEqual(['Premium has ended']);
  });

  it('closes a premium screen', async () => {
    await openFromMenu('Profiles');

    await storeAnswers(null);

    expect(button('Add step')).toBeOnTheScreen();
  });

  it('leaves a locked board alone', async () => {
    await tap('Lock');

    await storeAnswers(null);

    expect([labels(), phone.alerts]).toEqual([['Bath', 'Book'], []]);
  });

  it('takes effect once the board is unlocked', async () => {
    await tap('Lock');
    await storeAnswers(null);

    await holdCorner();

    expect(activeChild()).toBe('Ana');
  });

  it('and a return leave every profile, board and entry as it was', async () => {
    const before = childrensData();

    await storeAnswers(null);
    await restart();
    await storeAnswers('monthly');
    await switchTo('Ben');

    expect(childrensData()).toEqual(before);
  });
});

describe('a lapse to a child with a PIN', () => {
  beforeEach(async () => {
    await launchAsSecondChild({pin: '1234'});
    await storeAnswers(null);
  });

  it('asks for it', () => {
    expect(screen.getByText('PIN for Ana')).toBeOnTheScreen();
  });

  it('leads through the Paywall back to the other child', async () => {
    await tap('See Premium');
    await tap('Subscribe');
    await tap('Ben');

    expect(activeChild()).toBe('Ben');
  });
});
