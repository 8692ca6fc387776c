import {randomUUID} from 'expo-crypto';
import {router} from 'expo-router';
import {useTranslation} from 'react-i18next';

import {LOG_REPEAT_MS} from '@/constants/limits';
import {stopTimer} from '@/hooks/actions/timer';
import {useAttempt} from '@/hooks/useAttempt';
import {useRepeatGuard} from '@/hooks/useRepeatGuard';
import {holdHaptic, selectionHaptic} from '@/services/haptics';
import {addLogEntry, removeLogEntry} from '@/services/storage/history';
import {useBoardStore} from '@/store/boardStore';
import {useToastStore} from '@/store/toastStore';
import type {Outcome} from '@/types/history';
import {createLogEntry} from '@/utils/logEntry';
import {clearProgress, restoreProgress} from '@/utils/progress';

export function useLog(): (outcome: Outcome) => Promise<void> {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const isRepeat = useRepeatGuard(LOG_REPEAT_MS);
  const showToast = useToastStore(state => state.show);

  return async function log(outcome) {
    if (isRepeat()) return;
    if (outcome === 'completed') selectionHaptic();
    else holdHaptic();

    const {board, edit} = useBoardStore.getState();
    const entry = createLogEntry(board, outcome, new Date(), randomUUID);
    if (!(await attempt(() => addLogEntry(entry)))) return;
    stopTimer();
    edit(clearProgress);

    async function undo() {
      await removeLogEntry(entry);
      edit(cleared => restoreProgress(cleared, board));
    }

    function addDetails() {
      router.navigate({
        pathname: '/log-entry',
        params: {id: entry.id, day: entry.filedOn},
      });
    }

    showToast(
      t(`board.logged.${outcome}`),
      {label: t('board.addDetails'), onPress: addDetails},
      {label: t('common.undo'), onPress: () => attempt(undo)},
    );
  };
}
