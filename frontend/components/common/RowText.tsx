import {Text, View} from 'react-native';

type Props = {label: string; hint?: string; isDestructive?: boolean};

export default function RowText({label, hint, isDestructive}: Props) {
  return (
    <View className="flex-1">
      <Text
        className={`text-body ${isDestructive ? 'text-danger' : 'text-ink'}`}
      >
        {label}
      </Text>
      {hint !== undefined && (
        <Text className="text-support text-soft">{hint}</Text>
      )}
    </View>
  );
}
