import {Text, View} from 'react-native';

import {useScheduleWords} from '@/hooks/useScheduleWords';

type Props = {days: number[]; isOn: boolean};

const LOOKS = {
  on: {box: 'border-accent bg-accent', text: 'font-bold text-on-action'},
  off: {box: 'border-outline', text: 'font-bold text-soft'},
  unchosen: {box: 'border-transparent', text: 'text-soft'},
};

export default function DayChips({days, isOn}: Props) {
  const {week} = useScheduleWords();
  const chosenLook = isOn ? LOOKS.on : LOOKS.off;

  return (
    <View className="max-w-dialog flex-row gap-1">
      {week.map(({day, shortName}) => {
        const {box, text} = days.includes(day) ? chosenLook : LOOKS.unchosen;
        return (
          <View
            key={day}
            className={`flex-1 items-center rounded-full border py-1 ${box}`}
          >
            <Text
              maxFontSizeMultiplier={1.2}
              className={`text-caption ${text}`}
            >
              {shortName}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
