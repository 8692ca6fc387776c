import {useTranslation} from 'react-i18next';

import QuickBoardNamePrompt from '@/components/quick-boards/QuickBoardNamePrompt';
import {useSaveQuickBoard} from '@/hooks/useSaveQuickBoard';
import {useBoardStore} from '@/store/boardStore';
import {suggestBoardName} from '@/utils/snapshot';

type Props = {onClose: () => void};

export default function SaveQuickBoardPrompt({onClose}: Props) {
  const {t} = useTranslation();
  const saveQuickBoard = useSaveQuickBoard();
  const suggestedName = useBoardStore(state => suggestBoardName(state.board));

  return (
    <QuickBoardNamePrompt
      title={t('board.saveQuickBoard')}
      initialName={suggestedName}
      onSave={saveQuickBoard}
      onClose={onClose}
    />
  );
}
