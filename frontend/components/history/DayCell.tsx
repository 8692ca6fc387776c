import {useTranslation} from 'react-i18next';
import {Pressable, Text, View} from 'react-native';

import OutcomeDot from '@/components/history/OutcomeDot';
import {useDateFormats} from '@/hooks/useDateFormats';
import type {LogEntry} from '@/types/history';
import {completedShare, dotsOf} from '@/utils/history';

type Props = {
  date: Date;
  entries: LogEntry[];
  isToday: boolean;
  isChosen: boolean;
  disabled: boolean;
  onPress: () => void;
};

export default function DayCell({
  date,
  entries,
  isToday,
  isChosen,
  disabled,
  onPress,
}: Props) {
  const {t} = useTranslation();
  const formats = useDateFormats();

  const day = formats.day(date);
  const {part: completed, whole} = completedShare(entries);
  const counts = {day, completed, moreTime: whole - completed};

  return (
    <Pressable
      role="button"
      aria-label={whole === 0 ? day : t('history.dayCounts', counts)}
      aria-selected={isChosen}
      disabled={disabled}
      onPress={onPress}
      className={`flex-1 items-center gap-0.5 pt-0.5 active:opacity-50 ${disabled ? 'opacity-40' : 'min-h-12'}`}
    >
      <View
        className={`min-h-[30px] min-w-[30px] items-center justify-center rounded-full border ${isToday ? 'border-accent' : 'border-transparent'} ${isChosen ? 'bg-accent' : 'bg-transparent'}`}
      >
        <Text
          maxFontSizeMultiplier={1.5}
          className={`text-body ${isChosen ? 'font-bold text-on-action' : 'font-medium text-ink'}`}
        >
          {date.getDate()}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {dotsOf(entries).map((outcome, index) => (
          <OutcomeDot key={index} outcome={outcome} />
        ))}
      </View>
    </Pressable>
  );
}
