import {randomUUID} from 'expo-crypto';

import {openProfile} from '@/hooks/actions/activeProfile';
import {copyPin} from '@/services/pins';
import type {Services} from '@/services/services';
import {eraseLeftovers, markLeftovers} from '@/services/storage/leftovers';
import {writeBackup} from '@/services/transfer/restore';
import type {Unpacked} from '@/services/transfer/unpack';
import {useProfileStore} from '@/store/profileStore';
import {MAX_PROFILE_NAME_LENGTH} from '@/types/bounds';
import type {Profile} from '@/types/profile';
import type {Advance, Backup} from '@/types/transfer';
import {freeName} from '@/utils/freeName';

/** A replaced child leaves their PIN and their age, which decides the default. */
function listWith(
  profiles: Profile[],
  child: Pick<Profile, 'id' | 'name' | 'color'>,
  replacedId: string | null,
): Profile[] {
  const others = profiles.filter(({id}) => id !== replacedId);
  const name = freeName(child.name, others, MAX_PROFILE_NAME_LENGTH);
  const place = profiles.findIndex(({id}) => id === replacedId);
  if (place >= 0) {
    return profiles.with(place, {...profiles[place], ...child, name});
  }
  const createdAt = new Date().toISOString();
  return [...profiles, {...child, name, hasPin: false, createdAt}];
}

/** All or nothing: until the profile list is written, only leftovers exist. */
export async function restoreBackup(
  services: Services,
  backup: Unpacked<Backup>,
  replacedId: string | null,
  advance: Advance,
): Promise<void> {
  const {profiles: before, save} = useProfileStore.getState();
  const id = randomUUID();

  await markLeftovers(replacedId ? [id, replacedId] : [id]);
  try {
    await writeBackup(services.photoFiles, backup, id, advance);
    if (replacedId) await copyPin(services.secrets, replacedId, id);
    await save(all => listWith(all, {id, ...backup.content.child}, replacedId));
    await openProfile(id).catch(async (error: unknown) => {
      // The screens still hold the earlier child, who must not be erased.
      await save(() => before);
      throw error;
    });
  } finally {
    await eraseLeftovers(services).catch(() => {
      // They are hidden already, and the next launch tries again.
    });
  }
}
