import {removePin} from '@/services/pins';
import type {Services} from '@/services/services';
import {ownerOfKey, slots} from '@/services/storage/slots';
import {
  listKeys,
  readValue,
  removeKeys,
  writeValue,
} from '@/services/storage/values';

// A child's data spans many keys and files, which cannot change together. So
// ids are marked first, one write of the profile list decides who exists, and
// the marked ids outside that list are erased, now or at the next launch.

export async function markLeftovers(profileIds: string[]): Promise<void> {
  const marked = (await readValue(slots.leftovers)) ?? [];
  await writeValue(slots.leftovers, [...marked, ...profileIds]);
}

export async function eraseLeftovers({
  exports,
  photoFiles,
  secrets,
}: Services): Promise<void> {
  const marked = await readValue(slots.leftovers);
  const profiles = marked && (await readValue(slots.profiles));
  if (!marked || !profiles) return;

  const keys = await listKeys();
  for (const id of marked) {
    if (profiles.some(profile => profile.id === id)) continue;
    // The files go first, so that a full phone has room for the writes.
    await photoFiles.removeAll(id);
    exports.clear();
    await removeKeys(keys.filter(key => ownerOfKey(key) === id));
    await removePin(secrets, id);
  }
  await removeKeys([slots.leftovers.key]);
}
