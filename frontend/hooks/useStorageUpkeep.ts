import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsLocked} from '@/hooks/useIsLocked';
import {useServices} from '@/hooks/useServices';
import {useStorageHealth} from '@/services/storage/health';
import {purgeOldHistory} from '@/services/storage/history';
import {eraseLeftovers} from '@/services/storage/leftovers';

/** Tidies storage after the first frame, and reports damage that reads found. */
export function useStorageUpkeep(): void {
  const {t} = useTranslation();
  const services = useServices();
  const foundDamage = useStorageHealth(state => state.foundDamage);
  const isLocked = useIsLocked();

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      // What fails here is hidden already, and the next launch tries again.
      void Promise.allSettled([
        purgeOldHistory(new Date()),
        eraseLeftovers(services),
      ]);
    });
    return () => cancelAnimationFrame(frame);
  }, [services]);

  useEffect(() => {
    if (!foundDamage || isLocked) return;
    useStorageHealth.setState({foundDamage: false});
    services.dialogs.tell({
      title: t('common.damageTitle'),
      message: t('common.damageMessage'),
    });
  }, [foundDamage, isLocked, services, t]);
}
