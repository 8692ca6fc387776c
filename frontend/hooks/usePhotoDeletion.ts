import {useTranslation} from 'react-i18next';

import {deletePhoto} from '@/hooks/actions/photos';
import {useAttempt} from '@/hooks/useAttempt';
import {useConfirmDeletion} from '@/hooks/useConfirm';
import {useServices} from '@/hooks/useServices';
import {useBoardStore} from '@/store/boardStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import type {PhotoAsset} from '@/types/photo';
import {usesPhoto} from '@/utils/snapshot';

export function usePhotoDeletion(): (photo: PhotoAsset) => Promise<void> {
  const {t} = useTranslation();
  const {dialogs, photoFiles} = useServices();
  const confirmDeletion = useConfirmDeletion();
  const attempt = useAttempt();

  function reasonToKeep(photoId: string): string | undefined {
    if (usesPhoto(useBoardStore.getState().board, photoId))
      return t('savedPhotos.onBoard');
    const user = useQuickBoardStore
      .getState()
      .quickBoards.find(({snapshot}) => usesPhoto(snapshot, photoId));
    return user && t('savedPhotos.onQuickBoard', {name: user.name});
  }

  return async photo => {
    const reason = reasonToKeep(photo.id);
    if (reason)
      return dialogs.tell({
        title: t('savedPhotos.inUseTitle'),
        message: reason,
      });

    const isSure = await confirmDeletion({
      title: t('savedPhotos.deleteTitle'),
      message: t('savedPhotos.deleteMessage'),
    });
    if (isSure) await attempt(() => deletePhoto(photoFiles, photo));
  };
}
