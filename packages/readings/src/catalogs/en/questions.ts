// Questions in the reader's own voice, and the answers that come ready with the outlook.
export const questions = {
  // `ask` is what "Ask about this" sends, so it names its sphere plainly. The rest show under "On your mind":
  // `whether` and `how` when a transit helps, `why` and `when` when it hinders.
  about: {
    career: {
      ask: 'How does my career look today?',
      whether: 'Is this a good time for a step forward at work?',
      how: 'How can I get my work noticed?',
      why: 'Why does my work feel like such an effort?',
      when: 'When will my career start moving again?',
    },
    relationships: {
      ask: 'How do my relationships look today?',
      whether: 'Is this a good time to deepen a relationship?',
      how: 'How can I grow closer to someone I love?',
      why: 'Why do my relationships take more effort lately?',
      when: 'When will my relationships feel easier?',
    },
    finance: {
      ask: 'How do my finances look today?',
      whether: 'Is this a good time to improve my finances?',
      how: 'How can I make my money go further?',
      why: 'Why is it hard to hold on to money?',
      when: 'When will money feel less tight?',
    },
    health: {
      ask: 'How does my health look today?',
      whether: 'Is this a good time to start a healthy habit?',
      how: 'How can I keep my energy up?',
      why: 'Why is my energy lower lately?',
      when: 'When will my energy pick up?',
    },
    family: {
      ask: 'How does my family life look today?',
      whether: 'Is this a good time to bring the family together?',
      how: 'How can I make home a happier place?',
      why: 'Why do things feel tense at home?',
      when: 'When will family life feel calmer?',
    },
    education: {
      ask: 'How does today look for my studies?',
      whether: 'Is this a good time to learn something new?',
      how: 'How can I get more from my learning?',
      why: 'Why is it hard to concentrate lately?',
      when: 'When will learning come more easily?',
    },
    investment: {
      ask: 'How does today look for my investments?',
      whether: 'Is this a good time to plan my investments?',
      how: 'How can I invest more thoughtfully?',
      why: 'Why do I feel unsure about investing?',
      when: 'When will investment decisions feel clearer?',
    },
    sudden_events: {
      ask: 'Should I expect any sudden events today?',
      whether: 'Is this a good time to welcome a sudden change?',
      how: 'How can I make the most of surprises?',
      why: 'Why do unexpected things upset my plans?',
      when: 'When will there be fewer surprises?',
    },
  },
  // From 65, these replace the career questions, and assume no job.
  elderCareer: {
    ask: 'How does today look for my work and projects?',
    whether: 'Is this a good time to take on a project?',
    how: 'How can I put my experience to work?',
    why: 'Why do my projects feel slow?',
    when: 'When will my projects start moving again?',
  },
  // An answer's first sentence, in bold. {planet} is the transit behind the question, which holds until {date}.
  openings: {
    whether: {
      green: 'Yes, the next two weeks look supportive.',
      amber: 'It can be, if you choose your days: the next two weeks are mixed.',
      red: 'Better to prepare now and act later: the next two weeks ask for care.',
    },
    how: 'Start with the two steps below, while you have the support of {planet}, until {date}.',
    why: 'Your chart points to {planet}, whose pressure here is temporary and lasts until {date}.',
    // Here {date} is the first of several favourable days.
    when: 'Your chart shows a clear turn for the better on {date}.',
    whenFar: 'Expect it to ease gradually, rather than on one date.',
  },
  // Follows the transit's astrology.
  lasts: 'This influence lasts until {date}.',
  // When to act, and when not to.
  best: {
    now: 'Conditions are favourable from today until {date}.',
    today: 'Today is a favourable day for it.',
    span: 'Your next favourable days are {fromDate} to {toDate}.',
    day: 'Your next favourable day is {date}.',
  },
  hardest: {
    span: 'Go gently from {fromDate} to {toDate}.',
    day: 'Go gently on {date}.',
  },
  noBest: 'No clearly favourable days are near, so keep your steps small.',
  // Above a list of two actions.
  steps: 'What you can do:',
};
