import {router, useIsFocused} from 'expo-router';
import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useIsPremium} from '@/hooks/usePremium';
import {useServices} from '@/hooks/useServices';
import type {Product, ProductId} from '@/services/billing';
import {usePurchaseStore} from '@/store/purchaseStore';

type Problem =
  'purchaseFailed' | 'unconfirmed' | 'restoreFailed' | 'nothingToRestore';

export function useProducts() {
  const {billing} = useServices();
  const [products, setProducts] = useState<Product[] | 'loading' | 'failed'>(
    'loading',
  );

  const reload = useCallback(() => {
    setProducts('loading');
    billing.getProducts().then(setProducts, () => setProducts('failed'));
  }, [billing]);

  useEffect(reload, [reload]);

  return {products, reload};
}

export function usePurchase() {
  const {t} = useTranslation();
  const {billing, dialogs} = useServices();
  const refresh = usePurchaseStore(state => state.refresh);
  const pending = usePurchaseStore(state => state.pending);
  const setPending = usePurchaseStore(state => state.setPending);

  function tell(problem: Problem) {
    dialogs.tell({title: t('premium.title'), message: t(`premium.${problem}`)});
  }

  async function purchase(productId: ProductId) {
    setPending('purchase');
    try {
      if ((await billing.purchase(productId)) === 'cancelled') return;
      // The adult has paid by now, and must not be told otherwise.
      await refresh(billing).catch(() => tell('unconfirmed'));
    } catch {
      tell('purchaseFailed');
    } finally {
      setPending(null);
    }
  }

  async function restore() {
    setPending('restore');
    try {
      await billing.restore();
      const {productId} = await refresh(billing);
      if (!productId) tell('nothingToRestore');
    } catch {
      tell('restoreFailed');
    } finally {
      setPending(null);
    }
  }

  return {pending, purchase, restore};
}

/** Once premium begins, leaves the Paywall for the feature that led to it. */
export function useReturnToWantedFeature(): void {
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  const wantedFeature = usePurchaseStore(state => state.wantedFeature);
  const setWantedFeature = usePurchaseStore(state => state.setWantedFeature);

  const handleClosed = useEffectEvent(() => {
    setWantedFeature(null);
    if (isPremium) wantedFeature?.();
  });

  useEffect(() => {
    if (isPremium && isFocused && wantedFeature) router.back();
  }, [isPremium, isFocused, wantedFeature]);

  // The feature may navigate or lock, so it waits until this screen is gone.
  useEffect(() => () => handleClosed(), []);
}
