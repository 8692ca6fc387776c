import {useTranslation} from 'react-i18next';
import {Text, View} from 'react-native';

import Icon from '@/components/common/Icon';

const BENEFITS = [
  ['lock', 'lock-closed-outline'],
  ['routines', 'bookmark-outline'],
  ['profiles', 'people-outline'],
  ['history', 'calendar-outline'],
  ['photos', 'images-outline'],
  ['noAds', 'sparkles-outline'],
] as const;

export default function Benefits() {
  const {t} = useTranslation();

  return (
    <View className="gap-2.5 rounded-card border border-divider bg-tint p-4">
      {BENEFITS.map(([benefit, icon]) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon name={icon} size={18} color="accent" />
          <Text className="flex-1 text-support font-medium text-ink">
            {t(`premium.benefits.${benefit}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
