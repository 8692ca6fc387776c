import {type ReactNode, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Frame} from '@/types/geometry';
import {clamp} from '@/utils/clamp';

type Props = {pointsAt: Frame; children: ReactNode};

const MAX_WIDTH = 380;
const MARGIN = 14;
const TAIL_SIDE = 16;

export default function SpeechBubble({pointsAt, children}: Props) {
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);

  const width = Math.min(MAX_WIDTH, screen.width - 2 * MARGIN);
  const targetX = pointsAt.x + pointsAt.width / 2;
  const left = clamp(
    targetX - width / 2,
    insets.left + MARGIN,
    screen.width - insets.right - MARGIN - width,
  );

  const isBelow = pointsAt.y + pointsAt.height / 2 < screen.height / 2;
  const highest = insets.top + MARGIN;
  const lowest = screen.height - insets.bottom - MARGIN;
  const besideTarget = isBelow
    ? pointsAt.y + pointsAt.height + MARGIN
    : pointsAt.y - MARGIN - height;
  const top = clamp(besideTarget, highest, lowest - height);

  return (
    <View
      className="absolute rounded-panel bg-panel"
      style={{left, top, width, maxHeight: lowest - highest}}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
    >
      <View
        className="absolute bg-panel"
        style={{
          width: TAIL_SIDE,
          height: TAIL_SIDE,
          left: clamp(
            targetX - left - TAIL_SIDE / 2,
            TAIL_SIDE,
            width - 2 * TAIL_SIDE,
          ),
          top: (isBelow ? 0 : height) - TAIL_SIDE / 2,
          transform: [{rotate: '45deg'}],
        }}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="p-4">
        {children}
      </ScrollView>
    </View>
  );
}
