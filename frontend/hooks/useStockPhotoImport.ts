import {useTranslation} from 'react-i18next';

import {DOWNLOAD_TIMEOUT_MS} from '@/constants/limits';
import {importPhotos} from '@/hooks/actions/photos';
import {useAttempt} from '@/hooks/useAttempt';
import {useServices} from '@/hooks/useServices';
import {type ReportProgress, useBusyStore} from '@/store/busyStore';
import type {PhotoOrigin} from '@/types/photo';
import type {StockPhoto} from '@/types/stockPhoto';
import {Refusal} from '@/utils/refusal';

/** Resolves to whether the photo is on the board. */
export function useStockPhotoImport(
  panelId: string,
): (photo: StockPhoto) => Promise<boolean> {
  const {t} = useTranslation();
  const {photoFiles} = useServices();
  const attempt = useAttempt();
  const withProgress = useBusyStore(state => state.withProgress);

  async function downloadAndPlace(
    {id, fullUrl, credit}: StockPhoto,
    report: ReportProgress,
  ) {
    const origin: PhotoOrigin = {source: 'search', remoteId: id, credit};
    const uri = await photoFiles
      .download(fullUrl, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS))
      .catch(() => {
        throw new Refusal('downloadFailed');
      });
    try {
      await importPhotos(
        photoFiles,
        {panelId, images: [{uri}], origin},
        report,
      );
    } finally {
      photoFiles.discard(uri);
    }
  }

  return photo =>
    attempt(() =>
      withProgress(t('photoSearch.downloading'), report =>
        downloadAndPlace(photo, report),
      ),
    );
}
