import {randomUUID} from 'expo-crypto';

import {stopTimer, stopTimerOn} from '@/hooks/actions/timer';
import {selectionHaptic} from '@/services/haptics';
import {i18n} from '@/services/i18n';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBoardStore} from '@/store/boardStore';
import {useScheduleStore} from '@/store/scheduleStore';
import {useToastStore} from '@/store/toastStore';
import type {Board, Snapshot} from '@/types/board';
import {removeStep, resetBoard} from '@/utils/board';
import {toggleCheck} from '@/utils/progress';
import {loadSnapshot} from '@/utils/snapshot';

function editWithUndo(message: string, change: (board: Board) => Board): void {
  const {board: before, edit} = useBoardStore.getState();
  edit(change);
  if (useAppSettingsStore.getState().settings.isLocked) return;

  useToastStore.getState().show(message, {
    label: i18n.t('common.undo'),
    onPress: () => edit(() => before),
  });

  // After another edit, this Undo would drop that one too.
  const {toast, dismiss} = useToastStore.getState();
  const stopWatching = useBoardStore.subscribe(() => {
    stopWatching();
    if (useToastStore.getState().toast === toast) dismiss();
  });
}

/** Ends what belonged to the old board: its timer, and any waiting schedule. */
function replaceBoard(message: string, change: (board: Board) => Board): void {
  const {profileId} = useBoardStore.getState().board;
  stopTimer();
  editWithUndo(message, change);
  useScheduleStore.getState().settleDue(profileId);
}

export function clearBoard(): void {
  replaceBoard(i18n.t('board.wasReset'), board =>
    resetBoard(board, randomUUID),
  );
}

/** Puts a saved, ready-made or logged routine on the board. */
export function loadRoutine(snapshot: Snapshot, name: string | null): void {
  replaceBoard(
    name ? i18n.t('board.loadedNamed', {name}) : i18n.t('board.loaded'),
    board => loadSnapshot(board, snapshot, name, randomUUID),
  );
}

export function removePanel(panelId: string): void {
  stopTimerOn(panelId);
  editWithUndo(i18n.t('board.stepRemoved'), board =>
    removeStep(board, panelId),
  );
}

export function togglePanelCheck(panelId: string): void {
  selectionHaptic();
  stopTimerOn(panelId);
  useBoardStore.getState().edit(board => toggleCheck(board, panelId));
}
