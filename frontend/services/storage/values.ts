import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  forgetUnsaved,
  markUnsaved,
  useStorageHealth,
} from '@/services/storage/health';
import {damagedKey, type Slot} from '@/services/storage/slots';

async function setAside(key: string, text: string): Promise<void> {
  await AsyncStorage.setItem(damagedKey(key, Date.now()), text);
  await AsyncStorage.removeItem(key);
  useStorageHealth.setState({foundDamage: true});
}

/** Null for a missing value, and for a damaged one, which is set aside. */
export async function readValue<T>({key, schema}: Slot<T>): Promise<T | null> {
  const text =
    useStorageHealth.getState().unsaved.get(key) ??
    (await AsyncStorage.getItem(key));
  if (text === null) return null;

  try {
    return schema.parse(JSON.parse(text));
  } catch {
    await setAside(key, text);
    return null;
  }
}

async function putBack(key: string, text: string | null): Promise<void> {
  try {
    if (text === null) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, text);
  } catch {
    // This corrects the memory even when it fails, and the disk never changed.
  }
}

/** For a change that shows only once it is stored. Rejects if it is not. */
export async function writeValue<T>({key}: Slot<T>, value: T): Promise<void> {
  const earlierText = await AsyncStorage.getItem(key);
  try {
    await AsyncStorage.setItem(key, JSON.stringify(value));
  } catch (error) {
    // iOS keeps a failed write in memory, reads it back, and may store it later.
    await putBack(key, earlierText);
    throw error;
  }
}

async function keepText(key: string, text: string): Promise<boolean> {
  // From here on, a retry must not put an older text over this one.
  forgetUnsaved(key);
  try {
    await AsyncStorage.setItem(key, text);
    forgetUnsaved(key);
    return true;
  } catch {
    markUnsaved(key, text);
    return false;
  }
}

/** For a change that is already on screen. A failure waits for a retry. */
export function keepValue<T>({key}: Slot<T>, value: T): Promise<boolean> {
  return keepText(key, JSON.stringify(value));
}

export async function retryUnsaved(): Promise<void> {
  const {unsaved} = useStorageHealth.getState();
  await Promise.all([...unsaved].map(([key, text]) => keepText(key, text)));
}

export function listKeys(): Promise<readonly string[]> {
  return AsyncStorage.getAllKeys();
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  keys.forEach(forgetUnsaved);
  await AsyncStorage.multiRemove(keys);
}
