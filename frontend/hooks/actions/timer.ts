import {useBoardOverlayStore} from '@/store/boardOverlayStore';
import {useBoardStore} from '@/store/boardStore';
import {useComfortStore} from '@/store/comfortStore';
import {useTimerStore} from '@/store/timerStore';
import type {Panel} from '@/types/board';
import {updatePanel} from '@/utils/board';
import {reopenFrom} from '@/utils/progress';
import {createTimer} from '@/utils/timer';

export function saveTimerMinutes(
  panelId: string,
  timerMinutes: number | null,
): void {
  useBoardStore
    .getState()
    .edit(board => updatePanel(board, panelId, {timerMinutes}));
}

export function startTimer(panel: Panel, timerMinutes: number): void {
  useBoardStore
    .getState()
    .edit(board =>
      updatePanel(reopenFrom(board, panel), panel.id, {timerMinutes}),
    );
  useTimerStore
    .getState()
    .setTimer(createTimer(panel.id, timerMinutes, Date.now()));
}

export function stopTimer(): void {
  useTimerStore.getState().setTimer(null);
}

export function stopTimerOn(panelId: string): void {
  if (useTimerStore.getState().timer?.panelId === panelId) stopTimer();
}

export function finishTimer(panelId: string): void {
  const {overlay, close} = useBoardOverlayStore.getState();
  if (overlay?.kind === 'timer') close();
  stopTimer();
  if (useComfortStore.getState().comfort.celebration !== 'none') {
    useTimerStore.getState().setCelebrated(panelId);
  }
  useBoardStore
    .getState()
    .edit(board => updatePanel(board, panelId, {passed: true}));
}
