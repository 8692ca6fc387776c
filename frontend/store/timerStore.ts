import {create} from 'zustand';

import {slots} from '@/services/storage/slots';
import {keepValue, readValue} from '@/services/storage/values';
import type {Timer} from '@/types/timer';

type TimerStore = {
  timer: Timer | null;
  /** The panel whose timer has just ended. Never stored, so it shows once. */
  celebratedPanelId: string | null;
  load: () => Promise<void>;
  setTimer: (timer: Timer | null) => void;
  setCelebrated: (panelId: string | null) => void;
};

export const useTimerStore = create<TimerStore>((set, get) => ({
  timer: null,
  celebratedPanelId: null,

  async load() {
    set({timer: await readValue(slots.timer)});
  },

  setTimer(timer) {
    if (timer !== get().timer) void keepValue(slots.timer, timer);
    set({timer, celebratedPanelId: null});
  },

  setCelebrated: celebratedPanelId => set({celebratedPanelId}),
}));
