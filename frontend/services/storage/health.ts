import {create} from 'zustand';

type StorageHealth = {
  /** The latest text of each key whose last write failed. */
  unsaved: Map<string, string>;
  /** A value was set aside, and the adult has yet to be told. */
  foundDamage: boolean;
};

export const useStorageHealth = create<StorageHealth>(() => ({
  unsaved: new Map(),
  foundDamage: false,
}));

export function markUnsaved(key: string, text: string): void {
  useStorageHealth.setState(({unsaved}) => ({
    unsaved: new Map(unsaved).set(key, text),
  }));
}

export function forgetUnsaved(key: string): void {
  const unsaved = new Map(useStorageHealth.getState().unsaved);
  if (unsaved.delete(key)) useStorageHealth.setState({unsaved});
}
