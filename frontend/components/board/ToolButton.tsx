import type {Ref} from 'react';
import {Pressable, Text, type View} from 'react-native';

import FeatureIcon from '@/components/common/FeatureIcon';
import type {IconName} from '@/components/common/Icon';

type Props = {
  icon: IconName;
  label: string;
  needsPremium?: boolean;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
};

export default function ToolButton({
  icon,
  label,
  needsPremium,
  disabled,
  onPress,
  ref,
}: Props) {
  return (
    <Pressable
      ref={ref}
      role="button"
      disabled={disabled}
      onPress={onPress}
      className={`min-h-[52px] min-w-16 shrink items-center justify-center gap-0.5 px-1 active:opacity-50 ${disabled ? 'opacity-30' : ''}`}
    >
      <FeatureIcon name={icon} size={24} needsPremium={needsPremium} />
      <Text
        maxFontSizeMultiplier={1.2}
        className="text-center text-caption text-ink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
