import {z} from 'zod';

const pictureUrlSchema = z.url({protocol: /^https?$/});

export const pixabayReplySchema = z.object({
  hits: z.array(
    z.object({
      id: z.number(),
      webformatURL: pictureUrlSchema,
      largeImageURL: pictureUrlSchema,
      user: z.string(),
    }),
  ),
});
