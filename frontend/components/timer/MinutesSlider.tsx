import Slider from '@react-native-community/slider';
import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import IconButton from '@/components/common/IconButton';
import {usePalette} from '@/hooks/usePalette';
import {MAX_TIMER_MINUTES, MIN_TIMER_MINUTES} from '@/types/bounds';

type Props = {minutes: number; onChange: (minutes: number) => void};

export default function MinutesSlider({minutes, onChange}: Props) {
  const {t} = useTranslation();
  const palette = usePalette();

  return (
    <View className="rounded-card border border-divider bg-panel px-1 pt-3">
      <Text className="text-center text-large font-extrabold text-ink">
        {t('timer.minutes', {minutes})}
      </Text>
      <View className="flex-row items-center">
        <IconButton
          icon="remove-circle-outline"
          label={t('timer.less')}
          disabled={minutes <= MIN_TIMER_MINUTES}
          onPress={() => onChange(minutes - 1)}
        />
        <Slider
          role="slider"
          accessibilityLabel={t('timer.slider')}
          style={{flex: 1, height: 48}}
          step={1}
          minimumValue={MIN_TIMER_MINUTES}
          maximumValue={MAX_TIMER_MINUTES}
          value={minutes}
          onValueChange={onChange}
          thumbTintColor={palette.accent}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.outline}
        />
        <IconButton
          icon="add-circle-outline"
          label={t('timer.more')}
          disabled={minutes >= MAX_TIMER_MINUTES}
          onPress={() => onChange(minutes + 1)}
        />
      </View>
    </View>
  );
}
