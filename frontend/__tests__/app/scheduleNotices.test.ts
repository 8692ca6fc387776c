import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {alert, leaveAppFor, tap} from '@/test/app';
import {holdCorner} from '@/test/board';
import {scheduler} from '@/test/fakes/notifications';
import {phone} from '@/test/fakes/phone';
import {
  firstLabel,
  givenNotifications,
  givenRules,
  launchAndSettle,
  openSchedules,
  pendingWeeklyTimes,
  weekdayRulesEveryHalfHour,
} from '@/test/schedules';
import {givenSettings} from '@/test/stored';
import {MINUTE} from '@/test/time';

const DENIED = /Notifications are off/;

describe('with notifications denied', () => {
  beforeEach(() => {
    givenRules([{time: '10:01'}]);
    givenNotifications({areAllowed: false});
  });

  it('shows a notice that leads to the phone’s settings', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    await openSchedules();

    await tap('Open settings');

    expect(screen.getByText(DENIED)).toBeOnTheScreen();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('drops the notice once they are allowed there', async () => {
    await openSchedules();

    givenNotifications({areAllowed: true});
    await leaveAppFor(MINUTE);

    expect(screen.queryByText(DENIED)).toBeNull();
  });

  it('still loads the board on the next foreground', async () => {
    await launchAndSettle();

    await leaveAppFor(MINUTE);

    expect(firstLabel()).toBe('Wake');
  });

  it('raises no alarm when the phone refuses a reminder', async () => {
    scheduler.isFailing = true;

    await launchAndSettle();

    expect(alert()).toBeUndefined();
  });
});

it('offers the prompt for rules on a phone that was never asked', async () => {
  givenRules([{}]);
  await openSchedules();

  await tap('Turn on');

  expect(screen.queryByText(DENIED)).toBeNull();
});

it('says when there are more reminders than the phone holds', async () => {
  givenRules(weekdayRulesEveryHalfHour());
  givenNotifications({areAllowed: true});

  await openSchedules();

  expect(screen.getByText(/only the next 60 reminders/)).toBeOnTheScreen();
});

describe('when reminders cannot be set', () => {
  beforeEach(() => {
    givenRules([{days: [1]}]);
    givenNotifications({areAllowed: true});
    scheduler.isFailing = true;
  });

  it('tells the adult once', async () => {
    await launchAndSettle();

    await leaveAppFor(MINUTE);

    expect(phone.alerts.map(({title}) => title)).toEqual([
      'Reminders couldn’t be set',
    ]);
  });

  it('says nothing until the board is unlocked', async () => {
    givenSettings({isLocked: true});

    await launchAndSettle();
    expect(alert()).toBeUndefined();

    await holdCorner();
    expect(alert().title).toBe('Reminders couldn’t be set');
  });

  it('sets them on Retry', async () => {
    await openSchedules();

    scheduler.isFailing = false;
    await tap('Retry');

    expect(pendingWeeklyTimes()).toEqual(['2 7:30']);
  });

  it('tries again on the next foreground', async () => {
    await launchAndSettle();

    scheduler.isFailing = false;
    await leaveAppFor(MINUTE);

    expect(pendingWeeklyTimes()).toEqual(['2 7:30']);
  });
});
