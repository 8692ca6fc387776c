import {useRef} from 'react';

/** Returns a check that is true for a press that came too soon after the last. */
export function useRepeatGuard(gapMs: number): () => boolean {
  const lastPressAt = useRef(-Infinity);

  return function isRepeat() {
    // Unlike the date, this clock is never set back.
    const now = performance.now();
    const sinceLast = now - lastPressAt.current;
    lastPressAt.current = now;
    return sinceLast < gapMs;
  };
}
