import {useCallback, useEffect, useState} from 'react';

import {loadApp} from '@/hooks/actions/launch';
import {useServices} from '@/hooks/useServices';

type Launch =
  {status: 'loading' | 'ready'} | {status: 'failed'; error: unknown};

export function useLaunch(): {launch: Launch; retry: () => void} {
  const services = useServices();
  const [launch, setLaunch] = useState<Launch>({status: 'loading'});

  const load = useCallback(() => {
    setLaunch({status: 'loading'});
    loadApp(services).then(
      () => setLaunch({status: 'ready'}),
      (error: unknown) => setLaunch({status: 'failed', error}),
    );
  }, [services]);

  useEffect(load, [load]);

  return {launch, retry: load};
}
