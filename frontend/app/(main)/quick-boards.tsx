import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import QuickBoardList from '@/components/quick-boards/QuickBoardList';
import QuickBoardOptions from '@/components/quick-boards/QuickBoardOptions';
import {useRoutineSharing} from '@/hooks/useRoutineSharing';
import type {QuickBoard} from '@/types/routine';

export default function QuickBoardsScreen() {
  const {t} = useTranslation();
  const {importFile} = useRoutineSharing();
  const [chosen, setChosen] = useState<QuickBoard | null>(null);

  return (
    <Screen
      title={t('menu.quickBoards')}
      overlay={
        chosen && (
          <QuickBoardOptions
            quickBoard={chosen}
            onClose={() => setChosen(null)}
          />
        )
      }
      footer={
        <PillButton
          look="outline"
          icon="download-outline"
          label={t('quickBoards.import')}
          onPress={importFile}
        />
      }
    >
      <QuickBoardList onOptions={setChosen} />
    </Screen>
  );
}
