import {randomUUID} from 'expo-crypto';
import {Directory, File, Paths} from 'expo-file-system';

import {deleteIfPresent} from '@/services/deleteIfPresent';

export type PhotoFiles = {
  uri: (profileId: string, fileName: string) => string;
  /** Null when the file is gone. */
  read: (
    profileId: string,
    fileName: string,
  ) => Promise<Uint8Array<ArrayBuffer> | null>;
  write: (
    profileId: string,
    fileName: string,
    bytes: Uint8Array<ArrayBuffer>,
  ) => Promise<void>;
  /** Moves a temporary file into the child's folder. */
  adopt: (
    profileId: string,
    fileName: string,
    temporaryUri: string,
  ) => Promise<void>;
  remove: (profileId: string, fileName: string) => Promise<void>;
  removeAll: (profileId: string) => Promise<void>;
  /** Resolves to a temporary file. */
  download: (url: string, signal: AbortSignal) => Promise<string>;
  discard: (temporaryUri: string) => void;
};

function folderOf(profileId: string): Directory {
  return new Directory(Paths.document, 'photos', profileId);
}

function storedFile(profileId: string, fileName: string): File {
  return new File(folderOf(profileId), fileName);
}

function newFile(profileId: string, fileName: string): File {
  folderOf(profileId).create({intermediates: true, idempotent: true});
  return storedFile(profileId, fileName);
}

export const phonePhotoFiles: PhotoFiles = {
  uri: (profileId, fileName) => storedFile(profileId, fileName).uri,

  async read(profileId, fileName) {
    const file = storedFile(profileId, fileName);
    return file.exists ? file.bytes() : null;
  },

  async write(profileId, fileName, bytes) {
    newFile(profileId, fileName).write(bytes);
  },

  async adopt(profileId, fileName, temporaryUri) {
    await new File(temporaryUri).move(newFile(profileId, fileName));
  },

  async remove(profileId, fileName) {
    deleteIfPresent(storedFile(profileId, fileName));
  },

  async removeAll(profileId) {
    deleteIfPresent(folderOf(profileId));
  },

  async download(url, signal) {
    const extension = Paths.extname(new URL(url).pathname);
    const file = new File(Paths.cache, randomUUID() + extension);
    try {
      await File.downloadFileAsync(url, file, {signal});
      return file.uri;
    } catch (error) {
      // Android leaves the part that arrived.
      deleteIfPresent(file);
      throw error;
    }
  },

  discard: temporaryUri => deleteIfPresent(new File(temporaryUri)),
};
