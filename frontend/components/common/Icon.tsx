import Ionicons from '@expo/vector-icons/Ionicons';

import type {ColorName} from '@/constants/palette';
import {usePalette} from '@/hooks/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = {name: IconName; size?: number; color?: ColorName};

export default function Icon({name, size = 22, color = 'ink'}: Props) {
  const palette = usePalette();

  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}
