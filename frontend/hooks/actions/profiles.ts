import {fallBackToDefault} from '@/hooks/actions/activeProfile';
import type {Services} from '@/services/services';
import {eraseLeftovers, markLeftovers} from '@/services/storage/leftovers';
import {createProfile} from '@/services/storage/profiles';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';
import type {Profile} from '@/types/profile';

export async function addProfile(
  details?: Pick<Profile, 'name' | 'color'>,
): Promise<void> {
  const profile = await createProfile(details);
  await useProfileStore.getState().save(profiles => [...profiles, profile]);
}

/** Safe to run again after a failure at any point. */
export async function deleteProfile(
  services: Services,
  profileId: string,
): Promise<void> {
  const others = () =>
    useProfileStore.getState().profiles.filter(({id}) => id !== profileId);

  await markLeftovers([profileId]);
  if (others().length === 0) await addProfile();
  if (useAppSettingsStore.getState().settings.activeProfileId === profileId) {
    await fallBackToDefault(others());
  }
  await useProfileStore.getState().save(others);
  await eraseLeftovers(services);
}
