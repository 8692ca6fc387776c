import {useCalendars} from 'expo-localization';

import {i18n} from '@/services/i18n';
import type {Language} from '@/types/language';
import {createDateFormats} from '@/utils/dateFormats';
import type {Wording} from '@/utils/documents/reportWords';

export function useReportWording(language: Language): Wording {
  const [{uses24hourClock}] = useCalendars();
  return {
    language,
    t: i18n.getFixedT(language),
    formats: createDateFormats(language, uses24hourClock ?? false),
  };
}
