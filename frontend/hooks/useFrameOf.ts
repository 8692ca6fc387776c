import {type RefObject, useEffect, useState} from 'react';
import type {View} from 'react-native';
import {shallow} from 'zustand/shallow';

import type {Frame} from '@/types/geometry';

const MEASURE_EVERY_MS = 200;

/** Follows a view on screen. No event tells when something around it moves it. */
export function useFrameOf(view: RefObject<View | null>): Frame | undefined {
  const [frame, setFrame] = useState<Frame>();

  useEffect(() => {
    function measure() {
      view.current?.measure((_left, _top, width, height, x, y) => {
        const measured = {x, y, width, height};
        setFrame(known => (shallow(known, measured) ? known : measured));
      });
    }

    measure();
    const interval = setInterval(measure, MEASURE_EVERY_MS);
    return () => clearInterval(interval);
  }, [view]);

  return frame;
}
