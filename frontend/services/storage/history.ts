import {HISTORY_DAYS, MAX_LOGS_PER_DAY} from '@/constants/limits';
import {dayOfLogKey, ownerOfKey, slots} from '@/services/storage/slots';
import {
  listKeys,
  readValue,
  removeKeys,
  writeValue,
} from '@/services/storage/values';
import type {LogEntry} from '@/types/history';
import {firstDayOfWindow} from '@/utils/days';
import {createQueue} from '@/utils/queue';
import {Refusal} from '@/utils/refusal';

type ChangedDay = {profileId: string; day: string; entries: LogEntry[]};
type Watcher = (changed: ChangedDay) => void;

const inTurn = createQueue();
const watchers = new Set<Watcher>();

/** Tells of each change once it is stored. Returns the function that stops it. */
export function watchHistory(watcher: Watcher): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

export async function readDay(
  profileId: string,
  day: string,
): Promise<LogEntry[]> {
  return (await readValue(slots.logDay(profileId, day))) ?? [];
}

function changeDayOf(
  {profileId, filedOn}: LogEntry,
  change: (entries: LogEntry[]) => LogEntry[],
): Promise<void> {
  return inTurn(async () => {
    const entries = change(await readDay(profileId, filedOn));
    await writeValue(slots.logDay(profileId, filedOn), entries);
    watchers.forEach(watcher => watcher({profileId, day: filedOn, entries}));
  });
}

export function addLogEntry(entry: LogEntry): Promise<void> {
  return changeDayOf(entry, entries => {
    if (entries.length >= MAX_LOGS_PER_DAY) throw new Refusal('tooManyLogs');
    return [...entries, entry];
  });
}

export function replaceLogEntry(entry: LogEntry): Promise<void> {
  return changeDayOf(entry, entries =>
    entries.map(other => (other.id === entry.id ? entry : other)),
  );
}

export function removeLogEntry(entry: LogEntry): Promise<void> {
  return changeDayOf(entry, entries =>
    entries.filter(({id}) => id !== entry.id),
  );
}

export async function listLoggedDays(profileId: string): Promise<string[]> {
  return (await listKeys())
    .filter(key => ownerOfKey(key) === profileId)
    .flatMap(key => dayOfLogKey(key) ?? [])
    .sort();
}

/** One child's entries of the last `days` days, oldest first. */
export async function readHistory(
  profileId: string,
  now: Date,
  days = HISTORY_DAYS,
): Promise<LogEntry[]> {
  const firstDay = firstDayOfWindow(now, days);
  const storedDays = (await listLoggedDays(profileId)).filter(
    day => day >= firstDay,
  );
  const entries = await inTurn(() =>
    Promise.all(storedDays.map(day => readDay(profileId, day))),
  );
  return entries.flat();
}

export async function purgeOldHistory(now: Date): Promise<void> {
  const firstDay = firstDayOfWindow(now, HISTORY_DAYS);
  const oldKeys = (await listKeys()).filter(key => {
    const day = dayOfLogKey(key);
    return day !== null && day < firstDay;
  });
  await removeKeys(oldKeys);
}
