import {useIsFocused} from 'expo-router';
import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Takes over Android's Back on its screen. The newest caller wins. */
export function useBackButton(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused]);
}
