import {Gesture} from 'react-native-gesture-handler';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {ANY_DRIFT_PT} from '@/constants/limits';

/** A hold that survives a shaky finger, and its progress from 0 to 1. */
export function useHoldGesture(durationMs: number, onHold: () => void) {
  const progress = useSharedValue(0);

  const hold = Gesture.LongPress()
    .minDuration(durationMs)
    .maxDistance(ANY_DRIFT_PT)
    .shouldCancelWhenOutside(false)
    .onBegin(() => {
      progress.set(
        withTiming(1, {
          duration: durationMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    })
    .onStart(() => scheduleOnRN(onHold))
    .onFinalize(() => progress.set(0));

  return {hold, progress};
}
