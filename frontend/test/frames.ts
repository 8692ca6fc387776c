import {act} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {wait} from '@/test/app';
import {phone} from '@/test/fakes/phone';
import {SECOND} from '@/test/time';

const FRAMES = 60;

/** Plays a gesture frame by frame, and counts the work between start and end. */
export async function workDuring(testId) {
  const {handlerTag} = getByGestureTestId(testId);

  async function emit(eventName, frame, states) {
    const fingers = {
      scale: 1 + frame / FRAMES,
      focalX: 0,
      focalY: 0,
      translationX: frame / 4,
      translationY: 0,
    };
    await act(async () =>
      DeviceEventEmitter.emit(eventName, {handlerTag, ...fingers, ...states}),
    );
    await wait(16);
  }

  // The screen has just opened, and is left to settle first.
  await wait(SECOND);
  const before = {commits: phone.commits, writes: phone.writes.length};
  await emit('onGestureHandlerStateChange', 0, {
    oldState: State.BEGAN,
    state: State.ACTIVE,
  });
  for (let frame = 1; frame <= FRAMES; frame++) {
    await emit('onGestureHandlerEvent', frame, {state: State.ACTIVE});
  }
  const work = {
    commits: phone.commits - before.commits,
    writes: phone.writes.length - before.writes,
  };
  await emit('onGestureHandlerStateChange', FRAMES, {
    oldState: State.ACTIVE,
    state: State.END,
  });
  return work;
}
