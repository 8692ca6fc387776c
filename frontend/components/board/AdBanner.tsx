import {useState} from 'react';
import {View} from 'react-native';

import {useIsPremium} from '@/hooks/usePremium';
import {useServices} from '@/hooks/useServices';

export default function AdBanner() {
  const {Banner} = useServices().adSlot;
  const isPremium = useIsPremium();
  const [hasFailed, setHasFailed] = useState(false);
  if (!Banner || isPremium || hasFailed) return null;

  return (
    <View className="border-t border-divider">
      <Banner onFail={() => setHasFailed(true)} />
    </View>
  );
}
