import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useDateFormats} from '@/hooks/useDateFormats';
import {useFirstWeekday} from '@/hooks/useFirstWeekday';
import type {Schedule} from '@/types/routine';
import {timeAsDate, weekdayAsDate, weekFrom} from '@/utils/weekTimes';

/** A rule's days and time, in the order and style of the phone's calendar. */
export function useScheduleWords() {
  const {t} = useTranslation();
  const formats = useDateFormats();
  const firstDay = useFirstWeekday();

  const week = useMemo(
    () =>
      weekFrom(firstDay).map(day => ({
        day,
        name: formats.weekday(weekdayAsDate(day)),
        shortName: formats.shortWeekday(weekdayAsDate(day)),
      })),
    [firstDay, formats],
  );

  const timeText = (time: string) => formats.time(timeAsDate(time));

  function whenText({days, time}: Schedule): string {
    const chosen = week.filter(({day}) => days.includes(day));
    return t('schedules.when', {
      days:
        chosen.length === week.length
          ? t('schedules.everyDay')
          : chosen.map(({shortName}) => shortName).join(', '),
      time: timeText(time),
    });
  }

  return {week, timeText, whenText};
}
