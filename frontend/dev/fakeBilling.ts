import {useSwitches} from '@/dev/switches';
import type {Billing} from '@/services/billing';

export const SLOW_PURCHASE_MS = 5000;

function reachStore() {
  const switches = useSwitches.getState();
  if (switches.isStoreOffline) throw new Error('The store is offline');
  return switches;
}

export const fakeBilling: Billing = {
  async getProducts() {
    reachStore();
    return [
      {id: 'monthly', price: '$2.99', period: 'month'},
      {id: 'yearly', price: '$19.99', period: 'year'},
      {id: 'lifetime', price: '$49.99', period: null},
    ];
  },

  async purchase(productId) {
    const {nextPurchase} = reachStore();
    if (nextPurchase === 'fails') throw new Error('The payment was declined');
    if (nextPurchase === 'is cancelled') return 'cancelled';
    if (nextPurchase === 'is slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_PURCHASE_MS));
    }
    useSwitches.setState({ownedProduct: productId});
    return 'purchased';
  },

  async restore() {
    reachStore();
  },

  async getEntitlement() {
    return {productId: reachStore().ownedProduct};
  },
};
