import * as z from 'zod';

const stockPhotoSchema = z.object({
  id: z.string(),
  thumbUrl: z.string(),
  fullUrl: z.string(),
  credit: z.string(),
});

export const searchReplySchema = z.object({results: z.array(stockPhotoSchema)});

export type StockPhoto = z.infer<typeof stockPhotoSchema>;
