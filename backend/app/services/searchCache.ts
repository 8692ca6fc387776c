import {LRUCache} from 'lru-cache';

import {type Search} from '../schemas/search';

// Pixabay wants results kept for 24 hours, and its picture URLs expire at that
// age. Stopping ten minutes short leaves the last caller time to pick one.
const CACHE_LIFE_MS = (24 * 60 - 10) * 60_000;

// About 10 KB each.
export const MAX_CACHED_SEARCHES = 5_000;

type AnswerSearch = (search: Search) => Promise<Buffer>;

/** Equal searches share one call, even while it runs. Failures are not kept. */
export function cacheSearches(answer: AnswerSearch): AnswerSearch {
  const cache = new LRUCache<string, Buffer, Search>({
    max: MAX_CACHED_SEARCHES,
    ttl: CACHE_LIFE_MS,
    // A search pushed out of a full cache while it runs still gets its answer.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _expired, {context}) => answer(context),
  });

  return search =>
    cache.forceFetch(`${search.lang}:${search.q}`, {context: search});
}
