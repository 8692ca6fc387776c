import {NO_CROP} from '@/constants/defaults';
import {MAX_RECENT_PICTURES} from '@/constants/limits';
import type {Board, Picture} from '@/types/board';
import {MAX_PANELS} from '@/types/bounds';
import {
  addStep,
  canAddStep,
  findPanel,
  type NewId,
  updatePanel,
} from '@/utils/board';

export function hasPicture({photoId, symbolId}: Picture): boolean {
  return photoId !== null || symbolId !== null;
}

export function isSamePicture(first: Picture, second: Picture): boolean {
  return first.photoId === second.photoId && first.symbolId === second.symbolId;
}

export function isBoardEmpty({panels}: Board): boolean {
  return panels.every(panel => !hasPicture(panel) && panel.label === '');
}

export function photoPicture(photoId: string): Picture {
  return {photoId, symbolId: null, label: ''};
}

export function setLabel(board: Board, panelId: string, label: string): Board {
  return updatePanel(board, panelId, {label, isLabelTyped: label !== ''});
}

/** The picture brings its label along, unless the adult typed one. */
function placePicture(board: Board, panelId: string, picture: Picture): Board {
  const panel = findPanel(board, panelId);
  if (!panel) return board;

  const label = panel.isLabelTyped ? panel.label : picture.label;
  const routine = board.routine && {
    ...board.routine,
    panelIds: board.routine.panelIds.filter(id => id !== panelId),
  };
  return updatePanel({...board, routine}, panelId, {
    ...picture,
    ...NO_CROP,
    label,
  });
}

/** How many pictures one pick, started from this panel, can place. */
export function roomForPictures(board: Board, panelId: string): number {
  const filled = board.panels.filter(hasPicture);
  const isReplacing = filled.some(panel => panel.id === panelId);
  return isReplacing ? 1 : MAX_PANELS - filled.length;
}

function fillableIds({panels}: Board, tappedId: string): string[] {
  const empty = panels.filter(
    panel => panel.id !== tappedId && !hasPicture(panel),
  );
  return [tappedId, ...empty.map(panel => panel.id)];
}

/** Fills the tapped panel and the empty ones in order, adding steps as needed. */
export function placePictures(
  board: Board,
  panelId: string,
  pictures: Picture[],
  newId: NewId,
): Board {
  let roomy = board;
  while (
    fillableIds(roomy, panelId).length < pictures.length &&
    canAddStep(roomy)
  ) {
    roomy = addStep(roomy, newId);
  }

  const targetIds = fillableIds(roomy, panelId).slice(0, pictures.length);
  return roomy.panels
    .filter(panel => targetIds.includes(panel.id))
    .reduce(
      (filled, panel, index) => placePicture(filled, panel.id, pictures[index]),
      roomy,
    );
}

export function rememberPicture(
  recents: Picture[],
  picture: Picture,
): Picture[] {
  const {photoId, symbolId, label} = picture;
  const others = recents.filter(recent => !isSamePicture(recent, picture));
  return [{photoId, symbolId, label}, ...others].slice(0, MAX_RECENT_PICTURES);
}
