import {phone, recordWrite} from '@/test/fakes/phone';

function checkKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
}

export async function getItemAsync(key) {
  checkKey(key);
  if (phone.areSecretsUnreadable) throw new Error('Could not decrypt');
  return phone.secrets.get(key) ?? null;
}

export async function setItemAsync(key, value) {
  checkKey(key);
  recordWrite(key);
  phone.secrets.set(key, value);
}

export async function deleteItemAsync(key) {
  checkKey(key);
  recordWrite(key);
  phone.secrets.delete(key);
}
