import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import SectionTitle from '@/components/common/SectionTitle';

type Props = {title: string; children: ReactNode};

/** A titled row that scrolls sideways. */
export default function Shelf({title, children}: Props) {
  return (
    <View>
      <View className="px-5">
        <SectionTitle title={title} />
      </View>
      <ScrollView
        horizontal
        role="list"
        accessibilityLabel={title}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
