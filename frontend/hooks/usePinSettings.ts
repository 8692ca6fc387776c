import {useTranslation} from 'react-i18next';

import {useAttempt} from '@/hooks/useAttempt';
import {useServices} from '@/hooks/useServices';
import {removePin, savePin} from '@/services/pins';
import {usePinRequestStore} from '@/store/pinRequestStore';
import {useProfileStore} from '@/store/profileStore';
import {useToastStore} from '@/store/toastStore';
import type {Profile} from '@/types/profile';

export function usePinSettings(profile: Profile) {
  const {t} = useTranslation();
  const {secrets} = useServices();
  const attempt = useAttempt();
  const askForPin = usePinRequestStore(state => state.askForPin);
  const saveProfile = useProfileStore(state => state.saveOne);
  const showToast = useToastStore(state => state.show);

  function setPin(pin: string) {
    return attempt(async () => {
      await savePin(secrets, profile.id, pin);
      await saveProfile(profile.id, {hasPin: true});
      showToast(t('pin.saved'));
    });
  }

  async function clearPin() {
    if (!(await askForPin(profile))) return;
    await attempt(async () => {
      await saveProfile(profile.id, {hasPin: false});
      await removePin(secrets, profile.id);
      showToast(t('pin.removed'));
    });
  }

  return {setPin, clearPin};
}
