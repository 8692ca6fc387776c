import {useAppSettingsStore} from '@/store/appSettingsStore';

export function useIsLocked(): boolean {
  return useAppSettingsStore(state => state.settings.isLocked);
}
