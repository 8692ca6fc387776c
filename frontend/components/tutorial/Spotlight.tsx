import {type ReactNode, type RefObject} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Mask, Rect} from 'react-native-svg';

import SpeechBubble from '@/components/tutorial/SpeechBubble';
import {useFrameOf} from '@/hooks/useFrameOf';
import {usePalette} from '@/hooks/usePalette';
import type {Frame} from '@/types/geometry';

type Props = {target: RefObject<View | null>; children: ReactNode};

const HALO = 5;
const NOTHING_LIT: Frame = {x: 0, y: 0, width: 0, height: 0};

function withHalo({x, y, width, height}: Frame): Frame {
  return {
    x: x - HALO,
    y: y - HALO,
    width: width + 2 * HALO,
    height: height + 2 * HALO,
  };
}

/** Dims all but the target, and points at it with a speech bubble. */
export default function Spotlight({target, children}: Props) {
  const palette = usePalette();
  const frame = useFrameOf(target);
  const lit = frame ? withHalo(frame) : NOTHING_LIT;

  return (
    <View collapsable={false} className="absolute inset-0">
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Mask id="lit">
          <Rect width="100%" height="100%" fill="white" />
          <Rect {...lit} rx={18} fill="black" />
        </Mask>
        <Rect
          width="100%"
          height="100%"
          fill={palette.scrim}
          fillOpacity={0.68}
          mask="url(#lit)"
        />
        <Rect
          {...lit}
          rx={18}
          fill="none"
          stroke={palette.first}
          strokeWidth={3}
        />
      </Svg>
      <SpeechBubble pointsAt={lit}>{children}</SpeechBubble>
    </View>
  );
}
