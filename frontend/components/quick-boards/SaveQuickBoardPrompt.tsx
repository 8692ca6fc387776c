import {useTranslation} from 'react-i18next';

import NamePrompt from '@/components/common/NamePrompt';
import {useSaveQuickBoard} from '@/hooks/useSaveQuickBoard';
import {useBoardStore} from '@/store/boardStore';
import {MAX_BOARD_NAME_LENGTH} from '@/types/bounds';
import {suggestBoardName} from '@/utils/snapshot';

type Props = {onClose: () => void};

export default function SaveQuickBoardPrompt({onClose}: Props) {
  const {t} = useTranslation();
  const saveQuickBoard = useSaveQuickBoard();
  const suggestedName = useBoardStore(state => suggestBoardName(state.board));

  return (
    <NamePrompt
      title={t('board.saveQuickBoard')}
      initialName={suggestedName}
      maxLength={MAX_BOARD_NAME_LENGTH}
      onSave={saveQuickBoard}
      onClose={onClose}
    />
  );
}
