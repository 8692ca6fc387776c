import {fallBackToDefault} from '@/hooks/actions/activeProfile';
import {stopTimer} from '@/hooks/actions/timer';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';
import {defaultProfile} from '@/utils/profiles';

/** Locks the premium features and deletes nothing. */
export async function endPremium(): Promise<void> {
  const {settings, change} = useAppSettingsStore.getState();
  const {profiles} = useProfileStore.getState();

  stopTimer();
  if (settings.activeProfileId !== defaultProfile(profiles).id) {
    await fallBackToDefault(profiles);
  }
  change({isPremium: false});
}
