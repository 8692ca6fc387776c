export type Reminder = {
  id: string;
  title: string;
  body: string;
  /** Once at an instant, or weekly on a day (0 is Sunday) at a local time. */
  when: {at: number} | {day: number; hour: number; minute: number};
};
