import {router} from 'expo-router';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {restoreBackup} from '@/hooks/actions/restore';
import {useConfirm} from '@/hooks/useConfirm';
import {useLongJob} from '@/hooks/useLongJob';
import {useServices} from '@/hooks/useServices';
import type {PickedFile} from '@/services/filePicker';
import {openBackup} from '@/services/transfer/restore';
import type {Unpacked} from '@/services/transfer/unpack';
import {useToastStore} from '@/store/toastStore';
import type {Profile} from '@/types/profile';
import type {Backup} from '@/types/transfer';

type Choice = {file: PickedFile; backup: Unpacked<Backup>};

/** The backup that the adult picked. Its file stays open until it is put away. */
export function useChosenBackup() {
  const {t} = useTranslation();
  const {filePicker} = useServices();
  const runJob = useLongJob();
  const [choice, setChoice] = useState<Choice | null>(null);

  useEffect(() => () => choice?.file.close(), [choice]);

  function choose() {
    return runJob(t('backup.opening'), async () => {
      const file = await filePicker.pick();
      if (!file) return;
      try {
        setChoice({file, backup: await openBackup(file)});
      } catch (error) {
        file.close();
        throw error;
      }
    });
  }

  return {backup: choice?.backup, choose, putAway: () => setChoice(null)};
}

export function useRestore(backup: Unpacked<Backup>) {
  const {t} = useTranslation();
  const services = useServices();
  const confirm = useConfirm();
  const runJob = useLongJob();
  const showToast = useToastStore(state => state.show);
  const {name} = backup.content.child;

  async function restore(replacedId: string | null) {
    const isRestored = await runJob(t('backup.restoring'), advance =>
      restoreBackup(services, backup, replacedId, advance),
    );
    if (!isRestored) return;
    router.dismissTo('/');
    showToast(t('backup.restored', {name}));
  }

  async function replace(profile: Profile) {
    const names = {current: profile.name, restored: name};
    const isSure = await confirm({
      title: t('backup.replaceTitle', names),
      message: t('backup.replaceMessage', names),
      confirmLabel: t('common.replace'),
      isDestructive: true,
    });
    if (isSure) await restore(profile.id);
  }

  return {addAsNew: () => restore(null), replace};
}
