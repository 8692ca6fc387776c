import {type PixabayConfig} from '../config';
import {ProviderError} from './providerError';
import {pixabayReplySchema} from '../schemas/pixabay';
import {type Search, type SearchResult} from '../schemas/search';

// Ten rows of the app's three columns.
const RESULTS_PER_SEARCH = 30;

export async function searchPixabay(
  config: PixabayConfig,
  search: Search,
): Promise<SearchResult[]> {
  const url = searchUrl(config, search);
  const {status, body} = await fetchReply(url, config.timeoutMs);
  if (status !== 200) {
    const failure = status === 429 ? 'busy' : 'failed';
    throw new ProviderError(failure, `Pixabay answered ${status}`);
  }
  return readResults(body);
}

function searchUrl(config: PixabayConfig, search: Search): URL {
  const url = new URL(config.apiUrl);
  url.search = new URLSearchParams({
    key: config.apiKey,
    q: search.q,
    lang: search.lang,
    image_type: 'photo',
    safesearch: 'true',
    per_page: String(RESULTS_PER_SEARCH),
  }).toString();
  return url;
}

async function fetchReply(url: URL, timeoutMs: number) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {signal});
    return {status: response.status, body: await response.text()};
  } catch {
    // The caught error is dropped: it may quote the URL, which holds the key.
    throw signal.aborted
      ? new ProviderError('timedOut', 'Pixabay did not answer in time')
      : new ProviderError('failed', 'Pixabay could not be reached');
  }
}

function readResults(body: string): SearchResult[] {
  try {
    const {hits} = pixabayReplySchema.parse(JSON.parse(body));
    return hits.map(hit => ({
      id: `p_${hit.id}`,
      thumbUrl: hit.webformatURL,
      fullUrl: hit.largeImageURL,
      credit: hit.user,
    }));
  } catch {
    throw new ProviderError('failed', 'Pixabay sent a malformed reply');
  }
}
