import {screen} from '@testing-library/react-native';

import {slots} from '@/services/storage/slots';
import {leaveAppFor, restart, tap, wait} from '@/test/app';
import {enterPin, isLocked, label} from '@/test/board';
import {CHILD_ID} from '@/test/builders';
import {phone} from '@/test/fakes/phone';
import {activeChild, switchTo} from '@/test/profiles';
import {
  firstLabel,
  givenRules,
  launchAndSettle,
  settle,
} from '@/test/schedules';
import {givenSettings, setOwnedProduct, stored} from '@/test/stored';
import {MINUTE, SECOND} from '@/test/time';

it('loads at its time while the app is open', async () => {
  givenRules([{time: '10:03'}]);
  await launchAndSettle();

  await wait(3 * MINUTE - SECOND);
  expect(firstLabel()).toBe('Shoes');

  await wait(SECOND);
  expect(firstLabel()).toBe('Wake');
});

it('loads at launch', async () => {
  givenRules([{time: '09:00'}]);

  await launchAndSettle();

  expect(firstLabel()).toBe('Wake');
});

it('does not load on a return more than 2 hours late', async () => {
  givenRules([{time: '10:01'}]);
  await launchAndSettle();

  await leaveAppFor(122 * MINUTE);

  expect(firstLabel()).toBe('Shoes');
});

describe('a scheduled board that was edited', () => {
  beforeEach(async () => {
    givenRules([{time: '09:30'}]);
    await launchAndSettle();
    await label('First', 'Stretch');
  });

  it('keeps the edit when the app returns to the foreground', async () => {
    await leaveAppFor(MINUTE);

    expect(firstLabel()).toBe('Stretch');
  });

  it('keeps the edit after a restart', async () => {
    await restart();
    await settle();

    expect(firstLabel()).toBe('Stretch');
  });

  it('loads afresh the next day', async () => {
    await leaveAppFor(24 * 60 * MINUTE);

    expect(firstLabel()).toBe('Wake');
  });
});

it('stays away after Undo', async () => {
  givenRules([{time: '09:30'}]);
  await launchAndSettle();

  await tap('Undo');
  await wait(2 * MINUTE);

  expect(firstLabel()).toBe('Shoes');
});

it('loads while locked, with no toast', async () => {
  givenRules([{time: '10:01'}]);
  givenSettings({isLocked: true});
  await launchAndSettle();

  await wait(MINUTE);

  expect(firstLabel()).toBe('Wake');
  expect(screen.queryByText(/loaded/)).toBeNull();
});

it('does not load on the free tier', async () => {
  givenRules([{time: '10:05'}]);
  await launchAndSettle();
  setOwnedProduct(null);
  await leaveAppFor(MINUTE);

  await wait(5 * MINUTE);

  expect(firstLabel()).toBe('Shoes');
});

it('loads only once the awaited PIN is entered', async () => {
  givenRules([{time: '09:30'}], {pin: '1234'});
  givenSettings({isAwaitingPin: true});

  await launchAndSettle();
  expect(stored(slots.board(CHILD_ID)).panels[0].label).toBe('Shoes');

  await enterPin('1234');
  await settle();
  expect(firstLabel()).toBe('Wake');
});

it('loads another child’s due board once that child is opened', async () => {
  givenRules([]);
  givenRules([{time: '09:30'}], {name: 'Ben'});
  await launchAndSettle();

  await switchTo('Ben');
  await settle();

  expect(firstLabel()).toBe('Wake');
});

it('loads although another child’s rules cannot be read', async () => {
  givenRules([{time: '09:30'}]);
  givenRules([{}], {name: 'Ben'});
  phone.failsToRead = key => key === slots.schedules('child-2').key;

  await launchAndSettle();

  expect(firstLabel()).toBe('Wake');
});

// The app has no listener for a tap, so all that one does is bring it forward.
describe('a tap on a notification', () => {
  it('leaves a locked app locked', async () => {
    givenRules([{time: '10:01'}]);
    givenSettings({isLocked: true});
    await launchAndSettle();

    await leaveAppFor(MINUTE);

    expect(firstLabel()).toBe('Wake');
    expect(isLocked()).toBe(true);
  });

  it('never switches to the child whose rule it is', async () => {
    givenRules([]);
    givenRules([{time: '10:01'}], {name: 'Ben'});
    await launchAndSettle();

    await leaveAppFor(MINUTE);

    expect([activeChild(), firstLabel()]).toEqual(['Ana', 'Shoes']);
  });
});
