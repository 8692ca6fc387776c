import {z} from 'zod';

// Pixabay's own limit.
const MAX_QUERY_CHARACTERS = 100;

export const searchSchema = z.object({
  q: z
    .string('q must be given exactly once.')
    .trim()
    .toLowerCase()
    .normalize('NFC')
    .overwrite(words => words.replace(/\s+/g, ' '))
    .min(1, 'q must not be empty.')
    .max(
      MAX_QUERY_CHARACTERS,
      `q must be ${MAX_QUERY_CHARACTERS} characters or fewer.`,
    ),
  lang: z.enum(['en', 'es'], 'lang must be en or es.').default('en'),
});

export type Search = z.infer<typeof searchSchema>;

export type SearchResult = {
  id: string;
  thumbUrl: string;
  fullUrl: string;
  credit: string;
};
