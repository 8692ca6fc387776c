// Every route but the Board is listed here. An unlisted one would open while locked.

/** These show no child's data, so they open before a PIN is entered. */
export const PAYWALL_ROUTES = ['paywall', 'terms', 'privacy'];

export const FREE_ROUTES = [
  'camera',
  'symbols',
  'saved-photos',
  'log-entry',
  'report',
  'settings',
  'celebration',
  'backup',
];

export const PREMIUM_ROUTES = [
  'photo-search',
  'profiles',
  'profile-editor',
  'quick-boards',
  'schedules',
  'schedule-editor',
  'history',
];
