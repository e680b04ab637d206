export const answers = {
  // Follow-up chips, in the user's voice. The reader knows each by its exact text, so no two may be the same.
  questions: {
    topics: {
      career: {
        when: 'When is my best time for a career move?',
        what_to_do: 'What can I do to get ahead at work?',
        nature: 'What kind of work suits me?',
        why: 'Why does work feel this way now?',
      },
      relationships: {
        when: 'When is my best time for love?',
        what_to_do: 'What can I do for my relationships?',
        nature: 'What am I like in love?',
        why: 'Why do my relationships feel this way now?',
      },
      finance: {
        when: 'When will money be easier?',
        what_to_do: 'What should I do about money now?',
        nature: 'What am I like with money?',
        why: 'Why are my finances this way now?',
      },
      health: {
        when: 'When will my energy be at its best?',
        what_to_do: 'How can I look after my health?',
        why: 'Why is my energy this way now?',
      },
      family: {
        when: 'When is the best time for family plans?',
        what_to_do: 'What can I do for peace at home?',
        why: 'Why does home feel this way now?',
      },
      education: {
        when: 'When is my best time to study?',
        what_to_do: 'What can I do to study better?',
        nature: 'What kind of learner am I?',
      },
      investment: {
        when: 'When is my best time to invest?',
        what_to_do: 'How should I handle my investments now?',
        nature: 'What kind of investor am I?',
      },
      sudden_events: {
        when: 'When will life be calmest?',
        what_to_do: 'How can I prepare for surprises?',
      },
      general: {
        when: 'When is my best time in the year ahead?',
        what_to_do: 'What should I focus on now?',
        nature: 'What does my chart say about me?',
      },
    },
    // These carry on with the subject of the question before.
    times: { nextMonth: 'And next month?', thisWeek: 'What about this week?' },
    caution: 'When should I be most careful?',
    chart: {
      dasha: 'Which dasha am I in?',
      yogas: 'Which yogas do I have?',
      sadeSati: 'Am I in Sade Sati?',
    },
    match: {
      best: 'Who fits me best?',
      strengths: 'What are our strengths?',
      cautions: 'What should we watch out for?',
      overall: 'How well do we match overall?',
    },
    matchTiming: 'When is a good time for us to commit?',
  },

  // Three paragraphs in place of a reading, after a message about suicide or self-harm. Keep them warm and plain.
  distress: {
    care: 'I am so sorry that you are carrying this, and I am glad you said it. This matters more than any reading, and no chart decides what your life is worth.',
    people:
      'Please talk to someone now: a person you trust, a doctor or a crisis line. In India, call Tele-MANAS on **14416**; in the US or Canada, call or text **988**. Elsewhere, findahelpline.com lists free, confidential lines.',
    emergency:
      'If you or someone else may be in danger, **call your local emergency number now** (112 in India and Europe), and stay near other people. You do not have to get through this alone.',
  },

  // Lines that close any answer, a model's too. {name} is a profile's name.
  required: {
    theirChart: 'This was read from the chart of {name}; “you” here means {name}.',
    ownChart: 'This was read from your own chart. Their own chart would say more about them.',
    unknownTime:
      'The birth time is unknown, so this is read from the Moon, without the ascendant, and dates are approximate.',
    health: 'For any health concern, please see a doctor or another qualified professional.',
  },
};
