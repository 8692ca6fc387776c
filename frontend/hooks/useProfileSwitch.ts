import {openProfile} from '@/hooks/actions/activeProfile';
import {useAttempt} from '@/hooks/useAttempt';
import {usePinRequestStore} from '@/store/pinRequestStore';
import type {Profile} from '@/types/profile';

/** Resolves to whether that child's board is now open. */
export function useProfileSwitch(): (profile: Profile) => Promise<boolean> {
  const askForPin = usePinRequestStore(state => state.askForPin);
  const attempt = useAttempt();

  return async profile =>
    (await askForPin(profile)) && attempt(() => openProfile(profile.id));
}
