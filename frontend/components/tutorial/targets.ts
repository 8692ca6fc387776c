import {createRef} from 'react';
import type {View} from 'react-native';

/** The parts of the Board that the tutorial lights up. There is one Board. */
export const tutorialTargets = {
  addStep: createRef<View>(),
  picture: createRef<View>(),
  handle: createRef<View>(),
  log: createRef<View>(),
  layout: createRef<View>(),
};
