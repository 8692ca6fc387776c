import {create} from 'zustand';

import type {Reminders} from '@/services/reminders';

type ReminderPermissionStore = {
  /** Null until the phone has answered. */
  isAllowed: boolean | null;
  check: (reminders: Reminders) => Promise<void>;
  ask: (reminders: Reminders) => Promise<void>;
};

export const useReminderPermissionStore = create<ReminderPermissionStore>(
  set => ({
    isAllowed: null,
    check: async reminders => set({isAllowed: await reminders.isAllowed()}),
    ask: async reminders => set({isAllowed: await reminders.askPermission()}),
  }),
);
