import {screen} from '@testing-library/react-native';

import {CELEBRATION_MS} from '@/constants/limits';
import {button, launch, openFromMenu, tap, wait} from '@/test/app';
import {currentPanelName, enterPin, startTimer} from '@/test/board';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium} from '@/test/stored';
import {MINUTE, SECOND} from '@/test/time';

test('PIN lockout', async () => {
  givenChild();
  givenChild({name: 'Ben', pin: '1234'});
  givenPremium();
  await launch();
  await openFromMenu('Profiles');
  await tap('Ben');

  for (let tries = 0; tries < 5; tries++) await enterPin('0000');
  await wait(59 * SECOND);

  expect(
    screen.getByText('Too many tries. Try again in 1 s.'),
  ).toBeOnTheScreen();
  expect(button('1')).toBeDisabled();

  await wait(SECOND);

  expect(button('1')).toBeEnabled();
});

test('Timer celebration', async () => {
  givenChild({steps: ['Shoes', 'Park']});
  givenPremium();
  await launch();
  await startTimer(1);

  await wait(MINUTE);

  expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  expect(phone.chimes).toBe(1);

  await wait(CELEBRATION_MS);

  expect(currentPanelName()).toBe('Then, Park, step 2 of 2');
});
