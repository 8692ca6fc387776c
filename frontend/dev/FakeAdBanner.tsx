import {useEffect} from 'react';
import {Text, View} from 'react-native';

import {useSwitches} from '@/dev/switches';
import type {AdBannerProps} from '@/services/adSlot';

export default function FakeAdBanner({onFail}: AdBannerProps) {
  const adFails = useSwitches(state => state.adFails);

  useEffect(() => {
    if (adFails) onFail();
  }, [adFails, onFail]);

  return (
    <View className="h-[50px] items-center justify-center">
      <Text className="text-caption text-soft">Ad slot</Text>
    </View>
  );
}
