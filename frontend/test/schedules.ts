import {act, screen} from '@testing-library/react-native';
import {addMinutes} from 'date-fns/addMinutes';
import {set} from 'date-fns/set';

import {launch, openFromMenu, tap, wait, FRAME_MS} from '@/test/app';
import {panelNames} from '@/test/board';
import {aQuickBoard, aSchedule} from '@/test/builders';
import {timePicker} from '@/test/fakes/dateTimePicker';
import {scheduler} from '@/test/fakes/notifications';
import {phone} from '@/test/fakes/phone';
import {givenChild, givenPremium} from '@/test/stored';
import {NOW} from '@/test/time';
import {timeOf} from '@/utils/weekTimes';

beforeEach(() => {
  scheduler.isFailing = false;
  scheduler.accepted = [];
});

/**
 * A premium child whose board starts with "Shoes", and whose rules all load the
 * Quick Board "Morning", which starts with "Wake".
 */
export function givenRules(rules, child = {}) {
  const morning = aQuickBoard({name: 'Morning', steps: ['Wake', 'Eat']});
  givenChild({
    quickBoards: [
      morning,
      aQuickBoard({name: 'Bedtime', steps: ['Bath', 'Bed']}),
    ],
    schedules: rules.map(rule =>
      aSchedule({quickBoardId: morning.id, ...rule}),
    ),
    ...child,
  });
  givenPremium();
}

export function weekdayRulesEveryHalfHour() {
  return Array.from({length: 48}, (_, index) => ({
    days: [1, 2, 3, 4, 5],
    time: timeOf(addMinutes(NOW, index * 30)),
  }));
}

export function givenNotifications({areAllowed}) {
  phone.wasAskedAboutNotifications = true;
  phone.allowsNotifications = areAllowed;
}

/** Rules are read a frame after the profiles, and acted on after that. */
export async function settle() {
  await wait(FRAME_MS);
  await wait();
}

export async function launchAndSettle() {
  await launch();
  await settle();
}

export async function openSchedules() {
  await launchAndSettle();
  await openFromMenu('Schedules');
}

export function firstLabel() {
  return panelNames()[0].split(', ')[1];
}

export function ruleNames() {
  return screen
    .queryAllByRole('button', {name: / · /})
    .map(rule => rule.props.accessibilityLabel);
}

export async function pickTime(hours, minutes) {
  await tap(/^Time,/);
  const {value, onValueChange} = timePicker.shown;
  await act(async () => onValueChange({}, set(value, {hours, minutes})));
}

export function pendingRequests() {
  return [...phone.notifications.values()];
}

/** As "2 7:30", where weekday 1 is Sunday. */
export function pendingWeeklyTimes() {
  return pendingRequests()
    .map(({trigger}) => trigger)
    .filter(({type}) => type === 'weekly')
    .map(
      ({weekday, hour, minute}) =>
        `${weekday} ${hour}:${String(minute).padStart(2, '0')}`,
    )
    .sort();
}

/** How the open app tells the phone to present the first pending notification. */
export function presentation() {
  const [request] = pendingRequests();
  return phone.notificationHandler.handleNotification({request});
}

export const NOT_PRESENTED = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};
