import {Asset} from 'expo-asset';
import {SaveFormat} from 'expo-image-manipulator';

import {encodeImage} from '@/services/imageEncoder';
import type {PhotoFiles} from '@/services/photoFiles';
import type {PhotoAsset} from '@/types/photo';
import type {InlineImage} from '@/utils/documents/boardPages';

// A printed page cannot load local files on iOS, so it carries its pictures.

const SYMBOL_EDGE_PX = 600;
const PHOTO_EDGE_PX = 800;
const JPEG_QUALITY = 0.7;

async function inlineImage(
  photoFiles: PhotoFiles,
  sourceUri: string,
  maxEdge: number,
  format: SaveFormat,
): Promise<InlineImage> {
  const {uri, width, height, base64} = await encodeImage(sourceUri, maxEdge, {
    format,
    compress: JPEG_QUALITY,
    base64: true,
  });
  photoFiles.discard(uri);
  return {width, height, dataUri: `data:image/${format};base64,${base64}`};
}

/** A zoomed photo keeps more of its pixels, since less of it shows. */
export function inlinePhoto(
  photoFiles: PhotoFiles,
  profileId: string,
  {localPath}: PhotoAsset,
  zoom: number,
): Promise<InlineImage> {
  return inlineImage(
    photoFiles,
    photoFiles.uri(profileId, localPath),
    Math.round(PHOTO_EDGE_PX * zoom),
    localPath.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG,
  );
}

export async function inlineSymbol(
  photoFiles: PhotoFiles,
  bundledImage: number,
): Promise<InlineImage> {
  // In an Android release, a bundled image passes for downloaded, with only a
  // drawable's name as its address. A fresh asset copies it into a file.
  const {name, type, hash, uri} = Asset.fromModule(bundledImage);
  const {localUri} = await new Asset({name, type, hash, uri}).downloadAsync();
  return inlineImage(photoFiles, localUri!, SYMBOL_EDGE_PX, SaveFormat.PNG);
}
