import {MANIFEST_NAME, TRANSFER_VERSION} from '@/constants/transfer';
import type {Exports} from '@/services/exports';
import type {PhotoAsset} from '@/types/photo';
import type {PackedPhoto, TransferKind} from '@/types/transfer';
import {safeFileName} from '@/utils/fileName';
import {photoEntryName} from '@/utils/transfer';
import {createZipWriter} from '@/utils/zip';

export type Packer = {
  addPhoto: (photo: PhotoAsset, bytes: Uint8Array) => void;
  addJson: (name: string, value: unknown) => void;
};

/** `pack` adds the entries, and resolves to the rest of the manifest. */
export function packAndShare(
  exports: Exports,
  kind: TransferKind,
  title: string,
  pack: (packer: Packer) => Promise<object>,
): Promise<void> {
  const fileName = `${safeFileName(`pasito ${kind} ${title}`)}.zip`;

  return exports.shareFile(fileName, 'application/zip', async append => {
    const {addBytes, addJson, end} = createZipWriter(append);
    const photos: PackedPhoto[] = [];
    const content = await pack({
      addJson,
      addPhoto(photo, bytes) {
        photos.push({...photo, crc32: addBytes(photoEntryName(photo), bytes)});
      },
    });
    addJson(MANIFEST_NAME, {
      version: TRANSFER_VERSION,
      kind,
      ...content,
      photos,
    });
    end();
  });
}
