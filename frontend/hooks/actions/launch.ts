import {getLocales} from 'expo-localization';

import {fallBackToDefault, openProfile} from '@/hooks/actions/activeProfile';
import {i18n} from '@/services/i18n';
import type {Services} from '@/services/services';
import {checkStoredFormat} from '@/services/storage/format';
import {useAppSettingsStore} from '@/store/appSettingsStore';
import {useProfileStore} from '@/store/profileStore';
import {useTimerStore} from '@/store/timerStore';
import {resolveLanguage} from '@/utils/language';

/** Loads what the first frame needs, and nothing that grows with a classroom. */
export async function loadApp({secrets}: Services): Promise<void> {
  await checkStoredFormat();
  await useAppSettingsStore.getState().load();
  const {settings} = useAppSettingsStore.getState();

  // A first profile is named in this language.
  await i18n.changeLanguage(resolveLanguage(settings.language, getLocales()));
  await Promise.all([
    useProfileStore.getState().load(secrets, settings.activeProfileId),
    useTimerStore.getState().load(),
  ]);

  const {profiles} = useProfileStore.getState();
  const {isLocked, isAwaitingPin} = settings;
  const active = profiles.find(({id}) => id === settings.activeProfileId);
  await (active
    ? openProfile(active.id, {isLocked, isAwaitingPin})
    : fallBackToDefault(profiles));
}
