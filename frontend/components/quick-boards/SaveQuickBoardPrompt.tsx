import {useTranslation} from 'react-i18next';

import TextPrompt from '@/components/common/TextPrompt';
import {useSaveQuickBoard} from '@/hooks/useSaveQuickBoard';
import {useBoardStore} from '@/store/boardStore';
import {MAX_BOARD_NAME_LENGTH} from '@/types/bounds';
import {suggestBoardName} from '@/utils/snapshot';

type Props = {onClose: () => void};

export default function SaveQuickBoardPrompt({onClose}: Props) {
  const {t} = useTranslation();
  const saveQuickBoard = useSaveQuickBoard();
  const suggestedName = useBoardStore(state => suggestBoardName(state.board));

  async function handleSave(name: string) {
    if (await saveQuickBoard(name)) onClose();
  }

  return (
    <TextPrompt
      title={t('board.saveQuickBoard')}
      label={t('common.name')}
      initialText={suggestedName}
      maxLength={MAX_BOARD_NAME_LENGTH}
      validate={name => (name ? undefined : t('common.nameRequired'))}
      onSubmit={handleSave}
      onCancel={onClose}
    />
  );
}
