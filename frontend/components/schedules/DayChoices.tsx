import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import AnnouncedText from '@/components/common/AnnouncedText';
import Chip from '@/components/common/Chip';
import {useScheduleWords} from '@/hooks/useScheduleWords';
import {toggleDay} from '@/utils/schedules';

type Props = {days: number[]; onChange: (days: number[]) => void};

export default function DayChoices({days, onChange}: Props) {
  const {t} = useTranslation();
  const {week} = useScheduleWords();

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2">
        {week.map(({day, name, shortName}) => (
          <View key={day} className="min-w-[72px]">
            <Chip
              role="checkbox"
              label={shortName}
              spokenLabel={name}
              isSelected={days.includes(day)}
              onPress={() => onChange(toggleDay(days, day))}
            />
          </View>
        ))}
      </View>
      {days.length === 0 && (
        <AnnouncedText className="pt-1 text-support text-danger">
          {t('schedules.daysRequired')}
        </AnnouncedText>
      )}
    </>
  );
}
