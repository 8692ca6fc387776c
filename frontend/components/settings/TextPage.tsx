import {Text, View} from 'react-native';

import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import SectionTitle from '@/components/common/SectionTitle';

type Props = {title: string; sections: {heading: string; text: string}[]};

export default function TextPage({title, sections}: Props) {
  return (
    <Screen title={title}>
      <ScrollBody>
        {sections.map(({heading, text}) => (
          <View key={heading}>
            <SectionTitle title={heading} />
            <Text selectable className="text-body text-ink">
              {text}
            </Text>
          </View>
        ))}
      </ScrollBody>
    </Screen>
  );
}
