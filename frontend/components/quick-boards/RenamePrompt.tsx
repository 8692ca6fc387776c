import {useTranslation} from 'react-i18next';

import NamePrompt from '@/components/common/NamePrompt';
import {useAttempt} from '@/hooks/useAttempt';
import {useBoardStore} from '@/store/boardStore';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import {MAX_BOARD_NAME_LENGTH} from '@/types/bounds';
import type {QuickBoard} from '@/types/routine';
import {renameRoutine} from '@/utils/snapshot';

type Props = {quickBoard: QuickBoard; onClose: () => void};

export default function RenamePrompt({quickBoard, onClose}: Props) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const quickBoards = useQuickBoardStore(state => state.quickBoards);
  const rename = useQuickBoardStore(state => state.rename);
  const editBoard = useBoardStore(state => state.edit);

  const others = quickBoards.filter(({id}) => id !== quickBoard.id);

  async function renameEverywhere(name: string) {
    await rename(quickBoard.id, name);
    editBoard(board => renameRoutine(board, quickBoard.name, name));
  }

  return (
    <NamePrompt
      title={t('common.rename')}
      initialName={quickBoard.name}
      maxLength={MAX_BOARD_NAME_LENGTH}
      taken={{by: others, message: t('quickBoards.nameTaken')}}
      onSave={name => attempt(() => renameEverywhere(name))}
      onClose={onClose}
    />
  );
}
