import type {Board, Panel, Snapshot, Step} from '@/types/board';
import {MAX_BOARD_NAME_LENGTH} from '@/types/bounds';
import {type NewId, withSteps} from '@/utils/board';

function stepOf(panel: Panel): Step {
  const {photoId, symbolId, label, zoom, offsetX, offsetY} = panel;
  const {isLabelTyped, timerMinutes} = panel;
  return {
    photoId,
    symbolId,
    label,
    zoom,
    offsetX,
    offsetY,
    isLabelTyped,
    timerMinutes,
  };
}

export function takeSnapshot(board: Board): Snapshot {
  return {layout: board.layout, panels: board.panels.map(stepOf)};
}

export function nameRoutine(board: Board, name: string): Board {
  const panelIds = board.panels.map(panel => panel.id);
  return {...board, routine: {name, panelIds}};
}

export function renameRoutine(
  board: Board,
  oldName: string,
  name: string,
): Board {
  const {routine} = board;
  return routine?.name === oldName
    ? {...board, routine: {...routine, name}}
    : board;
}

export function loadSnapshot(
  board: Board,
  {layout, panels}: Snapshot,
  routineName: string | null,
  newId: NewId,
): Board {
  const loaded = withSteps({...board, layout}, panels, newId);
  return routineName === null ? loaded : nameRoutine(loaded, routineName);
}

/** A board is still its routine while most of its steps come from it. */
export function routineNameOf({routine, panels}: Board): string | null {
  if (!routine) return null;
  const kept = panels.filter(panel => routine.panelIds.includes(panel.id));
  return kept.length > panels.length / 2 ? routine.name : null;
}

/** "Shoes › Park", for a routine that has no name. */
export function joinLabels(labels: string[]): string {
  return labels.filter(Boolean).join(' › ');
}

export function suggestBoardName(board: Board): string {
  const name =
    routineNameOf(board) ?? joinLabels(board.panels.map(panel => panel.label));
  return name.length <= MAX_BOARD_NAME_LENGTH ? name : '';
}

export function usesPhoto({panels}: Snapshot, photoId: string): boolean {
  return panels.some(panel => panel.photoId === photoId);
}
