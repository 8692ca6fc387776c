import fc from 'fast-check';
import {strToU8, Zip, zipSync} from 'fflate';

import {MAX_ZIP_ENTRIES} from '@/constants/transfer';
import {Refusal} from '@/utils/refusal';
import {createZipWriter, readZipEntry} from '@/utils/zip';
import {listZipEntries} from '@/utils/zipDirectory';

function fileOf(bytes) {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

function zipOf(write) {
  const pieces = [];
  const writer = createZipWriter(piece => pieces.push(piece));
  write(writer);
  writer.end();
  return new Uint8Array(Buffer.concat(pieces));
}

async function readAll(bytes) {
  const file = fileOf(bytes);
  const entries = await listZipEntries(file);
  return Promise.all(
    entries.map(entry => readZipEntry(file, entry, 'damagedFile')),
  );
}

it('reads back a photo whose bytes look like zip headers', async () => {
  const photo = strToU8(
    'a PK\x03\x04 b PK\x07\x08 c PK\x01\x02 d PK\x05\x06 e',
  );

  const zip = zipOf(({addBytes}) => addBytes('photo', photo));

  expect(await readAll(zip)).toEqual([photo]);
});

it('hands each photo on before the next is added', () => {
  const photo = strToU8('photo');
  const append = jest.fn();

  createZipWriter(append).addBytes('photo', photo);

  expect(append).toHaveBeenCalledWith(photo);
});

it('finds entries that lie past 4 GB', async () => {
  const THREE_GB = 3 * 2 ** 30;
  const pieces = [];
  const zip = new Zip((_error, piece) => pieces.push(piece));
  for (const filename of ['a', 'b', 'c']) {
    const entry = {filename, size: THREE_GB, crc: 0, compression: 0};
    zip.add(entry);
    // The writer needs only the length of what it passes on.
    entry.ondata(null, {length: THREE_GB}, true);
  }
  zip.end();
  const size = pieces.reduce((sum, {length}) => sum + length, 0);
  const tail = Buffer.concat([Buffer.alloc(2 ** 17), pieces.at(-1)]);
  const read = async (offset, length) =>
    tail.subarray(offset - size).subarray(0, length);

  const entries = await listZipEntries({size, read});

  expect(entries[2]).toMatchObject({name: 'c', size: THREE_GB});
  expect(entries[2].headerOffset).toBe(2 * entries[1].headerOffset);
});

it('refuses a zip with more entries than any backup has', async () => {
  const names = Array.from({length: MAX_ZIP_ENTRIES + 1}, (_, index) => index);
  const zip = zipSync(
    Object.fromEntries(names.map(name => [name, new Uint8Array()])),
    {level: 0},
  );

  await expect(listZipEntries(fileOf(zip))).rejects.toThrow('tooMuchInFile');
});

it('never gives other content when any one byte is damaged', async () => {
  const text = 'first then '.repeat(20);
  const zip = zipOf(({addJson}) => addJson('board', text));

  await fc.assert(
    fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (at, byte) => {
      const entries = await readAll(zip.with(at, byte)).catch(error => {
        if (error instanceof Refusal) return [];
        throw error;
      });

      return entries.every(bytes => `${Buffer.from(bytes)}` === `"${text}"`);
    }),
    {seed: 1, numRuns: 2000},
  );
});
