import {phone, recordWrite} from '@/test/fakes/phone';

// Android writes a larger value, but cannot read it back.
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export default {
  async getItem(key) {
    phone.reads.push(key);
    const text = phone.storage.get(key) ?? null;
    if (
      phone.failsToRead(key) ||
      Buffer.byteLength(text ?? '') > MAX_READABLE_BYTES
    ) {
      throw new Error(`Cannot read ${key}`);
    }
    return text;
  },

  async setItem(key, text) {
    recordWrite(key);
    phone.storage.set(key, text);
  },

  async removeItem(key) {
    recordWrite(key);
    phone.storage.delete(key);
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
