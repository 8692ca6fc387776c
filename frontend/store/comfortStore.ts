import {create} from 'zustand';

import {DEFAULT_COMFORT} from '@/constants/defaults';
import {slots} from '@/services/storage/slots';
import {keepValue} from '@/services/storage/values';
import type {Comfort} from '@/types/profile';

type ComfortStore = {
  profileId: string;
  comfort: Comfort;
  open: (profileId: string, comfort: Comfort) => void;
  change: (changes: Partial<Comfort>) => void;
};

export const useComfortStore = create<ComfortStore>((set, get) => ({
  profileId: '',
  comfort: DEFAULT_COMFORT,

  open: (profileId, comfort) => set({profileId, comfort}),

  change(changes) {
    const comfort = {...get().comfort, ...changes};
    set({comfort});
    void keepValue(slots.comfort(get().profileId), comfort);
  },
}));
