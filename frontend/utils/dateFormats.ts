import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';

import type {Language} from '@/types/language';

const STYLES = {
  en: {
    locale: enUS,
    day: 'EEEE, MMMM d',
    shortDay: 'MMM d',
    fullDate: 'MMMM d, yyyy',
    month: 'MMMM yyyy',
    twelveHour: 'h:mm a',
  },
  es: {
    locale: es,
    day: "EEEE d 'de' MMMM",
    shortDay: 'd MMM',
    fullDate: "d 'de' MMMM 'de' yyyy",
    month: "MMMM 'de' yyyy",
    twelveHour: 'h:mm aaaa',
  },
};

export function createDateFormats(
  language: Language,
  uses24HourClock: boolean,
) {
  const {locale, ...patterns} = STYLES[language];

  // Spanish days and months are lower case, but these stand at a line's start.
  const formatter = (pattern: string) => (date: Date) => {
    const text = format(date, pattern, {locale});
    return text.charAt(0).toUpperCase() + text.slice(1);
  };

  return {
    time: formatter(uses24HourClock ? 'H:mm' : patterns.twelveHour),
    day: formatter(patterns.day),
    shortDay: formatter(patterns.shortDay),
    fullDate: formatter(patterns.fullDate),
    month: formatter(patterns.month),
    weekday: formatter('EEEE'),
    shortWeekday: formatter('EEE'),
  };
}

export type DateFormats = ReturnType<typeof createDateFormats>;
