import {useTimerStore} from '@/store/timerStore';
import type {Timer} from '@/types/timer';

export function usePanelTimer(panelId: string): Timer | null {
  return useTimerStore(({timer}) =>
    timer?.panelId === panelId ? timer : null,
  );
}
