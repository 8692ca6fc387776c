import {randomUUID} from 'expo-crypto';

import {
  MAX_PHOTOS_PER_CHILD,
  MAX_QUICK_BOARDS_PER_CHILD,
} from '@/constants/limits';
import type {Exports} from '@/services/exports';
import type {PhotoFiles} from '@/services/photoFiles';
import {readChild} from '@/services/storage/child';
import {slots} from '@/services/storage/slots';
import {writeValue} from '@/services/storage/values';
import {packAndShare} from '@/services/transfer/pack';
import {type ReadPhoto, unpack} from '@/services/transfer/unpack';
import {writeIncoming} from '@/services/transfer/writeIncoming';
import {MAX_BOARD_NAME_LENGTH} from '@/types/bounds';
import type {PhotoAsset} from '@/types/photo';
import type {QuickBoard} from '@/types/routine';
import {
  type ByteSource,
  type SharedRoutine,
  sharedRoutineSchema,
} from '@/types/transfer';
import {createCopier} from '@/utils/copier';
import {freeName} from '@/utils/freeName';
import {Refusal} from '@/utils/refusal';
import {toSharedRoutine} from '@/utils/transfer';

type RoutineSource = {content: SharedRoutine; readPhoto: ReadPhoto};

export function openQuickBoard(
  photoFiles: PhotoFiles,
  quickBoard: QuickBoard,
  savedPhotos: PhotoAsset[],
): RoutineSource {
  return {
    content: toSharedRoutine(quickBoard, savedPhotos, new Date()),
    async readPhoto({localPath}) {
      const bytes = await photoFiles.read(quickBoard.profileId, localPath);
      if (!bytes?.length) throw new Refusal('lostPhoto');
      return bytes;
    },
  };
}

export function openRoutineFile(file: ByteSource): Promise<RoutineSource> {
  return unpack(file, 'routine', sharedRoutineSchema);
}

export function shareRoutine(
  exports: Exports,
  {content, readPhoto}: RoutineSource,
): Promise<void> {
  return packAndShare(exports, 'routine', content.name, async ({addPhoto}) => {
    for (const photo of content.photos) addPhoto(photo, await readPhoto(photo));
    return content;
  });
}

/** Gives a child a copy of their own, and resolves to their lists as stored. */
export async function addRoutine(
  photoFiles: PhotoFiles,
  {content, readPhoto}: RoutineSource,
  profileId: string,
) {
  const before = await readChild(profileId);
  const copy = createCopier(profileId, randomUUID);
  const added: QuickBoard = {
    id: randomUUID(),
    profileId,
    name: freeName(content.name, before.quickBoards, MAX_BOARD_NAME_LENGTH),
    snapshot: copy.snapshot(content.snapshot),
    createdAt: new Date().toISOString(),
  };
  const quickBoards = [added, ...before.quickBoards];
  const photos = [...content.photos.map(copy.photo), ...before.photos];
  if (quickBoards.length > MAX_QUICK_BOARDS_PER_CHILD) {
    throw new Refusal('tooManyQuickBoards');
  }
  if (photos.length > MAX_PHOTOS_PER_CHILD) throw new Refusal('tooManyPhotos');

  // In this order, and back, nothing stored ever points at something missing.
  let arePhotosListed = false;
  try {
    for (const photo of content.photos) {
      const bytes = await readPhoto(photo);
      await photoFiles.write(profileId, copy.photo(photo).localPath, bytes);
    }
    await writeIncoming(slots.photos(profileId), photos);
    arePhotosListed = true;
    await writeIncoming(slots.quickBoards(profileId), quickBoards);
  } catch (error) {
    if (arePhotosListed)
      await writeValue(slots.photos(profileId), before.photos);
    for (const photo of content.photos) {
      await photoFiles.remove(profileId, copy.photo(photo).localPath);
    }
    throw error;
  }
  return {added, quickBoards, photos};
}
