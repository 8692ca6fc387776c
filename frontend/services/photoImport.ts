import {randomUUID} from 'expo-crypto';
import {SaveFormat} from 'expo-image-manipulator';

import {MAX_PHOTO_EDGE_PX} from '@/constants/limits';
import {encodeImage} from '@/services/imageEncoder';
import type {PhotoFiles} from '@/services/photoFiles';
import type {IncomingImage, PhotoAsset, PhotoOrigin} from '@/types/photo';

const JPEG_QUALITY = 0.85;

function mayBeTransparent({uri, mimeType}: IncomingImage): boolean {
  return /[./](png|webp|gif)$/i.test(mimeType ?? uri);
}

/** Puts a resized copy in the child's folder and describes it. */
export async function storePhotoFile(
  photoFiles: PhotoFiles,
  profileId: string,
  incoming: IncomingImage,
  origin: PhotoOrigin,
): Promise<PhotoAsset> {
  // Android turns a transparent pictogram black in JPEG.
  const isPng = mayBeTransparent(incoming);
  const {uri, width, height} = await encodeImage(
    incoming.uri,
    MAX_PHOTO_EDGE_PX,
    {
      format: isPng ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    },
  );

  const id = randomUUID();
  const localPath = `${id}.${isPng ? 'png' : 'jpg'}`;
  try {
    await photoFiles.adopt(profileId, localPath, uri);
  } finally {
    photoFiles.discard(uri);
  }

  const createdAt = new Date().toISOString();
  return {id, localPath, width, height, ...origin, favorite: false, createdAt};
}
