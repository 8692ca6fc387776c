import {useEffect, useEffectEvent, useRef} from 'react';

import {useIsLocked} from '@/hooks/useIsLocked';
import {useServices} from '@/hooks/useServices';
import type {Notice} from '@/services/dialogs';

/** Tells of a failure in the background once, when the Board is not locked. */
export function useFailureDialog(hasFailed: boolean, notice: Notice): void {
  const {dialogs} = useServices();
  const isLocked = useIsLocked();
  const wasTold = useRef(false);
  const tell = useEffectEvent(() => dialogs.tell(notice));

  useEffect(() => {
    if (isLocked) return;
    if (hasFailed && !wasTold.current) tell();
    wasTold.current = hasFailed;
  }, [hasFailed, isLocked]);
}
