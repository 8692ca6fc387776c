import {create} from 'zustand';

import type {Billing, Entitlement} from '@/services/billing';

export type PendingRequest = 'purchase' | 'restore' | null;

type PurchaseStore = {
  /** It can outlast the Paywall that started it. */
  pending: PendingRequest;
  /** The last definite answer since launch. */
  entitlement: Entitlement | null;
  /** What the adult was after when the Paywall opened. */
  wantedFeature: (() => void) | null;
  refresh: (billing: Billing) => Promise<Entitlement>;
  setPending: (pending: PendingRequest) => void;
  setWantedFeature: (open: (() => void) | null) => void;
};

export const usePurchaseStore = create<PurchaseStore>(set => ({
  pending: null,
  entitlement: null,
  wantedFeature: null,

  async refresh(billing) {
    const entitlement = await billing.getEntitlement();
    set({entitlement});
    return entitlement;
  },

  setPending: pending => set({pending}),
  setWantedFeature: wantedFeature => set({wantedFeature}),
}));
