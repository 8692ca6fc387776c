import {Platform} from 'react-native';

import {phone, recordWrite} from '@/test/fakes/phone';

// Android writes a larger value, but cannot read it back.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;
// iOS stores all values up to this length in one file, written whole.
const MAX_SHORT_LENGTH = 1024;

function storeShortFailedValues() {
  for (const [key, text] of phone.failedValues) {
    if (text.length > MAX_SHORT_LENGTH) continue;
    phone.storage.set(key, text);
    phone.failedValues.delete(key);
  }
}

export default {
  async getItem(key) {
    phone.reads.push(key);
    const text = phone.failedValues.get(key) ?? phone.storage.get(key) ?? null;
    if (
      phone.failsToRead(key) ||
      Buffer.byteLength(text ?? '') > MAX_READABLE_BYTES
    ) {
      throw new Error(`Cannot read ${key}`);
    }
    return text;
  },

  async setItem(key, text) {
    if (Platform.OS === 'ios') phone.failedValues.set(key, text);
    recordWrite(key);
    phone.failedValues.delete(key);
    phone.storage.set(key, text);
    if (text.length <= MAX_SHORT_LENGTH) storeShortFailedValues();
  },

  async removeItem(key) {
    phone.failedValues.delete(key);
    recordWrite(key);
    phone.storage.delete(key);
    storeShortFailedValues();
  },

  // As on iOS, a failure leaves the earlier keys removed.
  async multiRemove(keys) {
    if (keys.length === 0)
      throw new Error('Expected a non-empty array of keys');
    for (const key of keys) await this.removeItem(key);
  },

  async getAllKeys() {
    return [...phone.storage.keys()];
  },
};
