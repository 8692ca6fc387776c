import {useTranslation} from 'react-i18next';

import {useActiveProfile} from '@/hooks/useActiveProfile';
import {useConfirm} from '@/hooks/useConfirm';
import {useServices} from '@/hooks/useServices';
import {holdHaptic} from '@/services/haptics';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {usePinRequestStore} from '@/store/pinRequestStore';
import {useToastStore} from '@/store/toastStore';

export function useLock() {
  const {t} = useTranslation();
  const {dialogs} = useServices();
  const confirm = useConfirm();
  const profile = useActiveProfile();
  const lockExplained = useAppSettingsStore(
    state => state.settings.lockExplained,
  );
  const changeSettings = useAppSettingsStore(state => state.change);
  const askForPin = usePinRequestStore(state => state.askForPin);
  const dismissToast = useToastStore(state => state.dismiss);

  async function lock() {
    const isUnderstood =
      lockExplained ||
      (await confirm({
        title: t('lock.explainTitle'),
        message: t('lock.explainMessage'),
        confirmLabel: t('lock.lockNow'),
      }));
    if (!isUnderstood) return;
    dismissToast();
    const isStored = await changeSettings({
      isLocked: true,
      lockExplained: true,
    });
    if (!isStored) {
      dialogs.tell({
        title: t('lock.unsavedTitle'),
        message: t('lock.unsavedMessage'),
      });
    }
  }

  async function unlock() {
    holdHaptic();
    if (await askForPin(profile)) changeSettings({isLocked: false});
  }

  return {lock, unlock};
}
