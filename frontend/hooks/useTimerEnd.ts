import {useEffect} from 'react';

import {CELEBRATION_MS} from '@/constants/limits';
import {finishTimer} from '@/hooks/actions/timer';
import {useChime} from '@/hooks/useChime';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useComfortStore} from '@/store/comfortStore';
import {useTimerStore} from '@/store/timerStore';
import {remainingMs} from '@/utils/timer';

/** Ends the timer by the clock. One that ran out while away ends on return. */
export function useTimerEnd(): void {
  const isForeground = useIsForeground();
  const playChime = useChime();
  const hasChime = useComfortStore(state => state.comfort.chime);
  const timer = useTimerStore(state => state.timer);
  const celebratedPanelId = useTimerStore(state => state.celebratedPanelId);
  const setCelebrated = useTimerStore(state => state.setCelebrated);

  useEffect(() => {
    if (!isForeground || !timer || timer.pausedAt !== null) return;
    const timeout = setTimeout(
      () => {
        finishTimer(timer.panelId);
        if (hasChime) void playChime();
      },
      remainingMs(timer, Date.now()),
    );
    return () => clearTimeout(timeout);
  }, [isForeground, timer, hasChime, playChime]);

  useEffect(() => {
    if (celebratedPanelId === null) return;
    const timeout = setTimeout(() => setCelebrated(null), CELEBRATION_MS);
    return () => clearTimeout(timeout);
  }, [celebratedPanelId, setCelebrated]);
}
