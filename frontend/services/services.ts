import {type AdSlot, adSlotWithoutVendor} from '@/services/adSlot';
import {type Billing, billingWithoutVendor} from '@/services/billing';
import {type Dialogs, phoneDialogs} from '@/services/dialogs';
import {type Exports, phoneExports} from '@/services/exports';
import {type FilePicker, phoneFilePicker} from '@/services/filePicker';
import {phonePhotoFiles, type PhotoFiles} from '@/services/photoFiles';
import {phoneReminders, type Reminders} from '@/services/reminders';
import {phoneSecrets, type Secrets} from '@/services/secrets';
import {PhoneTimePicker, type TimePicker} from '@/services/timePicker';

/** What an entry point can hand in. */
export type Services = {
  apiUrl: string | undefined;
  billing: Billing;
  adSlot: AdSlot;
  dialogs: Dialogs;
  exports: Exports;
  filePicker: FilePicker;
  photoFiles: PhotoFiles;
  reminders: Reminders;
  secrets: Secrets;
  TimePicker: TimePicker;
};

export const phoneServices: Services = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  billing: billingWithoutVendor,
  adSlot: adSlotWithoutVendor,
  dialogs: phoneDialogs,
  exports: phoneExports,
  filePicker: phoneFilePicker,
  photoFiles: phonePhotoFiles,
  reminders: phoneReminders,
  secrets: phoneSecrets,
  TimePicker: PhoneTimePicker,
};
