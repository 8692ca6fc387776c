import {randomUUID} from 'expo-crypto';

import {DEFAULT_COMFORT} from '@/constants/defaults';
import {slots} from '@/services/storage/slots';
import {readValue, writeValue} from '@/services/storage/values';
import {createBoard} from '@/utils/board';

/** Everything that the Board needs for one child. History is not part of it. */
export async function readChild(profileId: string) {
  const [board, photos, recents, quickBoards, comfort] = await Promise.all([
    readValue(slots.board(profileId)),
    readValue(slots.photos(profileId)),
    readValue(slots.recents(profileId)),
    readValue(slots.quickBoards(profileId)),
    readValue(slots.comfort(profileId)),
  ]);
  return {
    board: board ?? createBoard(profileId, new Date(), randomUUID),
    photos: photos ?? [],
    recents: recents ?? [],
    quickBoards: quickBoards ?? [],
    comfort: comfort ?? DEFAULT_COMFORT,
  };
}

/** Gives a new child a key, by which a damaged profile list can be rebuilt. */
export function writeFirstBoard(profileId: string): Promise<void> {
  const board = createBoard(profileId, new Date(), randomUUID);
  return writeValue(slots.board(profileId), board);
}
