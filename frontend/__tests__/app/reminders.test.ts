import {act} from '@testing-library/react-native';

import {slots} from '@/services/storage/slots';
import {useProfileStore} from '@/store/profileStore';
import {leaveAppFor} from '@/test/app';
import {deleteChild} from '@/test/profiles';
import {
  givenRules,
  launchAndSettle,
  NOT_PRESENTED,
  pendingRequests,
  pendingWeeklyTimes,
  presentation,
  settle,
  weekdayRulesEveryHalfHour,
} from '@/test/schedules';
import {givenSettings, setOwnedProduct, stored} from '@/test/stored';
import {MINUTE} from '@/test/time';

it('gives days 0 and 6 the notification weekdays 1 and 7', async () => {
  givenRules([{days: [0, 6], time: '07:30'}]);

  await launchAndSettle();

  expect(pendingWeeklyTimes()).toEqual(['1 7:30', '7 7:30']);
});

it('reminds for every child, once for an equal day and time', async () => {
  givenRules([{days: [1, 2]}]);
  givenRules([{days: [2, 3]}], {name: 'Ben'});

  await launchAndSettle();

  expect(pendingWeeklyTimes()).toEqual(['2 7:30', '3 7:30', '4 7:30']);
});

it('names neither the child nor the board', async () => {
  givenRules([{days: [1]}]);

  await launchAndSettle();

  expect(pendingRequests()).toHaveLength(1);
  expect(JSON.stringify(pendingRequests())).not.toMatch(/Ana|child-1|Morning/);
});

describe('48 weekday rules at different times', () => {
  beforeEach(async () => {
    givenRules(weekdayRulesEveryHalfHour());
    await launchAndSettle();
  });

  it('keep the soonest 60 pending, from Thursday 10:30 to Friday 16:00', () => {
    const pending = pendingWeeklyTimes();

    expect(pending).toHaveLength(60);
    expect(
      ['5 10:00', '5 10:30', '6 16:00', '6 16:30'].filter(time =>
        pending.includes(time),
      ),
    ).toEqual(['5 10:30', '6 16:00']);
  });

  it('get the later ones when the app comes back', async () => {
    await leaveAppFor(30 * MINUTE);

    expect(pendingWeeklyTimes()).toHaveLength(60);
    expect(pendingWeeklyTimes()).toContain('6 16:30');
  });
});

it('leaves no notification of a deleted child', async () => {
  givenRules([{days: [1]}]);
  givenRules([{days: [1, 2]}], {name: 'Ben'});
  await launchAndSettle();

  await deleteChild('Ben');
  await settle();

  expect(pendingWeeklyTimes()).toEqual(['2 7:30']);
});

it('reminds for a child who joins the profile list with rules', async () => {
  givenRules([]);
  await launchAndSettle();

  givenRules([{days: [2]}], {name: 'Ben'});
  await act(() =>
    useProfileStore.getState().save(() => stored(slots.profiles)),
  );
  await settle();

  expect(pendingWeeklyTimes()).toEqual(['3 7:30']);
});

describe('after a lapse', () => {
  beforeEach(async () => {
    givenRules([{days: [1]}]);
    givenRules([{days: [2]}], {name: 'Ben'});
    await launchAndSettle();
    setOwnedProduct(null);
    await leaveAppFor(MINUTE);
  });

  it('has no notification pending', () => {
    expect(pendingRequests()).toEqual([]);
  });

  it('sets them again when premium returns', async () => {
    setOwnedProduct('monthly');

    await leaveAppFor(MINUTE);

    expect(pendingWeeklyTimes()).toEqual(['2 7:30', '3 7:30']);
  });
});

it('shows a reminder while the app is open', async () => {
  givenRules([{}]);

  await launchAndSettle();

  expect(await presentation()).toMatchObject({shouldShowBanner: true});
});

it('shows nothing over a locked board', async () => {
  givenRules([{}]);
  givenSettings({isLocked: true});

  await launchAndSettle();

  expect(await presentation()).toEqual(NOT_PRESENTED);
});
