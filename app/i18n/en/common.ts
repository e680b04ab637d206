export const common = {
  appName: 'Astrology Guidance',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  loading: 'Reading the sky…',
  language: 'Language',
  settings: 'Settings',
  // An empty date or time field on a phone.
  choose: 'Choose',
  // The narrow boxes of a date or time in a browser: about six letters fit.
  day: 'Day',
  month: 'Month',
  year: 'Year',
  hour: 'Hour',
  minute: 'Minute',
  clockHint: '24-hour clock: 6:45 in the evening is 18:45.',
  // The banner over a screen whose actions need the server.
  offline: 'You are offline. Asking, matching and editing are paused.',
  // The title over an error's own sentence.
  failed: 'That did not load',
  // What a screen reader adds to a tab with a dot.
  unread: 'Unread',
  // An address that leads nowhere.
  lost: 'There is nothing here',
  goHome: 'Go to Today',
};

// The tab bar: one short word each.
export const tabs = { today: 'Today', ask: 'Ask', match: 'Match', alerts: 'Alerts' };
