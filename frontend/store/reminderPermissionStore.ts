import {create} from 'zustand';

import type {Reminders} from '@/services/reminders';

type ReminderPermissionStore = {
  /** Null until the phone has answered. */
  isAllowed: boolean | null;
  /** False once only the phone's settings can allow them. */
  canAsk: boolean;
  check: (reminders: Reminders) => Promise<void>;
  ask: (reminders: Reminders) => Promise<void>;
};

export const useReminderPermissionStore = create<ReminderPermissionStore>(
  set => ({
    isAllowed: null,
    canAsk: true,
    check: async reminders => set(await reminders.checkPermission()),
    ask: async reminders => set(await reminders.askPermission()),
  }),
);
