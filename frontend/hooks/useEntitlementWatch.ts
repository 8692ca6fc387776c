import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {endPremium} from '@/hooks/actions/premium';
import {useAttempt} from '@/hooks/useAttempt';
import {useIsForeground} from '@/hooks/useIsForeground';
import {useIsLocked} from '@/hooks/useIsLocked';
import {useIsPremium} from '@/hooks/usePremium';
import {useServices} from '@/hooks/useServices';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useBusyStore} from '@/store/busyStore';
import {usePurchaseStore} from '@/store/purchaseStore';

/** Asks at launch and on each foreground, and acts on a definite answer. */
export function useEntitlementWatch(): void {
  const {t} = useTranslation();
  const {billing, dialogs} = useServices();
  const attempt = useAttempt();
  const isForeground = useIsForeground();
  const isPremium = useIsPremium();
  const isLocked = useIsLocked();
  const changeSettings = useAppSettingsStore(state => state.change);
  const isBusy = useBusyStore(state => state.holds > 0);
  const entitlement = usePurchaseStore(state => state.entitlement);
  const refresh = usePurchaseStore(state => state.refresh);

  const hasBegun = !isPremium && Boolean(entitlement?.productId);
  const hasLapsed = isPremium && entitlement?.productId === null;
  const mayInterrupt = !isLocked && !isBusy;

  useEffect(() => {
    if (!isForeground) return;
    refresh(billing).catch(() => {
      // No answer, as when offline, leaves the cached one standing.
    });
  }, [isForeground, billing, refresh]);

  useEffect(() => {
    if (hasBegun) changeSettings({isPremium: true});
  }, [hasBegun, changeSettings]);

  useEffect(() => {
    if (!hasLapsed || !mayInterrupt) return;
    async function applyLapse() {
      await endPremium();
      dialogs.tell({
        title: t('premium.lapsedTitle'),
        message: t('premium.lapsedMessage'),
      });
    }

    // What the adult has just confirmed goes first.
    const timeout = setTimeout(() => attempt(applyLapse));
    return () => clearTimeout(timeout);
  }, [hasLapsed, mayInterrupt, attempt, dialogs, t]);
}
