import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** An effect that depends on this runs again each time the app comes back. */
export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(
    AppState.currentState !== 'background',
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  return isForeground;
}
