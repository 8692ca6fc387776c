import {useCalendars} from 'expo-localization';
import {useMemo} from 'react';

import {useLanguage} from '@/hooks/useLanguage';
import {createDateFormats, type DateFormats} from '@/utils/dateFormats';

/** Dates in the app's language, and times in the phone's clock style. */
export function useDateFormats(): DateFormats {
  const language = useLanguage();
  const [{uses24hourClock}] = useCalendars();
  return useMemo(
    () => createDateFormats(language, uses24hourClock ?? false),
    [language, uses24hourClock],
  );
}
