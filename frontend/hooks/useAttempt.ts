import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import {Refusal} from '@/utils/refusal';

/** Resolves to whether the task went through in the end. */
type Attempt = (task: () => Promise<unknown>) => Promise<boolean>;

/** Runs what the adult asked for. A failure is explained, with a retry. */
export function useAttempt(): Attempt {
  const {t} = useTranslation();
  const {dialogs} = useServices();

  return useCallback<Attempt>(
    async function attempt(task): Promise<boolean> {
      try {
        await task();
        return true;
      } catch (error) {
        const title = t('common.failedTitle');
        if (error instanceof Refusal) {
          dialogs.tell({title, message: t(`refusals.${error.reason}`)});
          return false;
        }
        const wantsRetry = await dialogs.confirm({
          title,
          message: t('common.failedMessage'),
          confirmLabel: t('common.retry'),
        });
        return wantsRetry && attempt(task);
      }
    },
    [dialogs, t],
  );
}
