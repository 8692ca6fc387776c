import {useEffect} from 'react';

import {useBusyStore} from '@/store/busyStore';

/** Keeps a scheduled board or a lapse from changing things under the adult. */
export function useBusyWhileOpen(): void {
  const hold = useBusyStore(state => state.hold);
  useEffect(hold, [hold]);
}
