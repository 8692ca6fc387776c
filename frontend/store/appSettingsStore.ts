import {create} from 'zustand';

import {DEFAULT_SETTINGS} from '@/constants/defaults';
import {slots} from '@/services/storage/slots';
import {keepValue, readValue} from '@/services/storage/values';
import type {AppSettings} from '@/types/settings';

type AppSettingsStore = {
  settings: AppSettings;
  load: () => Promise<void>;
  change: (changes: Partial<AppSettings>) => void;
};

export const useAppSettingsStore = create<AppSettingsStore>((set, get) => ({
  settings: DEFAULT_SETTINGS,

  async load() {
    set({settings: (await readValue(slots.settings)) ?? DEFAULT_SETTINGS});
  },

  change(changes) {
    const settings = {...get().settings, ...changes};
    set({settings});
    void keepValue(slots.settings, settings);
  },
}));
