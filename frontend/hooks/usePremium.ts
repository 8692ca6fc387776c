import {router} from 'expo-router';

import {useAppSettingsStore} from '@/store/appSettingsStore';
import {usePurchaseStore} from '@/store/purchaseStore';

export function useIsPremium(): boolean {
  return useAppSettingsStore(state => state.settings.isPremium);
}

/** Opens a premium feature: now, or after a purchase on the Paywall. */
export function usePremiumGate(): (openFeature: () => void) => void {
  const isPremium = useIsPremium();
  const setWantedFeature = usePurchaseStore(state => state.setWantedFeature);

  return function withPremium(openFeature) {
    if (isPremium) return openFeature();
    setWantedFeature(openFeature);
    router.navigate('/paywall');
  };
}
