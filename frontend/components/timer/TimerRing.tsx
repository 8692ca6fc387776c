import {useEffect} from 'react';
import {View} from 'react-native';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import Ring from '@/components/common/Ring';
import {useIsForeground} from '@/hooks/useIsForeground';
import type {Timer} from '@/types/timer';
import {remainingMs} from '@/utils/timer';

type Props = {timer: Timer; side: number};

export default function TimerRing({timer, side}: Props) {
  const isForeground = useIsForeground();
  const shareLeft = useSharedValue(1);

  // The animation sleeps with the app, so each return starts it from the clock.
  useEffect(() => {
    const duration = remainingMs(timer, Date.now());
    shareLeft.set(duration / timer.totalMs);
    if (isForeground && timer.pausedAt === null) {
      shareLeft.set(
        withTiming(0, {
          duration,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [timer, isForeground, shareLeft]);

  return (
    <View className="pointer-events-none absolute inset-0">
      <Ring
        progress={shareLeft}
        side={side}
        thickness={Math.max(4, side * 0.055)}
      />
    </View>
  );
}
