import {useCallback, useSyncExternalStore} from 'react';

import {useIsForeground} from '@/hooks/useIsForeground';

// Several looks a second keep a countdown from skipping a digit.
const TICK_MS = 250;

/** A value read off the clock. The caller renders again only when it changes. */
export function useClock<Value extends string | number>(
  read: (now: number) => Value,
): Value {
  const isForeground = useIsForeground();

  const subscribe = useCallback(
    (onTick: () => void) => {
      const interval = isForeground ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(interval);
    },
    [isForeground],
  );

  return useSyncExternalStore(subscribe, () => read(Date.now()));
}
