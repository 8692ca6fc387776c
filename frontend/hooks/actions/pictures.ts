import {randomUUID} from 'expo-crypto';

import {selectionHaptic} from '@/services/haptics';
import {useBoardStore} from '@/store/boardStore';
import {useRecentStore} from '@/store/recentStore';
import type {Board, Picture} from '@/types/board';
import {
  hasPicture,
  isSamePicture,
  photoPicture,
  placePictures,
  rememberPicture,
  setLabel,
} from '@/utils/pictures';

/** Recent keeps each picture with the label that it has on the board. */
function rememberAsLabelled(board: Board, pictures: Picture[]): void {
  const panels = board.panels.filter(
    panel =>
      hasPicture(panel) &&
      pictures.some(picture => isSamePicture(picture, panel)),
  );
  useRecentStore
    .getState()
    .edit(recents => panels.reduce(rememberPicture, recents));
}

export function choosePictures(panelId: string, pictures: Picture[]): void {
  selectionHaptic();
  useBoardStore
    .getState()
    .edit(board => placePictures(board, panelId, pictures, randomUUID));
  rememberAsLabelled(useBoardStore.getState().board, pictures);
}

export function chooseSavedPhoto(panelId: string, photoId: string): void {
  const recent = useRecentStore
    .getState()
    .recents.find(picture => picture.photoId === photoId);
  choosePictures(panelId, [recent ?? photoPicture(photoId)]);
}

export function labelPanel(panelId: string, label: string): void {
  useBoardStore.getState().edit(board => setLabel(board, panelId, label));
  const {board} = useBoardStore.getState();
  rememberAsLabelled(
    board,
    board.panels.filter(({id}) => id === panelId),
  );
}
