import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import {useIsPremium} from '@/hooks/usePremium';

/** A star on the corner of an icon whose control opens the Paywall. */
export default function PremiumMark() {
  const isPremium = useIsPremium();
  if (isPremium) return null;

  return (
    <View className="absolute -right-2 -top-1 h-3.5 w-3.5 items-center justify-center rounded-full bg-accent">
      <Icon name="star" size={8} color="on-action" />
    </View>
  );
}
