import {randomUUID} from 'expo-crypto';

import {i18n} from '@/services/i18n';
import {hasPinSecret} from '@/services/pins';
import type {Secrets} from '@/services/secrets';
import {writeFirstBoard} from '@/services/storage/child';
import {ownerOfKey, slots} from '@/services/storage/slots';
import {listKeys, readValue, writeValue} from '@/services/storage/values';
import type {Profile} from '@/types/profile';
import {avatarColorAt} from '@/utils/profiles';

function numberedProfile(id: string, index: number): Profile {
  return {
    id,
    name: i18n.t('profiles.numberedName', {number: index + 1}),
    color: avatarColorAt(index),
    hasPin: false,
    createdAt: new Date().toISOString(),
  };
}

/** A child with an empty board, not yet in the profile list. */
export async function createProfile(
  details?: Pick<Profile, 'name' | 'color'>,
): Promise<Profile> {
  const profile = {...numberedProfile(randomUUID(), 0), ...details};
  await writeFirstBoard(profile.id);
  return profile;
}

/** The active child comes first, to stay the one that the free tier opens. */
async function rebuildProfiles(
  secrets: Secrets,
  activeId: string,
): Promise<Profile[]> {
  const owners = new Set(
    (await listKeys()).flatMap(key => ownerOfKey(key) ?? []),
  );
  const ids = owners.delete(activeId) ? [activeId, ...owners] : [...owners];
  return Promise.all(
    ids.map(async (id, index) => ({
      ...numberedProfile(id, index),
      hasPin: await hasPinSecret(secrets, id),
    })),
  );
}

/** Never empty: a lost list is rebuilt, and a fresh install gets one child. */
export async function readProfiles(
  secrets: Secrets,
  activeId: string,
): Promise<Profile[]> {
  const stored = await readValue(slots.profiles);
  if (stored) return stored;

  const rebuilt = await rebuildProfiles(secrets, activeId);
  const profiles = rebuilt.length > 0 ? rebuilt : [await createProfile()];
  await writeValue(slots.profiles, profiles);
  return profiles;
}
