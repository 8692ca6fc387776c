import {Pressable, Text, View} from 'react-native';

import PremiumMark from '@/components/common/PremiumMark';
import {selectionHaptic} from '@/services/haptics';

type Props = {
  label: string;
  /** What a screen reader says, when the label is short for something. */
  spokenLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  needsPremium?: boolean;
  onPress: () => void;
};

export default function Chip({
  label,
  spokenLabel,
  role = 'radio',
  isSelected,
  needsPremium,
  onPress,
}: Props) {
  function handlePress() {
    selectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={spokenLabel}
      aria-checked={isSelected}
      onPress={handlePress}
      className="min-h-12 min-w-12 justify-center active:opacity-70"
    >
      <View
        className={`min-h-10 items-center justify-center rounded-full border px-4 py-1 ${isSelected ? 'border-action bg-action' : 'border-outline bg-page'}`}
      >
        <Text
          className={`text-support font-semibold ${isSelected ? 'text-on-action' : 'text-ink'}`}
        >
          {label}
        </Text>
        {needsPremium && <PremiumMark />}
      </View>
    </Pressable>
  );
}
