import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

import type {ProductId} from '@/services/billing';

export const PURCHASE_RESULTS = [
  'succeeds',
  'fails',
  'is cancelled',
  'is slow',
] as const;

type Switches = {
  ownedProduct: ProductId | null;
  nextPurchase: (typeof PURCHASE_RESULTS)[number];
  isStoreOffline: boolean;
  adFails: boolean;
  showsControls: boolean;
  /** In the browser only. A phone asks for the real permission. */
  allowsReminders: boolean;
};

/** How the stand-ins behave. It survives a reload. */
export const useSwitches = create(
  persist<Switches>(
    () => ({
      ownedProduct: null,
      nextPurchase: 'succeeds',
      isStoreOffline: false,
      adFails: false,
      showsControls: true,
      allowsReminders: true,
    }),
    {
      name: 'dev-switches',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
