export const chat = {
  // The Ask tab. {name} is the active profile's name.
  title: 'Your questions',
  lead: 'Answered from the birth chart of {name}',
  newQuestion: 'New question',
  emptyTitle: 'No questions yet',
  emptyText: 'Ask about work, love, money or timing. Every answer shows what in the chart it rests on.',
  // {title} is the conversation's first question.
  deleteLabel: 'Delete conversation: {title}',
  deleteTitle: 'Delete this conversation?',
  deleteText: '“{title}” and its answers will be gone for good.',

  // Under the profile's name in the chat's header.
  grounded: 'Read from this birth chart',
  groundedInMatch: 'Read from this match',
  // A small badge, when saving is off.
  notSaved: 'Not saved',

  // An empty chat.
  welcomeTitle: 'What is on your mind?',
  welcomeText: 'Ask in your own words.',
  // Questions that the user can tap to send, in their own voice: by the age of the profile, and for a match.
  starters: {
    minor: {
      first: 'How will my studies go this month?',
      second: 'What are my strengths?',
      third: 'How are things at home this week?',
      fourth: 'What should I focus on today?',
    },
    adult: {
      first: 'Is this a good time to change jobs?',
      second: 'What does this year hold for my love life?',
      third: 'When will my finances improve?',
      fourth: 'What should I focus on today?',
    },
    elder: {
      first: 'How is my health this month?',
      second: 'What does this year hold for my family?',
      third: 'Is this a good time for a large expense?',
      fourth: 'What should I focus on today?',
    },
    match: {
      first: 'What are the strengths of this match?',
      second: 'What should we be careful about?',
      third: 'Why is the score what it is?',
      fourth: 'When is a good time to marry?',
    },
  },

  // The box for typing. The placeholder must fit on one line of a phone.
  inputLabel: 'Your question',
  placeholder: 'Ask anything…',
  send: 'Send',
  // {length} and {limit} are numbers of characters.
  tooLong: 'Too long: {length} / {limit}',
  // {remaining} is a number from 1 to 5.
  remaining: 'Questions left today: {remaining}',

  // In and under an answer.
  waiting: 'Reading the chart…',
  failed: "Couldn't get an answer",
  why: 'Why this answer',
  copy: 'Copy answer',
  copied: 'Copied',
  // Who wrote the answer: a language model, the app's own chart reader, or a fixed reply for testing.
  sources: { model: 'AI', builtin: 'Built-in', standin: 'Stand-in' },
  followUps: 'Follow-up questions',
  // {name} is the relative whom the question was about.
  askOnTheirs: 'Ask this on the chart of {name}',
  earlier: 'Show earlier messages',
  latest: 'Go to the latest message',
};
