import {Pressable, Text} from 'react-native';

import FeatureIcon from '@/components/common/FeatureIcon';
import type {IconName} from '@/components/common/Icon';

type Props = {
  icon: IconName;
  label: string;
  needsPremium?: boolean;
  onPress: () => void;
};

/** One of a row of equal tinted buttons. */
export default function TileButton({
  icon,
  label,
  needsPremium,
  onPress,
}: Props) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-[68px] flex-1 items-center justify-center gap-1 rounded-card border border-divider bg-tint py-2 active:opacity-60"
    >
      <FeatureIcon name={icon} size={24} needsPremium={needsPremium} />
      <Text
        maxFontSizeMultiplier={1.1}
        className="max-w-full text-center text-caption font-semibold text-ink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
