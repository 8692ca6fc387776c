import {create} from 'zustand';

import type {Profile} from '@/types/profile';

type PinRequestStore = {
  request: {profile: Profile; answer: (isRight: boolean) => void} | null;
  /** Shows the pad if the profile has a PIN. True once the adult may go on. */
  askForPin: (profile: Profile) => Promise<boolean>;
};

export const usePinRequestStore = create<PinRequestStore>((set, get) => ({
  request: null,

  async askForPin(profile) {
    if (!profile.hasPin) return true;
    get().request?.answer(false);

    return new Promise(resolve => {
      const answer = (isRight: boolean) => {
        set({request: null});
        resolve(isRight);
      };
      set({request: {profile, answer}});
    });
  },
}));
