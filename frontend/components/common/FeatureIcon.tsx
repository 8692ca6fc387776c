import type {ComponentProps} from 'react';
import {View} from 'react-native';

import Icon from '@/components/common/Icon';
import PremiumMark from '@/components/common/PremiumMark';

type Props = ComponentProps<typeof Icon> & {needsPremium?: boolean};

export default function FeatureIcon({needsPremium, ...icon}: Props) {
  return (
    <View>
      <Icon {...icon} />
      {needsPremium && <PremiumMark />}
    </View>
  );
}
