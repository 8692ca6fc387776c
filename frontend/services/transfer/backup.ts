import type {Services} from '@/services/services';
import {readChild} from '@/services/storage/child';
import {listLoggedDays, readDay} from '@/services/storage/history';
import {slots} from '@/services/storage/slots';
import {readValue} from '@/services/storage/values';
import {packAndShare, type Packer} from '@/services/transfer/pack';
import type {Profile} from '@/types/profile';
import type {Advance, Backup} from '@/types/transfer';
import {dayOf} from '@/utils/days';
import {dayEntryName} from '@/utils/transfer';

/** A photo whose file is gone is counted, and does not cost the adult the rest. */
export async function shareBackup(
  services: Pick<Services, 'exports' | 'photoFiles'>,
  {id, name, color}: Profile,
  advance: Advance,
): Promise<Pick<Backup, 'lostPhotoCount'>> {
  const now = new Date();
  const {photos, ...values} = await readChild(id);
  const schedules = (await readValue(slots.schedules(id))) ?? [];
  const days = await listLoggedDays(id);
  const pieceCount = photos.length + days.length;
  let lostPhotoCount = 0;

  async function pack(packer: Packer): Promise<Omit<Backup, 'photos'>> {
    for (const photo of photos) {
      const bytes = await services.photoFiles.read(id, photo.localPath);
      if (bytes?.length) packer.addPhoto(photo, bytes);
      else lostPhotoCount++;
      await advance(pieceCount);
    }

    const history: Backup['history'] = [];
    for (const day of days) {
      const entries = await readDay(id, day);
      if (entries.length > 0) {
        packer.addJson(dayEntryName(day), entries);
        history.push({day, entryCount: entries.length});
      }
      await advance(pieceCount);
    }

    return {
      madeAt: now.toISOString(),
      child: {name, color},
      ...values,
      schedules,
      history,
      lostPhotoCount,
    };
  }

  await packAndShare(services.exports, 'backup', `${name} ${dayOf(now)}`, pack);
  return {lostPhotoCount};
}
