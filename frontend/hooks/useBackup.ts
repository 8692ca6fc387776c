import {useTranslation} from 'react-i18next';

import {useLongJob} from '@/hooks/useLongJob';
import {useServices} from '@/hooks/useServices';
import {shareBackup} from '@/services/transfer/backup';
import type {Profile} from '@/types/profile';

export function useBackup(): (profile: Profile) => Promise<boolean> {
  const {t} = useTranslation();
  const services = useServices();
  const runJob = useLongJob();

  return profile =>
    runJob(t('backup.making'), async advance => {
      const {lostPhotoCount} = await shareBackup(services, profile, advance);
      if (lostPhotoCount === 0) return;
      services.dialogs.tell({
        title: t('backup.lostTitle'),
        message: t('backup.lost', {count: lostPhotoCount}),
      });
    });
}
