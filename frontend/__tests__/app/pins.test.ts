import {screen} from '@testing-library/react-native';
import {createHash} from 'node:crypto';

import {alert, button, launch, restart, tap, type} from '@/test/app';
import {enterPin} from '@/test/board';
import {phone} from '@/test/fakes/phone';
import {
  activeChild,
  confirmDeletion,
  editChild,
  enterWrongPins,
  switchTo,
} from '@/test/profiles';
import {givenChild, givenPremium} from '@/test/stored';

const NUMBERS = {
  four: 4,
  six: 6,
  seven: 7,
  thirteen: 13,
  fourteen: 14,
  sixteen: 16,
  seventeen: 17,
  eighteen: 18,
};
const QUESTION = /What is (\w+) times (\w+)\?/;

function rightAnswer() {
  const [, first, second] = screen
    .getByLabelText(QUESTION)
    .props['aria-label'].match(QUESTION);
  return String(NUMBERS[first] * NUMBERS[second]);
}

beforeEach(async () => {
  givenChild({name: 'Ana'});
  givenChild({name: 'Ben', pin: '1234'});
  givenPremium();
  await launch();
});

describe('switching to a child with a PIN', () => {
  it('works with the right PIN', async () => {
    await switchTo('Ben');

    await enterPin('1234');

    expect(activeChild()).toBe('Ben');
  });

  it('is not skipped by a restart', async () => {
    await switchTo('Ben');

    await restart();

    expect(activeChild()).toBe('Ana');
  });

  it('is still blocked after five wrong PINs and a restart', async () => {
    await switchTo('Ben');
    await enterWrongPins(5);

    await restart();
    await switchTo('Ben');

    expect(button('1')).toBeDisabled();
  });

  it('counts wrong PINs across a restart', async () => {
    await switchTo('Ben');
    await enterWrongPins(4);
    await restart();
    await switchTo('Ben');

    await enterWrongPins(1);

    expect(button('1')).toBeDisabled();
  });

  it('goes through, and says why, when the secret is gone', async () => {
    phone.secrets.clear();

    await switchTo('Ben');

    expect([activeChild(), alert().title]).toEqual([
      'Ben',
      'The PIN was cleared',
    ]);
  });

  it('stays closed when the secret cannot be read', async () => {
    phone.areSecretsUnreadable = true;

    await switchTo('Ben');

    expect(
      screen.getByText('The PIN couldn’t be checked just now.'),
    ).toBeOnTheScreen();
  });
});

describe('setting a PIN', () => {
  beforeEach(async () => {
    await editChild('Ana');
    await tap(/Set a PIN/);
    await enterPin('2580');
  });

  it('stores only a salted SHA-256 hash', async () => {
    await enterPin('2580');

    const {pinSalt, ...rest} = JSON.parse(phone.secrets.get('pin.child-1'));
    expect(rest).toEqual({
      pinHash: createHash('sha256').update(`${pinSalt}2580`).digest('hex'),
    });
  });

  it('protects the child from then on', async () => {
    await enterPin('2580');
    await restart();
    await switchTo('Ben');
    await enterPin('1234');

    await switchTo('Ana');

    expect(screen.getByText('PIN for Ana')).toBeOnTheScreen();
  });

  it('stores nothing when the second entry differs', async () => {
    await enterPin('2581');

    expect(phone.secrets.has('pin.child-1')).toBe(false);
  });
});

describe('editing a protected child', () => {
  beforeEach(() => editChild('Ben'));

  it('asks for their PIN', () => {
    expect(screen.getByText('PIN for Ben')).toBeOnTheScreen();
  });

  it.each([/Change PIN/, /Remove PIN/])(
    'asks for it again at %s',
    async row => {
      await enterPin('1234');

      await tap(row);

      expect(screen.getByText('PIN for Ben')).toBeOnTheScreen();
    },
  );

  it('erases the secret with the PIN', async () => {
    await enterPin('1234');

    await tap('Remove PIN');
    await enterPin('1234');

    expect(phone.secrets.size).toBe(0);
  });
});

describe('a forgotten PIN', () => {
  beforeEach(() => switchTo('Ben'));

  it('gets no offer of help before a block', async () => {
    await enterWrongPins(4);

    expect(screen.queryByText('Forgot PIN?')).toBeNull();
  });

  it('leads no further than the question for a wrong answer', async () => {
    await enterWrongPins(5);
    await tap('Forgot PIN?');

    await type(QUESTION, '1');
    await tap('Continue');

    expect(screen.getByText('That isn’t the answer.')).toBeOnTheScreen();
  });

  it('lets an adult delete the profile', async () => {
    await enterWrongPins(5);
    await tap('Forgot PIN?');
    await type(QUESTION, rightAnswer());
    await tap('Continue');

    await confirmDeletion('Ben');

    expect(screen.getAllByRole('button', {name: /^Edit /})).toHaveLength(1);
  });
});
