import {useTranslation} from 'react-i18next';

import BackupRows from '@/components/backup/BackupRows';
import RestoreChoices from '@/components/backup/RestoreChoices';
import PillButton from '@/components/common/PillButton';
import Screen from '@/components/common/Screen';
import ScrollBody from '@/components/common/ScrollBody';
import {useChosenBackup} from '@/hooks/useRestore';

export default function BackupScreen() {
  const {t} = useTranslation();
  const {backup, choose, putAway} = useChosenBackup();

  return (
    <Screen
      title={t('settings.backup')}
      footer={
        backup && (
          <PillButton
            look="outline"
            label={t('common.cancel')}
            onPress={putAway}
          />
        )
      }
    >
      <ScrollBody>
        {backup ? (
          <RestoreChoices backup={backup} />
        ) : (
          <BackupRows onChooseFile={choose} />
        )}
      </ScrollBody>
    </Screen>
  );
}
