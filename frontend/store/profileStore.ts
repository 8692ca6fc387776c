import {create} from 'zustand';

import type {Secrets} from '@/services/secrets';
import {readProfiles} from '@/services/storage/profiles';
import {slots} from '@/services/storage/slots';
import {writeValue} from '@/services/storage/values';
import type {Profile} from '@/types/profile';
import {createQueue} from '@/utils/queue';

type ProfileStore = {
  profiles: Profile[];
  load: (secrets: Secrets, activeId: string) => Promise<void>;
  /** Shows the change only once it is stored, and rejects if it is not. */
  save: (change: (profiles: Profile[]) => Profile[]) => Promise<void>;
  saveOne: (id: string, changes: Partial<Profile>) => Promise<void>;
};

const inTurn = createQueue();

export const useProfileStore = create<ProfileStore>((set, get) => ({
  profiles: [],

  async load(secrets, activeId) {
    set({profiles: await readProfiles(secrets, activeId)});
  },

  save: change =>
    inTurn(async () => {
      const profiles = change(get().profiles);
      await writeValue(slots.profiles, profiles);
      set({profiles});
    }),

  saveOne: (id, changes) =>
    get().save(profiles =>
      profiles.map(profile =>
        profile.id === id ? {...profile, ...changes} : profile,
      ),
    ),
}));
