import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useBoardStore} from '@/store/boardStore';
import type {Crop, Panel} from '@/types/board';
import type {Size} from '@/types/geometry';
import {updatePanel} from '@/utils/board';
import {cropTransform, panCrop, roundCrop, zoomCrop} from '@/utils/crop';

// Less than a scroll view needs, so that a drag on a photo crops it.
const DRAG_START_PT = 6;

/** Frames run on the UI thread. React and storage hear only of the end. */
export function useCropGesture(panel: Panel, photo: Size, side: number) {
  const {id, position, zoom, offsetX, offsetY} = panel;
  const edit = useBoardStore(state => state.edit);
  const crop = useSharedValue<Crop>({zoom, offsetX, offsetY});
  const activeGestures = useSharedValue(0);

  useEffect(() => {
    crop.set({zoom, offsetX, offsetY});
  }, [crop, zoom, offsetX, offsetY]);

  function save(finalCrop: Crop) {
    edit(board => updatePanel(board, id, roundCrop(finalCrop)));
  }

  function handleStart() {
    'worklet';
    activeGestures.set(activeGestures.get() + 1);
  }

  function handleEnd() {
    'worklet';
    activeGestures.set(activeGestures.get() - 1);
    if (activeGestures.get() === 0) scheduleOnRN(save, crop.get());
  }

  const pinch = Gesture.Pinch()
    .withTestId(`pinch-${position}`)
    .onStart(handleStart)
    .onChange(({scaleChange, focalX, focalY}) => {
      const fingers = {x: focalX / side - 0.5, y: focalY / side - 0.5};
      crop.set(zoomCrop(crop.get(), photo, scaleChange, fingers));
    })
    .onEnd(handleEnd);

  const pan = Gesture.Pan()
    .withTestId(`pan-${position}`)
    .minDistance(DRAG_START_PT)
    .averageTouches(true)
    .onStart(handleStart)
    .onChange(({changeX, changeY}) => {
      crop.set(
        panCrop(crop.get(), photo, {x: changeX / side, y: changeY / side}),
      );
    })
    .onEnd(handleEnd);

  const style = useAnimatedStyle(() => ({
    transform: cropTransform(crop.get(), side),
  }));

  return {gesture: Gesture.Simultaneous(pinch, pan), style};
}
