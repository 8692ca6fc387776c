import {useTranslation} from 'react-i18next';

import {importPhotos} from '@/hooks/actions/photos';
import {useAttempt} from '@/hooks/useAttempt';
import {useServices} from '@/hooks/useServices';
import {useBusyStore} from '@/store/busyStore';
import type {IncomingImage, PendingPick} from '@/types/photo';

/** Puts what the camera or the library handed over on the board. */
export function usePickImport() {
  const {t} = useTranslation();
  const {photoFiles} = useServices();
  const attempt = useAttempt();
  const withProgress = useBusyStore(state => state.withProgress);

  return async ({panelId, source}: PendingPick, images: IncomingImage[]) => {
    if (images.length === 0) return;

    const origin = {source, remoteId: null, credit: null};
    await attempt(() =>
      withProgress(t('pictures.adding', {count: images.length}), report =>
        importPhotos(photoFiles, {panelId, images, origin}, report),
      ),
    );
    // The picker's copy can still hold the place where it was taken.
    images.forEach(({uri}) => photoFiles.discard(uri));
  };
}
