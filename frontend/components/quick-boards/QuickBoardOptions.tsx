import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Footnote from '@/components/common/Footnote';
import ListRow from '@/components/common/ListRow';
import Sheet from '@/components/common/Sheet';
import CopySheet from '@/components/quick-boards/CopySheet';
import RenamePrompt from '@/components/quick-boards/RenamePrompt';
import {useQuickBoardDeletion} from '@/hooks/useQuickBoardDeletion';
import {useRoutineSharing} from '@/hooks/useRoutineSharing';
import type {QuickBoard} from '@/types/routine';

type Props = {quickBoard: QuickBoard; onClose: () => void};

export default function QuickBoardOptions({quickBoard, onClose}: Props) {
  const {t} = useTranslation();
  const {send} = useRoutineSharing();
  const askToDelete = useQuickBoardDeletion();
  const [chosen, setChosen] = useState<'rename' | 'copy' | null>(null);

  function closeAnd(act: (quickBoard: QuickBoard) => unknown) {
    onClose();
    act(quickBoard);
  }

  if (chosen === 'rename') {
    return <RenamePrompt quickBoard={quickBoard} onClose={onClose} />;
  }
  if (chosen === 'copy') {
    return <CopySheet quickBoard={quickBoard} onClose={onClose} />;
  }
  return (
    <Sheet title={quickBoard.name} onClose={onClose}>
      <ListRow
        icon="create-outline"
        label={t('common.rename')}
        onPress={() => setChosen('rename')}
      />
      <ListRow
        icon="people-outline"
        label={t('quickBoards.copy')}
        onPress={() => setChosen('copy')}
      />
      <ListRow
        kind="action"
        icon="share-outline"
        label={t('quickBoards.send')}
        onPress={() => closeAnd(send)}
      />
      <ListRow
        kind="destructive"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => closeAnd(askToDelete)}
      />
      <Footnote text={t('quickBoards.sendNote')} />
    </Sheet>
  );
}
