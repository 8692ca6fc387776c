import {router, useNavigation} from 'expo-router';
import {usePreventRemove} from 'expo-router/react-navigation';
import {useEffect, useState} from 'react';

import {useDiscardQuestion} from '@/hooks/useDiscardQuestion';

/**
 * Asks before Back or a swipe drops unsaved changes. Returns the function that
 * leaves without asking.
 */
export function useLeaveGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const mayDiscard = useDiscardQuestion();
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(hasChanges && !isLeaving, async ({data}) => {
    if (await mayDiscard()) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isLeaving) router.back();
  }, [isLeaving]);

  return () => setIsLeaving(true);
}
