import {router} from 'expo-router';
import {useEffect, useEffectEvent} from 'react';

import {useAttempt} from '@/hooks/useAttempt';
import {usePickImport} from '@/hooks/usePickImport';
import {
  askForCamera,
  pickPhotos,
  recoverPickedPhotos,
  takePhoto,
} from '@/services/photoPicker';
import {slots} from '@/services/storage/slots';
import {readValue, writeValue} from '@/services/storage/values';
import {useBoardStore} from '@/store/boardStore';
import {useBusyStore} from '@/store/busyStore';
import type {IncomingImage, PendingPick} from '@/types/photo';
import {roomForPictures} from '@/utils/pictures';

export function usePhotoPick(panelId: string) {
  const attempt = useAttempt();
  const importPick = usePickImport();
  const whileBusy = useBusyStore(state => state.whileBusy);

  async function pick(
    source: PendingPick['source'],
    launch: () => Promise<IncomingImage[]>,
  ) {
    const {profileId} = useBoardStore.getState().board;
    await whileBusy(() =>
      attempt(async () => {
        await writeValue(slots.pendingPick(profileId), {panelId, source});
        await importPick({panelId, source}, await launch());
      }),
    );
  }

  function fromCamera() {
    return pick('camera', async () => {
      if (await askForCamera()) return takePhoto();
      router.navigate({pathname: '/camera', params: {panelId}});
      return [];
    });
  }

  function fromLibrary() {
    const {board} = useBoardStore.getState();
    return pick('library', () => pickPhotos(roomForPictures(board, panelId)));
  }

  return {fromCamera, fromLibrary};
}

/** Places a photo that was picked after Android had closed the app. */
export function usePickRecovery(): void {
  const attempt = useAttempt();
  const importPick = usePickImport();

  const recover = useEffectEvent(() =>
    attempt(async () => {
      const images = await recoverPickedPhotos();
      if (images.length === 0) return;
      const {profileId} = useBoardStore.getState().board;
      const pendingPick = await readValue(slots.pendingPick(profileId));
      if (pendingPick) await importPick(pendingPick, images);
    }),
  );

  useEffect(() => {
    void useBusyStore.getState().whileBusy(() => recover());
  }, []);
}
