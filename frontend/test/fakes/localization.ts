import {phone} from '@/test/fakes/phone';

export function getLocales() {
  return phone.languageCodes.map(languageCode => ({languageCode}));
}

export function useLocales() {
  return getLocales();
}

export function getCalendars() {
  const {uses24hourClock, timeZone, firstWeekday} = phone;
  return [{uses24hourClock, timeZone, firstWeekday}];
}

export function useCalendars() {
  return getCalendars();
}
