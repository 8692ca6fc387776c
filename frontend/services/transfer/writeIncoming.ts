import {strToU8} from 'fflate';

import {MAX_STORED_VALUE_BYTES} from '@/constants/transfer';
import type {Slot} from '@/services/storage/slots';
import {writeValue} from '@/services/storage/values';
import {Refusal} from '@/utils/refusal';

/** Stores a value from a file, which none of the app's forms has kept small. */
export async function writeIncoming<T>(slot: Slot<T>, value: T): Promise<void> {
  if (strToU8(JSON.stringify(value)).length > MAX_STORED_VALUE_BYTES) {
    throw new Refusal('tooMuchInFile');
  }
  await writeValue(slot, value);
}
