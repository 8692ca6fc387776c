import {
  act,
  isHiddenFromAccessibility,
  screen,
  within,
} from '@testing-library/react-native';
import {router} from 'expo-router';

import {FREE_ROUTES, PREMIUM_ROUTES, PAYWALL_ROUTES} from '@/constants/routes';
import {launch, press, tap, wait} from '@/test/app';
import {holdCorner, panelAction, panels, pressLog} from '@/test/board';
import {CHILD_ID} from '@/test/builders';
import {givenPremium, storedEntries} from '@/test/stored';
import {givenFullChild} from '@/test/transfer';

/** Every native view on screen that takes a press, text or a value. */
function controls() {
  return screen.root.findAll(element => {
    const {onClick, onChange, onChangeText, onAccessibilityAction} =
      element.props;
    const takesInput =
      onClick || onChange || onChangeText || onAccessibilityAction;
    return (
      typeof element.type === 'string' &&
      takesInput &&
      !isHiddenFromAccessibility(element)
    );
  });
}

function roleAndName(control) {
  const {type, props} = control;
  const [text] = within(control).queryAllByText(/\S/);
  // On a phone, only these turn `aria-label` into a spoken name.
  const ariaLabel = ['View', 'TextInput'].includes(type) && props['aria-label'];
  return {
    role:
      type === 'TextInput'
        ? 'textbox'
        : (props.role ?? props.accessibilityRole),
    name: props.accessibilityLabel || ariaLabel || text?.children.join(''),
  };
}

function expectRolesAndNames() {
  const found = controls().map(roleAndName);
  expect(found).not.toHaveLength(0);
  expect(found.filter(({role, name}) => !role || !name)).toEqual([]);
}

function paramsFor(route) {
  const [{id, filedOn}] = storedEntries();
  return {'profile-editor': {id: CHILD_ID}, 'log-entry': {id, day: filedOn}}[
    route
  ];
}

beforeEach(async () => {
  givenFullChild({pin: '1234'});
  givenPremium();
  await launch();
});

describe('every control has a role and a name', () => {
  it.each([...PAYWALL_ROUTES, ...FREE_ROUTES, ...PREMIUM_ROUTES])(
    'on /%s',
    async route => {
      await act(async () =>
        router.push({pathname: `/${route}`, params: paramsFor(route)}),
      );
      await wait();

      expectRolesAndNames();
    },
  );

  it.each([
    ['the Board with a toast', () => pressLog()],
    ['the menu', () => tap('Menu')],
    ['a panel’s actions', () => press(panels()[0])],
    ['the picture sheet', () => panelAction(0, 'Change picture')],
    ['the label editor', () => panelAction(0, 'Edit label')],
    ['the crop sheet', () => panelAction(0, 'Adjust photo')],
    ['the timer sheet', () => tap('Timer')],
    ['the locked Board', () => tap('Lock')],
    ['the PIN pad', () => tap('Lock').then(holdCorner)],
  ])('on %s', async (_title, open) => {
    await open();

    expectRolesAndNames();
  });
});
