import {create} from 'zustand';

import {DEFAULT_SETTINGS} from '@/constants/defaults';
import {slots} from '@/services/storage/slots';
import {keepValue, readValue} from '@/services/storage/values';
import type {AppSettings} from '@/types/settings';

type AppSettingsStore = {
  settings: AppSettings;
  load: () => Promise<void>;
  /** Takes effect at once, and resolves to whether it was stored. */
  change: (changes: Partial<AppSettings>) => Promise<boolean>;
};

export const useAppSettingsStore = create<AppSettingsStore>((set, get) => ({
  settings: DEFAULT_SETTINGS,

  async load() {
    set({settings: (await readValue(slots.settings)) ?? DEFAULT_SETTINGS});
  },

  change(changes) {
    const settings = {...get().settings, ...changes};
    set({settings});
    return keepValue(slots.settings, settings);
  },
}));
