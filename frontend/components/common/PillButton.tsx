import {ActivityIndicator, Pressable, Text} from 'react-native';

import Icon, {type IconName} from '@/components/common/Icon';
import {usePalette} from '@/hooks/usePalette';

const LOOKS = {
  solid: {box: 'border-action bg-action', color: 'on-action'},
  outline: {box: 'border-outline bg-page', color: 'ink'},
  danger: {box: 'border-danger bg-danger', color: 'on-action'},
  quiet: {box: 'border-transparent', color: 'accent'},
} as const;

type Props = {
  label: string;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  isWorking?: boolean;
  onPress: () => void;
};

export default function PillButton({
  label,
  icon,
  look = 'solid',
  disabled,
  isWorking,
  onPress,
}: Props) {
  const palette = usePalette();
  const {box, color} = LOOKS[look];

  return (
    <Pressable
      role="button"
      aria-busy={isWorking}
      disabled={disabled || isWorking}
      onPress={onPress}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-2 rounded-full border px-5 py-2 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''}`}
    >
      {isWorking && <ActivityIndicator color={palette[color]} />}
      {icon && !isWorking && <Icon name={icon} size={18} color={color} />}
      <Text
        className="shrink text-center text-body font-bold"
        style={{color: palette[color]}}
      >
        {label}
      </Text>
    </Pressable>
  );
}
