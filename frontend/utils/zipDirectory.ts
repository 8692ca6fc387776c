import {strFromU8} from 'fflate';

import {MAX_ENTRY_BYTES, MAX_ZIP_ENTRIES} from '@/constants/transfer';
import type {ByteSource} from '@/types/transfer';
import {Refusal} from '@/utils/refusal';

// fflate lists a zip only when all of it is in memory, and its streaming reader
// ends a photo at any bytes that look like a header. So the list at the zip's
// end is read here. Offsets follow PKWARE's APPNOTE, section 4.3.

export type ZipEntry = {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc32: number;
  size: number;
  packedSize: number;
  headerOffset: number;
};

const LOCAL_HEADER = {signature: 'PK\x03\x04', length: 30};
const LISTING = {signature: 'PK\x01\x02', length: 46};
const END = {signature: 'PK\x05\x06', length: 22};
const ZIP64_LOCATOR = {signature: 'PK\x06\x07', length: 20};
const ZIP64_END_LENGTH = 56;
const ZIP64_FIELD_ID = 1;
const SEE_ZIP64_FIELD = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;

/** Little-endian, as every number in a zip. */
function numberAt(bytes: Uint8Array, offset: number, length: number): number {
  if (offset + length > bytes.length) throw new Refusal('damagedFile');
  return bytes
    .subarray(offset, offset + length)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** One character a byte. Pasito's own names are ASCII. */
function textOf(bytes: Uint8Array): string {
  return strFromU8(bytes, true);
}

async function readWithin(file: ByteSource, offset: number, length: number) {
  if (offset + length > file.size) throw new Refusal('damagedFile');
  if (length > MAX_ENTRY_BYTES) throw new Refusal('entryTooLarge');
  return file.read(offset, length);
}

async function findDirectory(file: ByteSource) {
  const tailLength = Math.min(
    file.size,
    ZIP64_LOCATOR.length + END.length + MAX_COMMENT_LENGTH,
  );
  const tail = await file.read(file.size - tailLength, tailLength);
  const tailText = textOf(tail);
  const end = tailText.lastIndexOf(END.signature, tailLength - END.length);
  if (end < 0) {
    const start = textOf(await file.read(0, LOCAL_HEADER.signature.length));
    const beginsAsZip = LOCAL_HEADER.signature.startsWith(start);
    throw new Refusal(beginsAsZip ? 'cutOffFile' : 'foreignFile');
  }

  const locator = end - ZIP64_LOCATOR.length;
  if (!tailText.startsWith(ZIP64_LOCATOR.signature, locator)) {
    return {
      count: numberAt(tail, end + 10, 2),
      length: numberAt(tail, end + 12, 4),
      offset: numberAt(tail, end + 16, 4),
    };
  }

  const wideEndOffset = numberAt(tail, locator + 8, 8);
  const wideEnd = await readWithin(file, wideEndOffset, ZIP64_END_LENGTH);
  return {
    count: numberAt(wideEnd, 32, 8),
    length: numberAt(wideEnd, 40, 8),
    offset: numberAt(wideEnd, 48, 8),
  };
}

/** Past 4 GB, a listing keeps its numbers in one of its extra fields. */
function widen(numbers: number[], extraFields: Uint8Array): number[] {
  if (!numbers.includes(SEE_ZIP64_FIELD)) return numbers;

  let field = 0;
  while (numberAt(extraFields, field, 2) !== ZIP64_FIELD_ID) {
    field += 4 + numberAt(extraFields, field + 2, 2);
  }
  let taken = 0;
  return numbers.map(number =>
    number === SEE_ZIP64_FIELD
      ? numberAt(extraFields, field + 4 + 8 * taken++, 8)
      : number,
  );
}

function parseListing(bytes: Uint8Array): {entry: ZipEntry; length: number} {
  if (textOf(bytes.subarray(0, 4)) !== LISTING.signature) {
    throw new Refusal('damagedFile');
  }
  const nameEnd = LISTING.length + numberAt(bytes, 28, 2);
  const extraEnd = nameEnd + numberAt(bytes, 30, 2);
  const commentEnd = extraEnd + numberAt(bytes, 32, 2);
  const [size, packedSize, headerOffset] = widen(
    [numberAt(bytes, 24, 4), numberAt(bytes, 20, 4), numberAt(bytes, 42, 4)],
    bytes.subarray(nameEnd, extraEnd),
  );
  const entry = {
    name: textOf(bytes.subarray(LISTING.length, nameEnd)),
    isEncrypted: (numberAt(bytes, 8, 2) & 1) === 1,
    method: numberAt(bytes, 10, 2),
    crc32: numberAt(bytes, 16, 4),
    size,
    packedSize,
    headerOffset,
  };
  return {entry, length: commentEnd};
}

export async function listZipEntries(file: ByteSource): Promise<ZipEntry[]> {
  const directory = await findDirectory(file);
  if (directory.count > MAX_ZIP_ENTRIES) throw new Refusal('tooMuchInFile');

  const entries: ZipEntry[] = [];
  let unread = await readWithin(file, directory.offset, directory.length);
  while (entries.length < directory.count) {
    const {entry, length} = parseListing(unread);
    entries.push(entry);
    unread = unread.subarray(length);
  }
  return entries;
}

export async function readPackedBytes(
  file: ByteSource,
  {headerOffset, packedSize}: ZipEntry,
): Promise<Uint8Array<ArrayBuffer>> {
  const header = await readWithin(file, headerOffset, LOCAL_HEADER.length);
  const nameLength = numberAt(header, 26, 2);
  const extraLength = numberAt(header, 28, 2);
  const start = headerOffset + LOCAL_HEADER.length + nameLength + extraLength;
  return readWithin(file, start, packedSize);
}
