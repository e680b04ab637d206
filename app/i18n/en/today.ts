export const today = {
  // The row of people at the top, for screen readers, and its plus button.
  profiles: 'Whose outlook',
  addProfile: 'Add a profile',
  // {date} is the day of a stored outlook, shown without a connection.
  stored: 'Showing the outlook from {date}',
  // A small badge on a sphere whose colour differs from yesterday's: ten letters at most.
  changed: 'Changed',
  mind: 'On your mind',
  theme: 'Current theme',
  // {day} and {total} are numbers: how far into the theme's period today is.
  themeDay: 'Day {day} of {total}',
  yogas: 'Yogas',
  yogasLead: 'Favourable combinations in the birth chart.',
  // A badge on a yoga that the running planetary period wakes.
  yogaAwake: 'Active now',
  noYogas: 'None of the classical yogas that we look for is in this chart. Many good charts have none.',
  // Unfolds the rest of a list; {total} is its length.
  showAll: 'Show all {total}',
  transits: 'Transits',
  transitsLead: 'Where the planets are right now.',
  // {date} is when the planet leaves its sign.
  movesOn: 'Until {date}',
  // A change of sign today. {sign} is its name as it stands alone, and {time} a time of day.
  willEnter: 'Enters {sign} today at {time}',
  entered: 'Entered {sign} today at {time}',
  pendingTitle: 'Chart pending',
  pendingText: 'The birth details are saved. The chart is still being worked out and will appear here.',
};

export const sphere = {
  // Headings over the reason for today's colour.
  whyChanged: 'Why it changed today',
  whyHolds: 'Why it holds',
  // {condition} is the one-word label of a colour.
  yesterday: 'Yesterday: {condition}',
  planets: 'Planets involved',
  week: 'The next seven days',
  actions: 'What to do',
  evidence: 'Check it against the chart',
  ask: 'Ask about this',
};
