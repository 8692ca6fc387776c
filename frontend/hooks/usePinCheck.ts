import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {NO_PIN_ATTEMPTS} from '@/constants/defaults';
import {useServices} from '@/hooks/useServices';
import {hasPinSecret, isPinRight} from '@/services/pins';
import {slots} from '@/services/storage/slots';
import {keepValue, readValue} from '@/services/storage/values';
import {useProfileStore} from '@/store/profileStore';
import type {Profile} from '@/types/profile';
import {recordWrongPin} from '@/utils/pinLockout';

type Status = 'checking' | 'ready' | 'unreadable';

export function usePinCheck({id, name}: Profile, onPass: () => void) {
  const {t} = useTranslation();
  const {dialogs, secrets} = useServices();
  const saveProfile = useProfileStore(state => state.saveOne);
  const [status, setStatus] = useState<Status>('checking');
  const [attempts, setAttempts] = useState(NO_PIN_ATTEMPTS);

  /** An error of any kind keeps the profile closed. */
  function check(task: () => Promise<void>) {
    setStatus('checking');
    task().then(
      () => setStatus('ready'),
      () => setStatus('unreadable'),
    );
  }

  function load() {
    check(async () => {
      setAttempts((await readValue(slots.pinAttempts(id))) ?? NO_PIN_ATTEMPTS);
      if (await hasPinSecret(secrets, id)) return;

      // A restored phone has the profile, but not its secret.
      await saveProfile(id, {hasPin: false});
      dialogs.tell({
        title: t('pin.goneTitle'),
        message: t('pin.goneMessage', {name}),
      });
      onPass();
    });
  }

  function submit(pin: string) {
    check(async () => {
      const isRight = await isPinRight(secrets, id, pin);
      const next = isRight
        ? NO_PIN_ATTEMPTS
        : recordWrongPin(attempts, Date.now());
      setAttempts(next);
      await keepValue(slots.pinAttempts(id), next);
      if (isRight) onPass();
    });
  }

  const loadOnOpen = useEffectEvent(load);
  useEffect(() => loadOnOpen(), []);

  return {status, attempts, submit, retry: load};
}
