import {useState} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {FADE_MS, SWAP_HOLD_MS} from '@/constants/limits';
import {holdHaptic} from '@/services/haptics';
import {useBoardStore} from '@/store/boardStore';
import type {Frame, Point} from '@/types/geometry';
import {swapPanels} from '@/utils/board';
import {findDropTarget} from '@/utils/dropTarget';

/** What the cards of one board share: where each is, and which one is lit. */
export function useSwapArea(cardCount: number) {
  const [frames, setFrames] = useState<Record<number, Frame>>({});
  const target = useSharedValue<number | null>(null);

  return {
    target,
    frames: Array.from(
      {length: cardCount},
      (_, position): Frame | undefined => frames[position],
    ),
    setFrame: (position: number, frame: Frame) =>
      setFrames(known => ({...known, [position]: frame})),
  };
}

export type SwapArea = ReturnType<typeof useSwapArea>;

export function useSwapDrag({frames, target}: SwapArea, position: number) {
  const edit = useBoardStore(state => state.edit);
  const drag = useSharedValue<Point | null>(null);

  function swapWith(other: number) {
    edit(board => swapPanels(board, position, other));
  }

  const gesture = Gesture.Pan()
    .withTestId(`swap-${position}`)
    .activateAfterLongPress(SWAP_HOLD_MS)
    .onStart(() => {
      drag.set({x: 0, y: 0});
      scheduleOnRN(holdHaptic);
    })
    .onUpdate(({translationX: x, translationY: y}) => {
      drag.set({x, y});
      target.set(findDropTarget(frames, position, {x, y}));
    })
    .onEnd((_, wasDropped) => {
      const other = target.get();
      if (wasDropped && other !== null) scheduleOnRN(swapWith, other);
      drag.set(null);
      target.set(null);
    });

  const cardStyle = useAnimatedStyle(() => {
    const moved = drag.get();
    return {
      zIndex: moved ? 1 : 0,
      opacity: moved ? 0.9 : 1,
      transform: [
        {translateX: moved?.x ?? 0},
        {translateY: moved?.y ?? 0},
        {rotate: withTiming(moved ? '-2deg' : '0deg', {duration: FADE_MS})},
      ],
    };
  });

  const liftStyle = useAnimatedStyle(() => ({opacity: drag.get() ? 1 : 0}));

  const targetStyle = useAnimatedStyle(() => ({
    opacity: withTiming(target.get() === position ? 0.35 : 0, {
      duration: FADE_MS,
    }),
  }));

  return {gesture, cardStyle, liftStyle, targetStyle};
}
