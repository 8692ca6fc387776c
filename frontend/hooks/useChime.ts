import {setAudioModeAsync, useAudioPlayer} from 'expo-audio';
import {useCallback} from 'react';

export function useChime(): () => Promise<void> {
  const player = useAudioPlayer(require('@/assets/sounds/chime.wav'));

  return useCallback(async () => {
    // Like any timer, it sounds under the silent switch. iOS must be told so.
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers',
    });
    // A player that has finished stays at its end.
    await player.seekTo(0);
    player.play();
  }, [player]);
}
