import {useServices} from '@/hooks/useServices';
import {usePhotoStore} from '@/store/photoStore';
import type {PhotoAsset} from '@/types/photo';

export type ShownPhoto = PhotoAsset & {uri: string};

/** One of the active child's photos, or undefined once it has been deleted. */
export function usePhoto(photoId: string | null): ShownPhoto | undefined {
  const {photoFiles} = useServices();
  const profileId = usePhotoStore(state => state.profileId);
  const photo = usePhotoStore(state =>
    photoId === null ? undefined : state.photosById.get(photoId),
  );
  return photo && {...photo, uri: photoFiles.uri(profileId, photo.localPath)};
}
