import * as z from 'zod';

export const photoAssetSchema = z.object({
  id: z.string(),
  /** A file name only, since iOS moves the documents folder on update. */
  localPath: z.string().regex(/^[\w-]+\.(jpg|png)$/),
  width: z.int().positive(),
  height: z.int().positive(),
  source: z.enum(['camera', 'library', 'search']),
  remoteId: z.string().nullable(),
  credit: z.string().nullable(),
  favorite: z.boolean(),
  createdAt: z.iso.datetime(),
});

/** Where a picked photo goes, should Android close the app behind the picker. */
export const pendingPickSchema = z.object({
  panelId: z.string(),
  source: z.enum(['camera', 'library']),
});

export type PhotoAsset = z.infer<typeof photoAssetSchema>;
export type PendingPick = z.infer<typeof pendingPickSchema>;
export type PhotoOrigin = Pick<PhotoAsset, 'source' | 'remoteId' | 'credit'>;

/** A temporary file that the app has yet to import. */
export type IncomingImage = {uri: string; mimeType?: string};
