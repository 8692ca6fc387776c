import type {ReactNode} from 'react';
import {View} from 'react-native';

import TouchShield from '@/components/common/TouchShield';

type Props = {by: ReactNode; children: ReactNode};

/** Draws an overlay, if there is one, and keeps screen readers inside it. */
export default function Covered({by, children}: Props) {
  return (
    <View className="flex-1 overflow-hidden bg-page">
      <View className="flex-1" collapsable={false} aria-hidden={Boolean(by)}>
        {children}
      </View>
      {by || <TouchShield />}
    </View>
  );
}
