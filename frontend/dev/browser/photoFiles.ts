import {del, entries, get, set} from 'idb-keyval';

import type {PhotoFiles} from '@/services/photoFiles';

const urls = new Map<string, string>();

/** The app asks for a photo's address without waiting, so all are made first. */
export async function loadBrowserPhotos(): Promise<void> {
  for (const [path, blob] of await entries<string, Blob>()) {
    urls.set(path, URL.createObjectURL(blob));
  }
}

async function store(path: string, blob: Blob): Promise<void> {
  await set(path, blob);
  urls.set(path, URL.createObjectURL(blob));
}

async function erase(path: string): Promise<void> {
  await del(path);
  urls.delete(path);
}

async function fetchBlob(url: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, {signal});
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return response.blob();
}

export const browserPhotoFiles: PhotoFiles = {
  uri: (profileId, fileName) => urls.get(`${profileId}/${fileName}`) ?? '',

  async read(profileId, fileName) {
    const blob = await get<Blob>(`${profileId}/${fileName}`);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },

  write: (profileId, fileName, bytes) =>
    store(`${profileId}/${fileName}`, new Blob([bytes])),

  adopt: async (profileId, fileName, temporaryUri) =>
    store(`${profileId}/${fileName}`, await fetchBlob(temporaryUri)),

  remove: (profileId, fileName) => erase(`${profileId}/${fileName}`),

  async removeAll(profileId) {
    const paths = [...urls.keys()].filter(path =>
      path.startsWith(`${profileId}/`),
    );
    await Promise.all(paths.map(erase));
  },

  download: async (url, signal) =>
    URL.createObjectURL(await fetchBlob(url, signal)),

  discard: temporaryUri => URL.revokeObjectURL(temporaryUri),
};
