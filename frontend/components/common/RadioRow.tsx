import type {ReactNode} from 'react';
import {Pressable} from 'react-native';

import Icon from '@/components/common/Icon';
import RowText from '@/components/common/RowText';

type Props = {
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
};

export default function RadioRow({
  label,
  hint,
  isSelected,
  onPress,
  children,
}: Props) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3.5 border-b border-divider py-2.5 active:opacity-60"
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? 'accent' : 'outline'}
      />
      <RowText label={label} hint={hint} />
      {children}
    </Pressable>
  );
}
