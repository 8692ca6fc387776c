export type ProductId = 'monthly' | 'yearly' | 'lifetime';

export type Product = {
  id: ProductId;
  /** As the store words it for this buyer, currency included. */
  price: string;
  /** Null for a one-time purchase. */
  period: 'month' | 'year' | null;
};

/** The product that the adult owns, or null on the free tier. */
export type Entitlement = {productId: ProductId | null};

/** Each call rejects when the store gives no definite answer. */
export type Billing = {
  getProducts: () => Promise<Product[]>;
  purchase: (productId: ProductId) => Promise<'purchased' | 'cancelled'>;
  restore: () => Promise<void>;
  getEntitlement: () => Promise<Entitlement>;
};

/** With no vendor there is nothing to buy, and so nothing to own. */
export const billingWithoutVendor: Billing = {
  getProducts: async () => [],
  purchase: productId =>
    Promise.reject(new Error(`${productId} is not for sale`)),
  restore: async () => {},
  getEntitlement: async () => ({productId: null}),
};
