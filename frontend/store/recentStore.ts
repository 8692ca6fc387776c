import {create} from 'zustand';

import {slots} from '@/services/storage/slots';
import {keepValue} from '@/services/storage/values';
import type {Picture} from '@/types/board';

type RecentStore = {
  profileId: string;
  recents: Picture[];
  open: (profileId: string, recents: Picture[]) => void;
  edit: (change: (recents: Picture[]) => Picture[]) => void;
};

export const useRecentStore = create<RecentStore>((set, get) => ({
  profileId: '',
  recents: [],

  open: (profileId, recents) => set({profileId, recents}),

  edit(change) {
    const recents = change(get().recents);
    set({recents});
    void keepValue(slots.recents(get().profileId), recents);
  },
}));
