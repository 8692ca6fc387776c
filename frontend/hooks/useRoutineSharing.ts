import {useTranslation} from 'react-i18next';

import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useLongJob} from '@/hooks/useLongJob';
import {useServices} from '@/hooks/useServices';
import {
  addRoutine,
  openQuickBoard,
  openRoutineFile,
  shareRoutine,
} from '@/services/transfer/routine';
import {usePhotoStore} from '@/store/photoStore';
import {usePinRequestStore} from '@/store/pinRequestStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {useToastStore} from '@/store/toastStore';
import type {Profile} from '@/types/profile';
import type {QuickBoard} from '@/types/routine';
import type {ByteSource} from '@/types/transfer';

export function useRoutineSharing() {
  const {t} = useTranslation();
  const {exports, filePicker, photoFiles} = useServices();
  const active = useActiveProfile();
  const runJob = useLongJob();
  const askForPin = usePinRequestStore(state => state.askForPin);
  const showToast = useToastStore(state => state.show);

  function open(quickBoard: QuickBoard) {
    const {photos} = usePhotoStore.getState();
    return openQuickBoard(photoFiles, quickBoard, photos);
  }

  async function copyTo(child: Profile, quickBoard: QuickBoard) {
    if (!(await askForPin(child))) return;
    await runJob(t('quickBoards.copying'), async () => {
      const {added} = await addRoutine(photoFiles, open(quickBoard), child.id);
      showToast(t('quickBoards.copied', {name: added.name, child: child.name}));
    });
  }

  function send(quickBoard: QuickBoard) {
    return runJob(t('quickBoards.sending'), () =>
      shareRoutine(exports, open(quickBoard)),
    );
  }

  async function addFrom(file: ByteSource) {
    const routine = await openRoutineFile(file);
    const stored = await addRoutine(photoFiles, routine, active.id);
    usePhotoStore.getState().open(active.id, stored.photos);
    useQuickBoardStore.getState().open(active.id, stored.quickBoards);
    showToast(t('quickBoards.imported', {name: stored.added.name}));
  }

  function importFile() {
    return runJob(t('quickBoards.importing'), async () => {
      const file = await filePicker.pick();
      if (file) await addFrom(file).finally(file.close);
    });
  }

  return {copyTo, send, importFile};
}
