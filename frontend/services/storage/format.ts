import {slots} from '@/services/storage/slots';
import {readValue, writeValue} from '@/services/storage/values';
import {Refusal} from '@/utils/refusal';

const FORMAT_VERSION = 1;

/** Runs before any other read, so that newer data is never taken for damage. */
export async function checkStoredFormat(): Promise<void> {
  const version = await readValue(slots.format);
  if (version === null) await writeValue(slots.format, FORMAT_VERSION);
  else if (version > FORMAT_VERSION) throw new Refusal('newerData');
}
