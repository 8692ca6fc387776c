import {useEffect, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {CELEBRATION_MS} from '@/constants/limits';
import {avatarColorAt} from '@/utils/profiles';

type PieceProps = {color: string; fall: SharedValue<number>};

const PIECE_COUNT = 60;

function Piece({color, fall}: PieceProps) {
  const {width, height} = useWindowDimensions();
  const [{across, above, turns}] = useState(() => ({
    across: Math.random(),
    above: Math.random(),
    turns: 1 + 2 * Math.random(),
  }));

  const style = useAnimatedStyle(() => ({
    transform: [
      {
        translateX:
          across * width + 20 * Math.sin(fall.get() * turns * Math.PI),
      },
      {translateY: (2.1 * fall.get() - above - 0.05) * height},
      {rotate: `${fall.get() * turns * 360}deg`},
    ],
  }));

  return (
    <Animated.View style={[{position: 'absolute'}, style]}>
      <View className="h-4 w-2.5 rounded-sm" style={{backgroundColor: color}} />
    </Animated.View>
  );
}

export default function Confetti() {
  const fall = useSharedValue(0);

  useEffect(() => {
    fall.set(withTiming(1, {duration: CELEBRATION_MS, easing: Easing.linear}));
  }, [fall]);

  return (
    <View testID="confetti" className="absolute inset-0">
      {Array.from({length: PIECE_COUNT}, (_, index) => (
        <Piece key={index} color={avatarColorAt(index)} fall={fall} />
      ))}
    </View>
  );
}
