import {getNetworkStateAsync, type NetworkState} from 'expo-network';

import {SEARCH_TIMEOUT_MS} from '@/constants/limits';
import {backend} from '@/services/backend';
import type {Language} from '@/types/language';
import {searchReplySchema, type StockPhoto} from '@/types/stockPhoto';

type SearchReply =
  | {status: 'found'; results: StockPhoto[]}
  | {status: 'offline' | 'unavailable'};

export function isOffline(network: NetworkState): boolean {
  return network.isConnected === false || network.isInternetReachable === false;
}

export async function searchStockPhotos(
  apiUrl: string | undefined,
  query: string,
  language: Language,
): Promise<SearchReply> {
  // Android reports axios's own time-out as a network error.
  const deadline = new AbortController();
  const timeout = setTimeout(() => deadline.abort(), SEARCH_TIMEOUT_MS);
  try {
    const {data} = await backend.get<unknown>('/photos/search', {
      baseURL: apiUrl,
      params: {q: query, lang: language},
      signal: deadline.signal,
    });
    return {status: 'found', results: searchReplySchema.parse(data).results};
  } catch {
    if (deadline.signal.aborted) return {status: 'unavailable'};
    // A dead backend fails just like a dead network, so the phone is asked.
    const hasNoNetwork = await getNetworkStateAsync().then(
      isOffline,
      () => false,
    );
    return {status: hasNoNetwork ? 'offline' : 'unavailable'};
  } finally {
    clearTimeout(timeout);
  }
}
