import {useRef, useState} from 'react';

import {useLanguage} from '@/hooks/useLanguage';
import {useServices} from '@/hooks/useServices';
import {searchStockPhotos} from '@/services/stockPhotos';
import type {StockPhoto} from '@/types/stockPhoto';
import {tidyText} from '@/utils/text';

type Status = 'idle' | 'searching' | 'found' | 'offline' | 'unavailable';

export function usePhotoSearch() {
  const {apiUrl} = useServices();
  const language = useLanguage();
  const [status, setStatus] = useState<Status>('idle');
  const [results, setResults] = useState<StockPhoto[]>([]);
  const newestSearch = useRef(0);

  async function search(typed: string) {
    const query = tidyText(typed);
    if (query === '') return;

    const thisSearch = ++newestSearch.current;
    setStatus('searching');
    const reply = await searchStockPhotos(apiUrl, query, language);
    if (thisSearch !== newestSearch.current) return;

    setStatus(reply.status);
    if (reply.status === 'found') setResults(reply.results);
  }

  return {status, results, search};
}
