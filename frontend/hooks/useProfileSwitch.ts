import {openProfile} from '@/hooks/actions/activeProfile';
import {useAttempt} from '@/hooks/useAttempt';
import {useBusyStore} from '@/store/busyStore';
import {usePinRequestStore} from '@/store/pinRequestStore';
import type {Profile} from '@/types/profile';

/** Resolves to whether that child's board is now open. */
export function useProfileSwitch(): (profile: Profile) => Promise<boolean> {
  const askForPin = usePinRequestStore(state => state.askForPin);
  const whileBusy = useBusyStore(state => state.whileBusy);
  const attempt = useAttempt();

  return profile =>
    whileBusy(
      async () =>
        (await askForPin(profile)) && attempt(() => openProfile(profile.id)),
    );
}
