import {screen} from '@testing-library/react-native';

import {launch, services, tap} from '@/test/app';
import {labels} from '@/test/board';
import {givenChild} from '@/test/stored';

let isBroken;

function Banner() {
  if (isBroken) throw new Error('The ad library crashed');
  return null;
}

beforeEach(async () => {
  // React reports each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  isBroken = true;
  givenChild({steps: ['Shoes', 'Park']});
  await launch({...services, adSlot: {Banner}});
});

it('shows a calm screen when rendering fails', () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

it('returns to the board on Retry', async () => {
  isBroken = false;

  await tap('Retry');

  expect(labels()).toEqual(['Shoes', 'Park']);
});
