import {create} from 'zustand';

import {MAX_PHOTOS_PER_CHILD} from '@/constants/limits';
import {slots} from '@/services/storage/slots';
import {writeValue} from '@/services/storage/values';
import type {PhotoAsset} from '@/types/photo';
import {createQueue} from '@/utils/queue';
import {Refusal} from '@/utils/refusal';

type PhotoStore = {
  profileId: string;
  /** Newest first. */
  photos: PhotoAsset[];
  photosById: Map<string, PhotoAsset>;
  open: (profileId: string, photos: PhotoAsset[]) => void;
  /** Shows the change only once it is stored, and rejects if it is not. */
  save: (change: (photos: PhotoAsset[]) => PhotoAsset[]) => Promise<void>;
};

const inTurn = createQueue();

export const usePhotoStore = create<PhotoStore>((set, get) => ({
  profileId: '',
  photos: [],
  photosById: new Map(),

  open(profileId, photos) {
    const photosById = new Map(photos.map(photo => [photo.id, photo]));
    set({profileId, photos, photosById});
  },

  save: change =>
    inTurn(async () => {
      const {profileId, open} = get();
      const photos = change(get().photos);
      if (photos.length > MAX_PHOTOS_PER_CHILD)
        throw new Refusal('tooManyPhotos');
      await writeValue(slots.photos(profileId), photos);
      if (get().profileId === profileId) open(profileId, photos);
    }),
}));
