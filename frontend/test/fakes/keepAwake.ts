import {useEffect} from 'react';

import {phone} from '@/test/fakes/phone';

export function useKeepAwake() {
  useEffect(() => {
    phone.awakeHolds += 1;
    return () => {
      phone.awakeHolds -= 1;
    };
  }, []);
}
