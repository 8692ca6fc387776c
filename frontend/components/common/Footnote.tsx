import {Text, View} from 'react-native';

type Props = {text: string};

export default function Footnote({text}: Props) {
  return (
    <View className="mt-6 border-l-[3px] border-accent pl-3">
      <Text className="text-support text-soft">{text}</Text>
    </View>
  );
}
