/** A local time on a day of the week, where 0 is Sunday. */
export type WeeklyTime = {day: number; hour: number; minute: number};

/** Once at an instant, or weekly. An id always stands for the same time. */
export type ReminderTime = {id: string; when: {at: number} | WeeklyTime};

export type Reminder = ReminderTime & {title: string; body: string};

export type ReminderPermission = {isAllowed: boolean; canAsk: boolean};
