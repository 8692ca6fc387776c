import {
  ImageManipulator,
  type ImageRef,
  type ImageResult,
  type SaveOptions,
} from 'expo-image-manipulator';

import {Refusal} from '@/utils/refusal';

/** Writes the pixels anew: upright, without location data, never enlarged. */
export async function encodeImage(
  uri: string,
  maxEdge: number,
  options: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync().catch(() => {
      throw new Refusal('unreadableImage');
    });
    const {width, height} = image;
    if (Math.max(width, height) > maxEdge) {
      const fullSize = image;
      context.resize(width > height ? {width: maxEdge} : {height: maxEdge});
      image = await context.renderAsync();
      fullSize.release();
    }
    return await image.saveAsync(options);
  } finally {
    // A decoded camera photo can take 190 MB.
    image?.release();
    context.release();
  }
}
