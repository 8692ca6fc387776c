import type {ReactNode} from 'react';
import {View} from 'react-native';

type Props = {side: number; children: ReactNode};

/** Square and white in both themes, so that a crop looks the same everywhere. */
export default function PictureFrame({side, children}: Props) {
  return (
    <View
      className="items-center justify-center overflow-hidden bg-picture"
      style={{width: side, height: side, borderRadius: Math.min(14, side / 6)}}
    >
      {children}
    </View>
  );
}
