import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import BackupSummary from '@/components/backup/BackupSummary';
import ListRow from '@/components/common/ListRow';
import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useBusyWhileOpen} from '@/hooks/useBusyWhileOpen';
import {usePremiumGate} from '@/hooks/usePremium';
import {useRestore} from '@/hooks/useRestore';
import type {Unpacked} from '@/services/transfer/unpack';
import type {Backup} from '@/types/transfer';

type Props = {backup: Unpacked<Backup>};

export default function RestoreChoices({backup}: Props) {
  const {t} = useTranslation();
  const active = useActiveProfile();
  const withPremium = usePremiumGate();
  const {addAsNew, replace} = useRestore(backup);
  useBusyWhileOpen();

  return (
    <>
      <BackupSummary backup={backup.content} />
      <View className="pt-2">
        <ListRow
          icon="person-add-outline"
          label={t('backup.add')}
          hint={t('backup.addHint')}
          needsPremium
          onPress={() => withPremium(addAsNew)}
        />
        <ListRow
          icon="swap-horizontal-outline"
          label={t('backup.replace', {name: active.name})}
          hint={t('backup.replaceHint')}
          onPress={() => replace(active)}
        />
      </View>
    </>
  );
}
