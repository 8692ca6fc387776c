import {useCalendars} from 'expo-localization';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import Icon from '@/components/common/Icon';
import {useLanguage} from '@/hooks/useLanguage';
import {useScheduleWords} from '@/hooks/useScheduleWords';
import {useServices} from '@/hooks/useServices';
import {timeAsDate, timeOf} from '@/utils/weekTimes';

type Props = {time: string; onChange: (time: string) => void};

export default function TimeField({time, onChange}: Props) {
  const {t} = useTranslation();
  const {TimePicker} = useServices();
  const {timeText} = useScheduleWords();
  const language = useLanguage();
  const [{uses24hourClock}] = useCalendars();
  const [isPicking, setIsPicking] = useState(false);

  return (
    <View className="overflow-hidden rounded-field border border-outline bg-panel">
      <Pressable
        role="button"
        aria-label={`${t('schedules.time')}, ${timeText(time)}`}
        aria-expanded={isPicking}
        onPress={() => setIsPicking(!isPicking)}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2 active:opacity-60"
      >
        <Icon name="time-outline" color="accent" />
        <Text className="flex-1 text-large font-extrabold text-ink">
          {timeText(time)}
        </Text>
        <Icon name={isPicking ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
      {isPicking && (
        <View className="items-center">
          <TimePicker
            value={timeAsDate(time)}
            language={language}
            uses24HourClock={uses24hourClock ?? false}
            onChange={picked => onChange(timeOf(picked))}
            onClose={() => setIsPicking(false)}
          />
        </View>
      )}
    </View>
  );
}
