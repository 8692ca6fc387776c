import type {Board, Panel} from '@/types/board';
import {findPanel, updatePanel} from '@/utils/board';

/** The first step that is neither checked off nor passed by a timer. */
export function currentPanel(board: Board): Panel | undefined {
  return board.panels.find(panel => !panel.checked && !panel.passed);
}

export function toggleCheck(board: Board, panelId: string): Board {
  const checked = !findPanel(board, panelId)?.checked;
  return updatePanel(board, panelId, {checked, passed: false});
}

export function clearProgress(board: Board): Board {
  return {
    ...board,
    panels: board.panels.map(panel => ({
      ...panel,
      checked: false,
      passed: false,
    })),
  };
}

/** Brings back the marks of an earlier board, and keeps the edits made since. */
export function restoreProgress(board: Board, earlier: Board): Board {
  return earlier.panels.reduce(
    (marked, {id, checked, passed}) =>
      updatePanel(marked, id, {checked, passed}),
    board,
  );
}

/** Timing a step again gives it, and the steps after it, another turn. */
export function reopenFrom(board: Board, {id, position}: Panel): Board {
  const panels = board.panels.map(panel =>
    panel.position >= position ? {...panel, passed: false} : panel,
  );
  return updatePanel({...board, panels}, id, {checked: false});
}

/** The step whose turn it is and the next one, or the last once all are done. */
export function nowAndNext({panels}: Board, now: Panel | undefined): Panel[] {
  return now ? panels.slice(now.position, now.position + 2) : panels.slice(-1);
}
