import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import Icon from '@/components/common/Icon';
import {FADE_MS} from '@/constants/limits';

type Props = {
  testID: string;
  width: number;
  onDelete: () => void;
  children: ReactNode;
};

const SWIPE_START_PT = 12;
const SHARE_TO_DELETE = 0.4;

export default function SwipeToDelete({
  testID,
  width,
  onDelete,
  children,
}: Props) {
  const shift = useSharedValue(0);

  const swipe = Gesture.Pan()
    .withTestId(testID)
    .activeOffsetX(-SWIPE_START_PT)
    .failOffsetY([-SWIPE_START_PT, SWIPE_START_PT])
    .onUpdate(({translationX}) => shift.set(Math.min(0, translationX)))
    .onEnd(({translationX}, wasReleased) => {
      if (wasReleased && -translationX > width * SHARE_TO_DELETE)
        scheduleOnRN(onDelete);
      shift.set(withTiming(0, {duration: FADE_MS}));
    });

  const style = useAnimatedStyle(() => ({
    transform: [{translateX: shift.get()}],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View
        collapsable={false}
        className="justify-center overflow-hidden rounded-card bg-divider"
      >
        <View className="absolute right-3">
          <Icon name="trash-outline" size={24} color="danger" />
        </View>
        <Animated.View style={style}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
