import {useSyncExternalStore} from 'react';

// Several looks a second keep a countdown from skipping a digit.
const TICK_MS = 250;

function subscribe(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_MS);
  return () => clearInterval(interval);
}

/** A value read off the clock. The caller renders again only when it changes. */
export function useClock<Value extends string | number>(
  read: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
