import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import DayCell from '@/components/history/DayCell';
import {HISTORY_DAYS} from '@/constants/limits';
import {useDateFormats} from '@/hooks/useDateFormats';
import {useFirstWeekday} from '@/hooks/useFirstWeekday';
import {dateOfDay, dayOf, firstDayOfWindow} from '@/utils/days';
import type {EntriesByDay} from '@/utils/history';
import {weeksOfMonth} from '@/utils/monthGrid';

type Props = {
  byDay: EntriesByDay;
  today: string;
  chosenDay: string;
  onChoose: (day: string) => void;
};

export default function MonthGrid({byDay, today, chosenDay, onChoose}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();
  const firstWeekday = useFirstWeekday();
  const [month, setMonth] = useState(() => startOfMonth(dateOfDay(chosenDay)));

  const weeks = weeksOfMonth(month, firstWeekday);
  const nextMonth = addMonths(month, 1);
  const firstDay = firstDayOfWindow(dateOfDay(today), HISTORY_DAYS);
  // After a journey west, entries can lie ahead of today.
  const [lastDay] = [today, ...byDay.keys()].sort().reverse();

  function cellOf(date: Date) {
    const day = dayOf(date);
    if (date.getMonth() !== month.getMonth()) {
      return <View key={day} className="flex-1" />;
    }
    return (
      <DayCell
        key={day}
        date={date}
        entries={byDay.get(day) ?? []}
        isToday={day === today}
        isChosen={day === chosenDay}
        disabled={day < firstDay || day > lastDay}
        onPress={() => onChoose(day)}
      />
    );
  }

  return (
    <View className="px-3 pb-1">
      <View className="flex-row items-center pl-2">
        <Text
          role="heading"
          aria-live="polite"
          className="flex-1 text-heading font-extrabold text-ink"
        >
          {formats.month(month)}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('history.previousMonth')}
          disabled={dayOf(month) <= firstDay}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('history.nextMonth')}
          disabled={dayOf(nextMonth) > lastDay}
          onPress={() => setMonth(nextMonth)}
        />
      </View>
      <View aria-hidden className="flex-row pb-1.5">
        {weeks[0].map(date => (
          <Text
            key={date.getDay()}
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center text-caption font-medium uppercase text-soft"
          >
            {formats.shortWeekday(date)}
          </Text>
        ))}
      </View>
      {weeks.map((week, index) => (
        <View key={index} className="flex-row border-t border-divider">
          {week.map(cellOf)}
        </View>
      ))}
    </View>
  );
}
