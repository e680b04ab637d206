export const outlook = {
  // The day's headline, in large type: at most about 45 characters, no full stop. It is read at any age.
  headlines: {
    quiet: [
      'A quiet day, yours to shape',
      'A quiet day for ordinary things',
      'A quiet day with no need to hurry',
    ],
    bright: [
      'Much is in your favour today',
      'A generous day, so use it well',
      'A good day to begin something',
    ],
    gentle: ['A day to go gently', 'Do less today, and do it calmly', 'Keep today simple and kind'],
    // One sphere stands out, as favourable (green) or as needing care (red).
    green: {
      career: [
        'A day to show what you can do',
        'Your efforts count for more today',
        'A good day to finish something',
      ],
      relationships: [
        'A good day to reach out to someone',
        'Good company is the gift of the day',
        'A warm day for those you care about',
      ],
      finance: [
        'A good day to value what you have',
        'A good day to save a little',
        'A day for sensible choices',
      ],
      health: [
        'Your energy is with you today',
        'A good day to get moving',
        'A good day to look after yourself',
      ],
      family: [
        'Home is the best place to be today',
        'A warm day for family',
        'Make time for your family today',
      ],
      education: ['Your mind is clear today', 'A good day to learn something', 'Follow your curiosity today'],
      investment: [
        'A good day to plan far ahead',
        'Patience is on your side today',
        'Small steps add up today',
      ],
      sudden_events: [
        'Leave room for a pleasant surprise',
        'A change of plan may suit you today',
        'A good day to try something different',
      ],
    },
    red: {
      career: [
        'Take one task at a time today',
        'Steady effort is enough today',
        'Ask a little less of yourself today',
      ],
      relationships: ['Listen a little longer today', 'A day for gentle words', 'Give people time today'],
      finance: [
        'What you want can wait a day',
        'Keep to what you need today',
        'Enjoy what costs nothing today',
      ],
      health: ['Make time to rest today', 'Save some energy for yourself', 'Let today have a slower pace'],
      family: [
        'Bring some patience home today',
        'Small kindnesses matter at home',
        'Keep things simple at home',
      ],
      education: [
        'A day to review what you know',
        'Learn in small steps today',
        'Give your mind some pauses today',
      ],
      investment: ['Let big decisions wait', 'A day to watch and wait', 'Think it over for another day'],
      sudden_events: [
        'Allow a little extra time today',
        'Keep your plans flexible today',
        'Check twice, then go calmly',
      ],
    },
  },
  // Opens a sphere's reason when its colour changed, because an influence began or because one ended.
  changed: {
    began: {
      toGreen: 'Things look brighter than yesterday.',
      upToAmber: 'Easier than yesterday, though still mixed.',
      downToAmber: 'Less smooth than yesterday, but only mixed.',
      toRed: 'Today asks for more care than yesterday.',
    },
    ended: {
      toGreen: 'A pressure has lifted, and today looks favourable.',
      upToAmber: 'A pressure has lifted, though the day is still mixed.',
      downToAmber: 'Some of yesterday’s support has passed, leaving a mixed day.',
      toRed: 'Some of yesterday’s support has passed, so go gently.',
    },
  },
  // Follows it when one planet has begun to cancel another's transit.
  cancelled: {
    vedha: 'Some of your usual support is on hold.',
    relief: 'A standing difficulty weighs less for now.',
  },
  // Opens it when the colour is yesterday's. {date} is the colour's last day.
  holds: {
    green: 'Still favourable, and it lasts until {date}.',
    amber: 'Still mixed, until {date}.',
    red: 'Keep going gently until {date}; then it eases.',
  },
  // The same when today is its last day.
  lastDay: {
    green: 'Still favourable, until the end of today.',
    amber: 'Still mixed, until the end of today.',
    red: 'One more day to go gently; tomorrow looks easier.',
  },
  // The two sides of a mixed day. {text} is a whole sentence.
  sides: {
    helps: 'In your favour: {text}',
    hinders: 'To watch: {text}',
  },
  // The day's star, when it goes against a favourable or a careful day.
  asides: {
    helps: 'One bright spot today: {text}',
    hinders: 'One caution for today: {text}',
  },
  // Above the outlook.
  notes: {
    whose: 'This is the outlook for {name}. “You” means {name} throughout.',
    unknownTime:
      'The birth time is unknown, so this outlook is read from the Moon at noon, with no ascendant or house positions.',
    uncertainSign:
      'The Moon changed sign on the day of birth. This outlook uses {sign}; an exact time could change it.',
    uncertainStar:
      'The Moon changed nakshatra on the day of birth. This outlook uses {nakshatra}, so daily changes and period dates are approximate.',
  },
};
