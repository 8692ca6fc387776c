import {useTranslation} from 'react-i18next';

import QuickBoardNamePrompt from '@/components/quick-boards/QuickBoardNamePrompt';
import {useAttempt} from '@/hooks/useAttempt';
import {useQuickBoardStore} from '@/store/quickBoardStore';
import type {QuickBoard} from '@/types/routine';

type Props = {quickBoard: QuickBoard; onClose: () => void};

export default function RenamePrompt({quickBoard, onClose}: Props) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const quickBoards = useQuickBoardStore(state => state.quickBoards);
  const rename = useQuickBoardStore(state => state.rename);

  const others = quickBoards.filter(({id}) => id !== quickBoard.id);

  return (
    <QuickBoardNamePrompt
      title={t('common.rename')}
      initialName={quickBoard.name}
      takenNames={others.map(({name}) => name)}
      onSave={name => attempt(() => rename(quickBoard.id, name))}
      onClose={onClose}
    />
  );
}
