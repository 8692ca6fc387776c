import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';
import type {Profile} from '@/types/profile';
import {defaultProfile} from '@/utils/profiles';

export function useActiveProfile(): Profile {
  const activeId = useAppSettingsStore(state => state.settings.activeProfileId);
  // A restore replaces the active child a moment before it opens the new one.
  return useProfileStore(
    ({profiles}) =>
      profiles.find(({id}) => id === activeId) ?? defaultProfile(profiles),
  );
}
