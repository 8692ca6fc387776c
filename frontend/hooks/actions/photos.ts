import {choosePictures} from '@/hooks/actions/pictures';
import type {PhotoFiles} from '@/services/photoFiles';
import {storePhotoFile} from '@/services/photoImport';
import type {ReportProgress} from '@/store/busyStore';
import {usePhotoStore} from '@/store/photoStore';
import {useRecentStore} from '@/store/recentStore';
import {useToastStore} from '@/store/toastStore';
import type {IncomingImage, PhotoAsset, PhotoOrigin} from '@/types/photo';
import {photoPicture} from '@/utils/pictures';

type PhotoImport = {
  panelId: string;
  images: IncomingImage[];
  origin: PhotoOrigin;
};

/** All or nothing: a failure leaves the board and the disk as they were. */
export async function importPhotos(
  photoFiles: PhotoFiles,
  {panelId, images, origin}: PhotoImport,
  report: ReportProgress,
): Promise<void> {
  const {profileId, save} = usePhotoStore.getState();
  const added: PhotoAsset[] = [];
  try {
    // One at a time, since each is decoded at full size.
    for (const image of images) {
      report(added.length, images.length);
      added.push(await storePhotoFile(photoFiles, profileId, image, origin));
    }
    await save(photos => [...added, ...photos]);
  } catch (error) {
    for (const {localPath} of added)
      await photoFiles.remove(profileId, localPath);
    throw error;
  }
  choosePictures(
    panelId,
    added.map(({id}) => photoPicture(id)),
  );
}

export async function deletePhoto(
  photoFiles: PhotoFiles,
  photo: PhotoAsset,
): Promise<void> {
  const {profileId, save} = usePhotoStore.getState();
  // An Undo could otherwise bring back a board that shows the photo.
  useToastStore.getState().dismiss();
  // The file goes first, so that a full phone has room for the writes.
  await photoFiles.remove(profileId, photo.localPath);
  await save(photos => photos.filter(({id}) => id !== photo.id));
  useRecentStore
    .getState()
    .edit(recents => recents.filter(({photoId}) => photoId !== photo.id));
}

export function toggleFavorite(photoId: string): Promise<void> {
  return usePhotoStore
    .getState()
    .save(photos =>
      photos.map(photo =>
        photo.id === photoId ? {...photo, favorite: !photo.favorite} : photo,
      ),
    );
}
