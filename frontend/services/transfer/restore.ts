import {randomUUID} from 'expo-crypto';

import {MAX_LOGS_PER_DAY, MAX_QUICK_BOARDS_PER_CHILD} from '@/constants/limits';
import type {PhotoFiles} from '@/services/photoFiles';
import {slots} from '@/services/storage/slots';
import {unpack, type Unpacked} from '@/services/transfer/unpack';
import {writeIncoming} from '@/services/transfer/writeIncoming';
import {
  type Advance,
  type Backup,
  backupSchema,
  type ByteSource,
} from '@/types/transfer';
import {createCopier} from '@/utils/copier';
import {Refusal} from '@/utils/refusal';
import {dayEntryName, restorableDays} from '@/utils/transfer';

export async function openBackup(file: ByteSource): Promise<Unpacked<Backup>> {
  const backup = await unpack(file, 'backup', backupSchema);
  const {quickBoards, history} = backup.content;
  if (
    quickBoards.length > MAX_QUICK_BOARDS_PER_CHILD ||
    history.some(({entryCount}) => entryCount > MAX_LOGS_PER_DAY)
  ) {
    throw new Refusal('tooMuchInFile');
  }
  for (const {day} of history) backup.requireEntry(dayEntryName(day));
  return backup;
}

/** Fills the keys and the folder of a child who is not in the profile list yet. */
export async function writeBackup(
  photoFiles: PhotoFiles,
  {content, readPhoto, readJson}: Unpacked<Backup>,
  id: string,
  advance: Advance,
): Promise<void> {
  const {board, photos, recents, quickBoards, schedules, comfort} = content;
  const copy = createCopier(id, randomUUID);
  const days = restorableDays(content.history, new Date());
  const pieceCount = photos.length + days.length;

  for (const photo of photos) {
    const bytes = await readPhoto(photo);
    await photoFiles.write(id, copy.photo(photo).localPath, bytes);
    await advance(pieceCount);
  }

  for (const {day, entryCount} of days) {
    const slot = slots.logDay(id, day);
    const entries = await readJson(dayEntryName(day), slot.schema);
    const isAsListed =
      entries.length === entryCount &&
      entries.every(({filedOn}) => filedOn === day);
    if (!isAsListed) throw new Refusal('damagedFile');
    await writeIncoming(slot, entries.map(copy.savedBoard));
    await advance(pieceCount);
  }

  await writeIncoming(slots.board(id), copy.board(board));
  await writeIncoming(slots.photos(id), photos.map(copy.photo));
  await writeIncoming(slots.recents(id), recents.map(copy.picture));
  await writeIncoming(slots.quickBoards(id), quickBoards.map(copy.savedBoard));
  await writeIncoming(slots.comfort(id), comfort);
  await writeIncoming(
    slots.schedules(id),
    schedules.map(schedule => copy.schedule(schedule, new Date())),
  );
}
