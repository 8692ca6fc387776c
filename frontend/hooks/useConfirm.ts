import {useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '@/hooks/useServices';
import type {Notice, Question} from '@/services/dialogs';
import {useBusyStore} from '@/store/busyStore';

/** Asks once, and keeps the board and the child as they are until the answer. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const {dialogs} = useServices();
  const whileBusy = useBusyStore(state => state.whileBusy);
  const isAsking = useRef(false);

  return async question => {
    if (isAsking.current) return false;
    isAsking.current = true;
    const isSure = await whileBusy(() => dialogs.confirm(question));
    isAsking.current = false;
    return isSure;
  };
}

export function useConfirmDeletion(): (notice: Notice) => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();

  return notice =>
    confirm({...notice, confirmLabel: t('common.delete'), isDestructive: true});
}
