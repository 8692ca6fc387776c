import {Text, View} from 'react-native';

import {LABEL_LINE_HEIGHT, LABEL_PADDING} from '@/utils/boardPlan';

type Props = {label: string; size: number; placeholder?: string};

export default function PanelLabel({label, size, placeholder}: Props) {
  return (
    <View className="min-h-12 justify-center" style={{padding: LABEL_PADDING}}>
      {label ? (
        <Text
          className="text-center font-bold text-ink"
          style={{fontSize: size, lineHeight: size * LABEL_LINE_HEIGHT}}
        >
          {label}
        </Text>
      ) : (
        <Text className="text-center text-support font-semibold text-soft">
          {placeholder}
        </Text>
      )}
    </View>
  );
}
