import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {usePalette} from '@/hooks/usePalette';

export default function Spinner() {
  const {t} = useTranslation();
  const palette = usePalette();

  return (
    <View className="grow items-center justify-center p-4">
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        size="large"
        color={palette.accent}
      />
    </View>
  );
}
