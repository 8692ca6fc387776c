import {create} from 'zustand';

type ReminderStore = {
  /** The ids set since launch, and the conditions that they were set under. */
  armed: {ids: string[]; conditions: string};
  hasFailed: boolean;
  recordSuccess: (armed: ReminderStore['armed']) => void;
  recordFailure: () => void;
};

export const useReminderStore = create<ReminderStore>(set => ({
  armed: {ids: [], conditions: ''},
  hasFailed: false,
  recordSuccess: armed => set({armed, hasFailed: false}),
  recordFailure: () => set({hasFailed: true}),
}));
