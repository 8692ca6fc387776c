import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {slots} from '@/services/storage/slots';
import {alert, answerAlert, button, tap} from '@/test/app';
import {CHILD_ID} from '@/test/builders';
import {timePicker} from '@/test/fakes/dateTimePicker';
import {phone} from '@/test/fakes/phone';
import {
  givenRules,
  openSchedules,
  pendingWeeklyTimes,
  pickTime,
  ruleNames,
} from '@/test/schedules';
import {stored} from '@/test/stored';

const MONDAY_RULE = 'Morning, Mon · 7:30 AM, for Ana';

async function editMondayRule() {
  givenRules([{days: [1], time: '07:30'}]);
  await openSchedules();
  await tap(/^Morning, Mon/);
}

async function startFirstRule() {
  givenRules([]);
  await openSchedules();
  await tap('Add schedule');
}

it('adds a rule with the chosen days, time and Quick Board', async () => {
  await startFirstRule();

  await pickTime(19, 5);
  await tap('Friday', 'checkbox');
  await tap('Sunday', 'checkbox');
  await tap('Bedtime', 'radio');
  await tap('Save');

  expect(ruleNames()).toEqual([
    'Bedtime, Sun, Mon, Tue, Wed, Thu · 7:05 PM, for Ana',
  ]);
});

it('asks to send notifications only once a rule is saved', async () => {
  await startFirstRule();

  expect(phone.wasAskedAboutNotifications).toBe(false);

  await tap('Save');

  expect(phone.wasAskedAboutNotifications).toBe(true);
});

it('stores with a rule the ids of its notifications', async () => {
  await startFirstRule();

  await tap('Save');

  const [{notificationIds}] = stored(slots.schedules(CHILD_ID));
  expect(notificationIds).toHaveLength(5);
  expect(notificationIds).toEqual([...phone.notifications.keys()].sort());
});

it('moves the notification when the time is edited', async () => {
  await editMondayRule();

  await pickTime(8, 15);
  await tap('Save');

  expect(pendingWeeklyTimes()).toEqual(['2 8:15']);
});

it('refuses a rule with no day, and says why', async () => {
  await editMondayRule();

  await tap('Monday', 'checkbox');

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(button('Save')).toBeDisabled();
});

it('deletes a rule with its notifications', async () => {
  await editMondayRule();

  await tap('Delete schedule');
  await answerAlert('Delete');

  expect(screen.getByText('No schedules yet')).toBeOnTheScreen();
  expect(pendingWeeklyTimes()).toEqual([]);
});

it('drops changes on Back once the adult agrees', async () => {
  await editMondayRule();
  await tap('Friday', 'checkbox');

  await tap('Back');
  await answerAlert('Discard');

  expect(ruleNames()).toEqual([MONDAY_RULE]);
});

it('leaves without a question when nothing was changed', async () => {
  await editMondayRule();

  await tap('Back');

  expect(alert()).toBeUndefined();
  expect(ruleNames()).toEqual([MONDAY_RULE]);
});

it('shows the picker only after a tap, at the rule’s time', async () => {
  await editMondayRule();

  expect(timePicker.shown).toBeNull();

  await tap('Time, 7:30 AM');

  expect(timePicker.shown.value.toTimeString()).toMatch(/^07:30/);
});

it('gives the picker the phone’s clock style', async () => {
  phone.uses24hourClock = true;
  await editMondayRule();

  await tap('Time, 7:30');

  expect(timePicker.shown).toMatchObject(
    Platform.select({ios: {locale: 'en_GB'}, android: {is24Hour: true}}),
  );
});

if (Platform.OS === 'android') {
  it('opens the time dialog again after it was cancelled', async () => {
    await editMondayRule();
    await tap('Time, 7:30 AM');
    await act(async () => timePicker.shown.onDismiss());

    await tap('Time, 7:30 AM');

    expect(timePicker.shown).toMatchObject({mode: 'time'});
  });
}
