import {create} from 'zustand';

import type {Billing, Entitlement} from '@/services/billing';

type PurchaseStore = {
  /** The last definite answer since launch. */
  entitlement: Entitlement | null;
  /** What the adult was after when the Paywall opened. */
  wantedFeature: (() => void) | null;
  refresh: (billing: Billing) => Promise<Entitlement>;
  setWantedFeature: (open: (() => void) | null) => void;
};

export const usePurchaseStore = create<PurchaseStore>(set => ({
  entitlement: null,
  wantedFeature: null,

  async refresh(billing) {
    const entitlement = await billing.getEntitlement();
    set({entitlement});
    return entitlement;
  },

  setWantedFeature: wantedFeature => set({wantedFeature}),
}));
