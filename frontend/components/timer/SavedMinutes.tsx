import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';

type Props = {minutes: number};

export default function SavedMinutes({minutes}: Props) {
  const {t} = useTranslation();

  return (
    <View className="pointer-events-none absolute -bottom-1 -left-1 flex-row items-center gap-0.5 rounded-full border border-divider bg-panel px-1.5 py-0.5">
      <Icon name="timer-outline" size={13} color="soft" />
      <Text
        maxFontSizeMultiplier={1.2}
        className="text-caption font-semibold text-soft"
      >
        {t('timer.minutes', {minutes})}
      </Text>
    </View>
  );
}
