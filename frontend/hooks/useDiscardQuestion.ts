import {useTranslation} from 'react-i18next';

import {useConfirm} from '@/hooks/useConfirm';

/** Asks before typed text is thrown away. True if the adult agrees. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
}
