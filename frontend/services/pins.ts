import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';

import type {Secrets} from '@/services/secrets';
import {type PinSecret, pinSecretSchema} from '@/types/profile';

// The secure store refuses a colon in a key.
function secretKey(profileId: string): string {
  return `pin.${profileId}`;
}

function hashPin(pin: string, salt: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, salt + pin);
}

export async function savePin(
  secrets: Secrets,
  profileId: string,
  pin: string,
): Promise<void> {
  const pinSalt = randomUUID();
  const secret: PinSecret = {pinSalt, pinHash: await hashPin(pin, pinSalt)};
  await secrets.write(secretKey(profileId), JSON.stringify(secret));
}

export async function hasPinSecret(
  secrets: Secrets,
  profileId: string,
): Promise<boolean> {
  return (await secrets.read(secretKey(profileId))) !== null;
}

export async function isPinRight(
  secrets: Secrets,
  profileId: string,
  pin: string,
): Promise<boolean> {
  const text = await secrets.read(secretKey(profileId));
  if (text === null) return false;
  const {pinHash, pinSalt} = pinSecretSchema.parse(JSON.parse(text));
  return (await hashPin(pin, pinSalt)) === pinHash;
}

export async function copyPin(
  secrets: Secrets,
  fromId: string,
  toId: string,
): Promise<void> {
  const text = await secrets.read(secretKey(fromId));
  if (text !== null) await secrets.write(secretKey(toId), text);
}

export function removePin(secrets: Secrets, profileId: string): Promise<void> {
  return secrets.remove(secretKey(profileId));
}
