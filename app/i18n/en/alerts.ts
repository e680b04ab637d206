export const alerts = {
  // The Alerts tab.
  badge: 'Timing',
  title: 'Alerts',
  lead: 'The chart is read every day, two weeks ahead. You hear when a good window nears.',
  add: 'Add alert',
  // Under an alert, after the profile's name. {date} is its last day.
  until: 'Until {date}',
  ended: 'Ended {date}',
  // Spoken for an alert's switch.
  toggle: 'Watch for: {goal} ({name})',
  inbox: 'Inbox',
  emptyTitle: 'Nothing yet',
  emptyText: 'When an alert finds a favourable window, it appears here.',
  unread: 'Unread',
  // One message of the inbox.
  window: 'Favourable window',
  announced: 'Announced {date}',

  // The editor.
  newTitle: 'New alert',
  editTitle: 'Edit alert',
  profile: 'Whose chart',
  goal: 'Watch for',
  goals: {
    risk: 'Calculated risk',
    purchase: 'Major purchase',
    favourable_run: 'Favourable run',
    custom: 'Something else',
  },
  goalHints: {
    risk: 'Days when investment is favourable and sudden events are no threat.',
    purchase: 'Days when finance is favourable.',
    favourable_run: 'Three days or more with most spheres favourable.',
    custom: 'Describe it, and it is matched to a sphere of life.',
  },
  customText: 'Your plan',
  customPlaceholder: 'Asking for a promotion',
  // {sphere} is a sphere's name, such as Career.
  matched: 'Matched sphere: {sphere}',
  unmatched: 'No single sphere fits, so this watches for a favourable run.',
  channel: 'Tell me by',
  channels: { push: 'Push', email: 'Email', inbox: 'Inbox' },
  pushHint: 'Arrives while the app is open.',
  pushDenied: 'Notifications are not allowed. You can allow them in your device or browser settings.',
  inboxHint: 'Every alert is kept here.',
  // Asked before the system's own prompt.
  permissionTitle: 'Allow notifications?',
  permissionText:
    'Your device will ask for permission next. Notifications are used only for the alerts that you set. Email and the inbox work without them.',
  permissionContinue: 'Continue',
  permissionLater: 'Not now',
  hasEnd: 'Stop on a date',
  endsOn: 'End date',
  delete: 'Delete alert',
  deleteTitle: 'Delete this alert?',
  deleteText: 'Its messages in the inbox are deleted too.',
};
