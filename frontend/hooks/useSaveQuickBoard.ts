import {randomUUID} from 'expo-crypto';
import {useTranslation} from 'react-i18next';

import {useAttempt} from '@/hooks/useAttempt';
import {useConfirm} from '@/hooks/useConfirm';
import {useBoardStore} from '@/store/boardStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {useToastStore} from '@/store/toastStore';
import type {QuickBoard} from '@/types/routine';
import {nameRoutine, takeSnapshot} from '@/utils/snapshot';
import {isSameText} from '@/utils/text';

/** Saves the live board under a name. Resolves to whether it was saved. */
export function useSaveQuickBoard(): (name: string) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const showToast = useToastStore(state => state.show);

  function mayReplace({name}: QuickBoard) {
    return confirm({
      title: t('board.replaceTitle', {name}),
      message: t('board.replaceMessage'),
      confirmLabel: t('common.replace'),
    });
  }

  return async name => {
    const {board, edit} = useBoardStore.getState();
    const {quickBoards, save} = useQuickBoardStore.getState();
    const namesake = quickBoards.find(other => isSameText(other.name, name));
    if (namesake && !(await mayReplace(namesake))) return false;

    const quickBoard: QuickBoard = {
      // Keeping the id keeps the schedules that load it.
      id: namesake?.id ?? randomUUID(),
      profileId: board.profileId,
      name,
      snapshot: takeSnapshot(board),
      createdAt: new Date().toISOString(),
    };
    return attempt(async () => {
      await save(all => [
        quickBoard,
        ...all.filter(({id}) => id !== quickBoard.id),
      ]);
      edit(saved => nameRoutine(saved, name));
      showToast(t('board.savedQuickBoard', {name}));
    });
  };
}
