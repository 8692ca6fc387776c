import {strFromU8} from 'fflate';
import type * as z from 'zod';

import {MAX_PHOTOS_PER_CHILD} from '@/constants/limits';
import {
  MANIFEST_NAME,
  MAX_ENTRY_BYTES,
  TRANSFER_VERSION,
} from '@/constants/transfer';
import type {PhotoAsset} from '@/types/photo';
import {
  type ByteSource,
  type PackedPhoto,
  packingListSchema,
  type TransferKind,
  versionSchema,
} from '@/types/transfer';
import {orRefuse} from '@/utils/orRefuse';
import {Refusal} from '@/utils/refusal';
import {photoEntryName} from '@/utils/transfer';
import {readZipEntry} from '@/utils/zip';
import {listZipEntries, type ZipEntry} from '@/utils/zipDirectory';

export type ReadPhoto = (photo: PhotoAsset) => Promise<Uint8Array<ArrayBuffer>>;

/** Refuses the file if it lacks the entry. */
type RequireEntry = (name: string) => ZipEntry;

export type Unpacked<Content> = {
  content: Content;
  requireEntry: RequireEntry;
  readPhoto: ReadPhoto;
  readJson: <T>(name: string, schema: z.ZodType<T>) => Promise<T>;
};

const LEAVES_FOLDER = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/;

function parseAs<T>(schema: z.ZodType<T>, value: unknown): T {
  return orRefuse('damagedFile', () => schema.parse(value));
}

/** Some Windows tools write backslashes, and some disks change the case. */
function plainPath(name: string): string {
  return name.replaceAll('\\', '/').toLowerCase();
}

/** A file that was unzipped and zipped again often gains an enclosing folder. */
function findManifestFolder(paths: string[]): string {
  const manifests = paths.filter(path =>
    `/${path}`.endsWith(`/${MANIFEST_NAME}`),
  );
  if (manifests.length > 1) throw new Refusal('bundledFiles');
  if (manifests.length === 0) {
    const holdsZip = paths.some(path => path.endsWith('.zip'));
    throw new Refusal(holdsZip ? 'nestedFile' : 'foreignFile');
  }
  return manifests[0].slice(0, -MANIFEST_NAME.length);
}

function indexEntries(entries: ZipEntry[]): RequireEntry {
  const byPath = new Map(entries.map(entry => [plainPath(entry.name), entry]));
  const paths = [...byPath.keys()];
  if (paths.some(path => LEAVES_FOLDER.test(path))) {
    throw new Refusal('unsafeFile');
  }
  const folder = findManifestFolder(paths);

  return name => {
    const entry = byPath.get(folder + plainPath(name));
    if (!entry) throw new Refusal('incompleteFile');
    return entry;
  };
}

function checkPhotos(photos: PackedPhoto[], requireEntry: RequireEntry): void {
  if (photos.length > MAX_PHOTOS_PER_CHILD) {
    throw new Refusal('tooManyPhotosInFile');
  }
  for (const photo of photos) {
    const {crc32} = requireEntry(photoEntryName(photo));
    if (crc32 !== photo.crc32) throw new Refusal('damagedPhoto');
  }
}

/** Reads only the zip's list and the manifest, so that a refusal is quick. */
export async function unpack<Content>(
  file: ByteSource,
  wantedKind: TransferKind,
  contentSchema: z.ZodType<Content>,
): Promise<Unpacked<Content>> {
  const entries = await listZipEntries(file);
  const requireEntry = indexEntries(entries);

  async function readAnyJson(name: string): Promise<unknown> {
    const bytes = await readZipEntry(file, requireEntry(name), 'damagedFile');
    return orRefuse('damagedFile', () => JSON.parse(strFromU8(bytes)));
  }

  const manifest = await readAnyJson(MANIFEST_NAME);
  // A newer version may have other shapes and limits, so this comes first.
  const {version} = parseAs(versionSchema, manifest);
  if (version > TRANSFER_VERSION) throw new Refusal('newerFile');

  const {kind, photos} = parseAs(packingListSchema, manifest);
  if (kind !== wantedKind) throw new Refusal(`${kind}File`);
  if (entries.some(({size}) => size > MAX_ENTRY_BYTES)) {
    throw new Refusal('entryTooLarge');
  }
  checkPhotos(photos, requireEntry);

  return {
    content: parseAs(contentSchema, manifest),
    requireEntry,
    readPhoto: photo =>
      readZipEntry(file, requireEntry(photoEntryName(photo)), 'damagedPhoto'),
    readJson: async (name, schema) => parseAs(schema, await readAnyJson(name)),
  };
}
