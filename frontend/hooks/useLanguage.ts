import {useLocales} from 'expo-localization';

import {useAppSettingsStore} from '@/store/appSettingsStore';
import type {Language} from '@/types/language';
import {resolveLanguage} from '@/utils/language';

export function useLanguage(): Language {
  const choice = useAppSettingsStore(state => state.settings.language);
  return resolveLanguage(choice, useLocales());
}
