import {useTranslation} from 'react-i18next';

import Footnote from '@/components/common/Footnote';
import ListRow from '@/components/common/ListRow';
import SectionTitle from '@/components/common/SectionTitle';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useBackup} from '@/hooks/useBackup';

type Props = {onChooseFile: () => void};

export default function BackupRows({onChooseFile}: Props) {
  const {t} = useTranslation();
  const active = useActiveProfile();
  const backUp = useBackup();

  return (
    <>
      <SectionTitle title={t('comfort.forChild', {name: active.name})} />
      <ListRow
        icon="share-outline"
        label={t('backup.make')}
        hint={t('backup.holds')}
        onPress={() => backUp(active)}
      />
      <SectionTitle title={t('backup.restore')} />
      <ListRow
        icon="folder-open-outline"
        label={t('backup.choose')}
        hint={t('backup.chooseHint')}
        onPress={onChooseFile}
      />
      <Footnote text={t('backup.keepPrivate')} />
    </>
  );
}
