import {useCalendars} from 'expo-localization';

/** The day that starts the phone's week. Here, unlike there, Sunday is 0. */
export function useFirstWeekday(): number {
  const [{firstWeekday}] = useCalendars();
  return firstWeekday ? firstWeekday - 1 : 0;
}
