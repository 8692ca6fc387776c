const zustand = jest.requireActual('zustand');

const stores = new Set();

export function create(initializer) {
  const store = zustand.create(initializer);
  // The stand-ins' switches belong to the world outside the app.
  if (!store.persist) stores.add(store);
  return store;
}

/** The app keeps all its memory in stores and components. */
export function forgetStores() {
  stores.forEach(store => store.setState(store.getInitialState(), true));
}
