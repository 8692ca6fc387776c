import {browserExports, browserFilePicker} from '@/dev/browser/files';
import {browserPhotoFiles} from '@/dev/browser/photoFiles';
import BrowserTimePicker from '@/dev/browser/TimePicker';
import {useSwitches} from '@/dev/switches';
import type {Services} from '@/services/services';

const pendingReminders = new Set<string>();

async function reminderPermission() {
  return {isAllowed: useSwitches.getState().allowsReminders, canAsk: false};
}

/** What a phone provides and a browser lacks. */
export const browserServices = {
  exports: browserExports,
  filePicker: browserFilePicker,
  photoFiles: browserPhotoFiles,
  TimePicker: BrowserTimePicker,

  dialogs: {
    tell: ({title, message}) => alert(`${title}\n\n${message}`),
    confirm: async ({title, message}) => confirm(`${title}\n\n${message}`),
  },

  secrets: {
    read: async key => localStorage.getItem(key),
    write: async (key, value) => localStorage.setItem(key, value),
    remove: async key => localStorage.removeItem(key),
  },

  // Reminders are accepted, and never shown.
  reminders: {
    checkPermission: reminderPermission,
    askPermission: reminderPermission,
    pendingIds: async () => [...pendingReminders],
    set: async reminders =>
      reminders.forEach(({id}) => pendingReminders.add(id)),
    cancel: async id => void pendingReminders.delete(id),
    showWhileOpen: () => {},
  },
} satisfies Partial<Services>;
