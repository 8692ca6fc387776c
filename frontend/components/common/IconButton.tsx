import type {Ref} from 'react';
import {Pressable, type View} from 'react-native';

import FeatureIcon from '@/components/common/FeatureIcon';
import type {IconName} from '@/components/common/Icon';
import type {ColorName} from '@/constants/palette';

type Props = {
  icon: IconName;
  label: string;
  color?: ColorName;
  needsPremium?: boolean;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
};

export default function IconButton({
  icon,
  label,
  color,
  needsPremium,
  disabled,
  onPress,
  ref,
}: Props) {
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center active:opacity-50 ${disabled ? 'opacity-30' : ''}`}
    >
      <FeatureIcon
        name={icon}
        size={24}
        color={color}
        needsPremium={needsPremium}
      />
    </Pressable>
  );
}
