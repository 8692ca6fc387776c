import {useTranslation} from 'react-i18next';

import {useDateFormats} from '@/hooks/useDateFormats';
import type {LogEntry} from '@/types/history';
import {routineTitle} from '@/utils/history';

export function useEntryWords(entry: LogEntry) {
  const {t} = useTranslation();
  const formats = useDateFormats();

  return {
    title: routineTitle(entry) || t('history.untitled'),
    outcome: t(`entry.outcomes.${entry.outcome}`),
    time: formats.time(new Date(entry.loggedAt)),
  };
}
