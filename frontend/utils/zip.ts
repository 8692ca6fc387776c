import {inflateSync, strToU8, Zip, ZipDeflate, ZipPassThrough} from 'fflate';

import type {RefusalReason} from '@/constants/strings/refusals';
import {MAX_ENTRY_BYTES} from '@/constants/transfer';
import type {ByteSource} from '@/types/transfer';
import {orRefuse} from '@/utils/orRefuse';
import {Refusal} from '@/utils/refusal';
import {readPackedBytes, type ZipEntry} from '@/utils/zipDirectory';

const STORED = 0;
const DEFLATED = 8;

/** Returns the CRC-32, which fflate works out only for an entry that it fills. */
function fill(entry: ZipPassThrough | ZipDeflate, bytes: Uint8Array): number {
  entry.push(bytes, true);
  return entry.crc >>> 0;
}

function crc32Of(bytes: Uint8Array): number {
  const unwritten = new ZipPassThrough('');
  unwritten.ondata = () => {};
  return fill(unwritten, bytes);
}

/** Hands each entry on as it is added, and keeps none. */
export function createZipWriter(
  append: (bytes: Uint8Array<ArrayBuffer>) => void,
) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });

  return {
    /** For what is compressed already. Returns the CRC-32. */
    addBytes(name: string, bytes: Uint8Array): number {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      return fill(entry, bytes);
    },
    addJson(name: string, value: unknown): void {
      const entry = new ZipDeflate(name, {level: 1});
      zip.add(entry);
      fill(entry, strToU8(JSON.stringify(value)));
    },
    end: () => zip.end(),
  };
}

export async function readZipEntry(
  file: ByteSource,
  entry: ZipEntry,
  ifDamaged: RefusalReason,
): Promise<Uint8Array<ArrayBuffer>> {
  const {isEncrypted, method, size} = entry;
  if (isEncrypted || (method !== STORED && method !== DEFLATED)) {
    throw new Refusal('sealedFile');
  }
  if (size > MAX_ENTRY_BYTES) throw new Refusal('entryTooLarge');

  const packed = await readPackedBytes(file, entry);
  // `out` caps the memory, whatever the entry really holds.
  const inflate = () => inflateSync(packed, {out: new Uint8Array(size)});
  const bytes = method === STORED ? packed : orRefuse(ifDamaged, inflate);
  if (crc32Of(bytes) !== entry.crc32) throw new Refusal(ifDamaged);
  return bytes;
}
