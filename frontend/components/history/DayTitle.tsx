import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import {useDateFormats} from '@/hooks/useDateFormats';
import {dateOfDay} from '@/utils/days';

type Props = {day: string; isEmpty: boolean};

export default function DayTitle({day, isEmpty}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();

  return (
    <View className="gap-1 px-5 pb-2.5 pt-2">
      <Text role="heading" className="text-body font-extrabold text-ink">
        {formats.day(dateOfDay(day))}
      </Text>
      {isEmpty && (
        <Text className="text-support text-soft">{t('history.emptyDay')}</Text>
      )}
    </View>
  );
}
