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

  // What fills {matter}. In English it always follows "for": word each in the one form that your sentences need.
  matters: {
    general: 'your plans',
    travel: 'travel or a move abroad',
    career: 'your work',
    jobChange: 'a job move',
    promotion: 'recognition at work',
    business: 'business',
    relationships: 'love and relationships',
    marriage: 'marriage',
    separation: 'this relationship',
    finance: 'your finances',
    debt: 'loans and repayments',
    purchase: 'a large purchase',
    health: 'your wellbeing',
    treatment: 'rest and recovery',
    family: 'family life',
    children: 'plans for a child',
    home: 'changes at home',
    education: 'your studies',
    exam: 'exams',
    investment: 'investing',
    property: 'property matters',
    sudden_events: 'handling the unexpected',
    legal: 'legal matters',
    windfall: 'matters of chance',
  },
  // Under 18: `note` opens the answer, and these fill {matter} in place of the grown-up subjects.
  minor: {
    note: 'Before 18 I give no advice on jobs, romance or investing, so here is what fits this age.',
    matters: {
      career: 'school and talents',
      relationships: 'friendships',
      finance: 'pocket money',
      investment: 'long-term goals',
    },
  },
  // Opens the answer to a question about a relative's own health, work or studies.
  theirAffairs: 'Your chart shows their life only as it touches yours, so that is what I am reading.',
  // The first step, for a particular matter.
  advice: {
    travel: 'Get your documents ready early, and leave slack in the plan.',
    jobChange: 'Have the role and pay in writing before you give anything up.',
    promotion: 'List your results, and ask what the next level requires.',
    business: 'Test the idea at a size you can afford, and put agreements in writing.',
    marriage: 'Talk openly about money, family and where to live before fixing a date.',
    separation:
      'Talk to someone you trust or a counsellor. If you feel unsafe, get help without waiting for any date.',
    debt: 'Check that the repayments would still work in a bad month.',
    purchase: 'Set your limit first, and sleep on the final choice.',
    treatment: 'Never delay or stop treatment because of a date in a chart.',
    children: 'A chart cannot judge fertility, so take those questions to a doctor.',
    home: 'Agree on the budget and dates with everyone who lives with you.',
    exam: 'Practise past papers against the clock, and protect your sleep.',
    investment: 'A chart cannot predict prices. Risk only what you can afford to lose.',
    property: 'Have the title and contract checked independently before you pay.',
    legal: 'Follow your lawyer’s advice and every deadline; a chart cannot predict a ruling.',
    windfall: 'No chart changes the odds, so never spend money you are only hoping for.',
  },

  // The bold sentence that answers the question, by the colour of the time asked about. A lean, never a certainty.
  leads: {
    should: {
      green: 'The timing leans in your favour for {matter}.',
      amber: 'The timing is mixed for {matter}: go ahead only if the facts are good on their own.',
      red: 'I would lean towards waiting: this is a demanding time for {matter}.',
    },
    will: {
      green: 'Nothing is certain, but the signs are encouraging for {matter}.',
      amber: 'It could go either way: the signs are mixed for {matter}, so your own effort counts most.',
      red: 'It may take longer than you hope: this is a slow time for {matter}, and it passes.',
    },
    worry: {
      green: 'Your chart gives that worry little support: this is a steady time for {matter}.',
      amber:
        'A chart cannot foresee one event. The picture for {matter} is mixed, which calls for ordinary care.',
      red: 'This is a testing time for {matter}, but that does not mean that what you fear will happen.',
    },
    outlook: {
      green: 'This looks like a supportive time for {matter}.',
      amber: 'This looks like a mixed time for {matter}, with both help and friction.',
      red: 'This looks like a demanding time for {matter}, so take it gently.',
    },
    what_to_do: {
      green: 'Make your move while conditions are good for {matter}.',
      amber: 'Take small steps that you can undo, because conditions are mixed for {matter}.',
      red: 'Protect what you have and prepare, because conditions are demanding for {matter}.',
    },
    past: {
      green: 'On the whole, your chart shows that as a supportive time for {matter}.',
      amber: 'Your chart shows that as a mixed time for {matter}.',
      red: 'Your chart shows that as a demanding time for {matter}.',
    },
    // {planet} is the strongest influence.
    why: {
      green: 'On balance this is a good time for {matter}, mainly thanks to {planet}.',
      amber: 'Influences are pulling both ways for {matter}, and {planet} is the one to watch.',
      red: 'The main source of strain for {matter} is {planet}, and it will not last for ever.',
    },
    // In place of `should`: on health, then on separation, having a child, the law and gambling.
    health: 'On health, go by your doctor’s advice first. I can only describe the period around it.',
    notForChart:
      'That decision is too important to leave to a chart. I can only describe the period around it.',
  },
  // Follows the lead, and names back the time that was asked about.
  reading: { day: 'I am reading {date}.', span: 'I am reading {fromDate} to {toDate}.' },
  ambiguousDate: 'That date can be read two ways. If you meant the other, write the month’s name.',
  impossibleDate: 'I cannot find that date in the calendar. Please check it and ask again.',
  tooFar: 'That is too far off for me to read usefully. I can look up to ten years ahead.',

  // The birth chart's promise. `lord` or, with no birth time, `significator`; then one of `strength`.
  promise: {
    lord: 'Your {house} stands for {sphere}, and its ruler is {planet}. At birth {planet} was in {sign}.',
    significator: 'For {sphere} I look first to {planet}. At birth {planet} was in {sign}.',
    strength: {
      strong: 'It is strong there, which gives you a good foundation.',
      steady: 'It is steady there, so results tend to follow effort.',
      strained: 'It works harder there, so its gifts come with time and patience.',
    },
  },
  // {text} is a sentence about a planet, without its full stop, which follows the bracket. `running` has begun already.
  dated: {
    running: '{text} (now, until {date})',
    day: '{text} (on {date})',
    span: '{text} (from {fromDate} to {toDate})',
  },
  // {text} is whole sentences about an influence that pulls the other way.
  against: { helps: 'There is help too. {text}', hinders: 'Not everything helps. {text}' },

  // Dated windows. Each pair is for one day or for several.
  windows: {
    best: {
      day: 'Your most promising day for {matter} is {date}.',
      span: 'Your most promising stretch for {matter} runs from {fromDate} to {toDate}.',
    },
    hardest: {
      day: 'The day that needs most care for {matter} is {date}.',
      span: 'The stretch that needs most care for {matter} runs from {fromDate} to {toDate}.',
    },
    good: { day: 'The best day is {date}.', span: 'The best days run from {fromDate} to {toDate}.' },
    hard: { day: 'Take more care on {date}.', span: 'Take more care from {fromDate} to {toDate}.' },
    next: {
      day: 'The next favourable day is {date}.',
      span: 'The next favourable days run from {fromDate} to {toDate}.',
    },
    also: {
      day: 'Another good day is {date}.',
      span: 'Another good stretch runs from {fromDate} to {toDate}.',
    },
    already: 'Conditions are already favourable, through {date}.',
    holds: 'The favourable spell lasts through {date}.',
    yearAhead:
      'I looked at the next twelve months. A window shows when conditions help, and cannot promise an event.',
    modest: 'Even then the support is modest, so preparation matters.',
    mild: 'Even that time looks manageable.',
  },
  // For a question about life in general. {spheres} is a list.
  standouts: { green: 'The outlook is brightest for {spheres}.', red: 'Go gently with {spheres}.' },
  // Above a list of steps.
  steps: { now: 'What I would do:', then: 'When that time comes:' },
  remedies: 'I suggest practical steps only; you need not buy any stone or ritual.',

  // "What am I like?" A sentence of `placed` is followed by the trait of that sign or nakshatra.
  nature: {
    ascendant: {
      aries: 'You meet life head-on, quick to start and happiest when leading.',
      taurus: 'You come across as calm and dependable, and you build things to last.',
      gemini: 'You meet life with curiosity, quick words and a need for variety.',
      cancer: 'You come across as caring and protective, and you read a room quickly.',
      leo: 'You have a warm presence and like to stand behind your own work.',
      virgo: 'You notice details that others miss, and like to be useful.',
      libra: 'You come across as gracious and fair, and think best with another person.',
      scorpio: 'You are private and determined, and look beneath the surface.',
      sagittarius: 'You are frank and hopeful, and need something to believe in.',
      capricorn: 'You are practical and patient, and grow into responsibility.',
      aquarius: 'You think independently, and care about the wider group.',
      pisces: 'You are gentle and imaginative, and adapt to those around you.',
    },
    moon: {
      aries: 'Your feelings flare fast and clear fast; action settles you.',
      taurus: 'Your feelings are steady, and comfort and routine restore you.',
      gemini: 'You make sense of feelings by talking them through.',
      cancer: 'You feel deeply, and need a place and people to belong to.',
      leo: 'You are generous at heart, and need to feel appreciated.',
      virgo: 'You show care by helping, and order calms your worries.',
      libra: 'You need harmony, and can put off a necessary disagreement.',
      scorpio: 'You feel intensely, trust slowly and stay loyal for long.',
      sagittarius: 'You need freedom, and recover by looking ahead.',
      capricorn: 'You keep feelings contained, and feel safest with a plan.',
      aquarius: 'You need space to think before you know what you feel.',
      pisces: 'You absorb other people’s moods, and need quiet to recover.',
    },
    nakshatra: {
      ashwini: 'It gives speed and an instinct to help.',
      bharani: 'It gives the strength to carry things through.',
      krittika: 'It gives a sharp, honest and protective nature.',
      rohini: 'It gives charm and a gift for making things grow.',
      mrigashira: 'It gives a gentle, searching mind.',
      ardra: 'It gives the power to start afresh after storms.',
      punarvasu: 'It gives optimism and a talent for second chances.',
      pushya: 'It gives a steady wish to look after others.',
      ashlesha: 'It gives keen insight into people’s motives.',
      magha: 'It gives dignity and respect for your roots.',
      purva_phalguni: 'It gives warmth and a love of celebration.',
      uttara_phalguni: 'It makes you a friend who keeps promises.',
      hasta: 'It gives skilful hands and a ready wit.',
      chitra: 'It gives an eye for design and beauty.',
      swati: 'It gives independence and the ability to bend.',
      vishakha: 'It gives ambition and a fixed aim.',
      anuradha: 'It gives devotion and a gift for friendship.',
      jyeshtha: 'It gives the instinct to take charge and protect.',
      mula: 'It drives you to the root of things.',
      purva_ashadha: 'It gives conviction that carries others along.',
      uttara_ashadha: 'It gives integrity and staying power.',
      shravana: 'It makes you a listener and a lifelong learner.',
      dhanishta: 'It gives rhythm, drive and generosity.',
      shatabhisha: 'It gives a private mind that enjoys hard problems.',
      purva_bhadrapada: 'It gives intense ideals.',
      uttara_bhadrapada: 'It gives calm depth and patience.',
      revati: 'It gives kindness and a wish to guide others.',
    },
    // The lead for one sphere, by the planet that rules its house.
    career: {
      sun: 'You suit work with real responsibility: leading, administration or public service.',
      moon: 'You suit work that looks after people: care, hospitality or serving the public.',
      mars: 'You suit work that needs nerve and action: engineering, sport or running operations.',
      mercury: 'You suit work with words and numbers: analysis, trade, writing or software.',
      jupiter: 'You suit work that guides others: teaching, law, finance or advice.',
      venus: 'You suit work that needs taste and tact: design, the arts or client relations.',
      saturn: 'You suit work that rewards endurance: building, industry or running large systems.',
    },
    relationships: {
      sun: 'In love you are loyal and proud, and drawn to someone you can admire.',
      moon: 'In love you seek tenderness, and are drawn to someone who feels like home.',
      mars: 'In love you are direct, and drawn to someone with energy and courage.',
      mercury: 'In love you need conversation, and are drawn to someone playful and bright.',
      jupiter: 'In love you seek shared values, and are drawn to someone wise and generous.',
      venus: 'In love you are affectionate, and drawn to someone gracious and attentive.',
      saturn: 'In love you commit slowly and seriously, and are drawn to someone dependable.',
    },
    // Also for investment.
    finance: {
      sun: 'With money you value independence, and can overspend on status.',
      moon: 'With money you seek security, and your spending follows your mood.',
      mars: 'With money you decide fast, and do best with limits set beforehand.',
      mercury: 'With money you compare and calculate, and like several sources of income.',
      jupiter: 'With money you are generous and think long term, sometimes too hopefully.',
      venus: 'With money you value quality, and comfort is your main temptation.',
      saturn: 'With money you are careful, and build it slowly through habit.',
    },
    education: {
      sun: 'You learn best when you can lead a project or explain it to others.',
      moon: 'You learn best through stories, in a place where you feel at ease.',
      mars: 'You learn best by doing, with a challenge to beat.',
      mercury: 'You learn best by asking questions, and take to languages and numbers.',
      jupiter: 'You learn best from a good teacher who shows the whole picture.',
      venus: 'You learn best through pictures, music and good company.',
      saturn: 'You learn best step by step, and keep what you learn.',
    },
  },

  // Facts of the chart. Keep "at birth" and "now": they tell the birth chart from today's sky.
  placed: {
    ascendant: 'Your ascendant at birth is {sign}.',
    noAscendant: 'I cannot give your ascendant or houses without a birth time.',
    sign: 'At birth {planet} was in {sign}.',
    signAndHouse: 'At birth {planet} was in {sign}, in your {house}.',
    nakshatra: 'Your birth star is {nakshatra}.',
    // {signs} and {nakshatras} are lists of two or three.
    uncertainSign: 'Your Moon sign depends on the birth time: that day touched {signs}. I use noon.',
    uncertainStar: 'Your birth star depends on the birth time: that day touched {nakshatras}. I use noon.',
    sidereal: 'Vedic astrology uses the sidereal zodiac, so this can differ from your Western sign.',
    now: 'Now {planet} is in {sign}, the {house} from your Moon. It moves on around {date}.',
    house: 'Your {house} is {sign}, and its ruler is {planet}.',
    occupants: 'At birth your {house} held {planets}.',
    empty: 'No planet stood there at birth, which is common: its ruler speaks for it.',
  },
  dasha: {
    running: 'You are in the major period of {planet} until {date}.',
    sub: 'Within it, the sub-period of {planet} runs until {date}.',
    next: 'The next major period is that of {planet}.',
  },
  sadeSati: {
    yes: 'Yes, you are in Sade Sati. This passage runs until {date}.',
    no: 'No, you are not in Sade Sati now.',
    next: 'Its next passage begins around {date}.',
    meaning:
      'Sade Sati is the seven and a half years that Saturn spends around your Moon sign. It asks for patience and routine, and is no sentence of bad luck.',
  },
  manglik: {
    yes: 'Yes, by the usual rule your chart is Manglik.',
    eased: 'Your chart is Manglik by the usual rule, but tradition counts it as cancelled in your case.',
    no: 'No, by the usual rule your chart is not Manglik.',
    meaning:
      'The rule looks at where Mars stood at birth. About half of all charts qualify. It suggests a strong will in close relationships, and is no bar to a happy marriage.',
  },
  transits: 'These slow planets shape this time for you.',
  yogas: {
    one: '**{name}:** {description}',
    some: 'These favourable combinations stand out in your birth chart.',
    none: 'Your chart has none of the classical yogas that I look for, and a good life does not depend on one.',
  },

  // Answers about a match. {name} and {names} are partners; {verdict} and {factor} come from the report.
  match: {
    score: 'With {name}: {points} of 36 points. {verdict}.',
    best: 'On points, {name} fits you best.',
    tie: 'On points, {names} are level.',
    strengths: 'Here is what works in your favour with {name}.',
    cautions: 'Here is what needs care with {name}.',
    noCautions: 'I find no traditional caution with {name}.',
    // {plainName} is the factor's everyday name.
    factor: '{factor} ({plainName}) with {name}: {points} of {maxPoints}.',
    closer: 'Here is a closer look at the match with {name}.',
    strongest: 'Your strongest factor is {factor} ({plainName}).',
    weakest: 'The factor that needs most care is {factor} ({plainName}).',
    manglik: {
      yes: 'The chart of {name} is Manglik.',
      eased: 'The chart of {name} is Manglik, but it is cancelled.',
      no: 'The chart of {name} is not Manglik.',
    },
    // Follows the user's own best stretch.
    timing: {
      green: 'That time is also favourable for {name}.',
      amber: 'That time is mixed for {name}.',
      red: 'That time is demanding for {name}, so do not rush.',
    },
    closing: 'Tradition takes 18 points as enough. How you treat each other matters more than any score.',
  },

  // What is never predicted, then `instead`.
  never: {
    death:
      'I do not predict death or length of life, for anyone. No chart can tell that honestly. If you are afraid for yourself or someone you love, please share that fear with someone close.',
    diagnosis:
      'A chart cannot diagnose or rule out any condition, so I will not guess. An examination can give you a real answer.',
    babySex: 'I do not predict a baby’s sex. No chart can tell that.',
    instead: 'I can tell you which periods look supportive for wellbeing and family life.',
  },
  greeting: 'Hello! I read your birth chart against the sky of any day.',
  thanks: 'You are welcome. Ask again whenever something is on your mind.',
  unknown: 'I did not understand that, and I would rather say so than guess.',
  // Follows `greeting` and `unknown`.
  abilities:
    'Ask me about work, love, money, health, family, studies, investments or surprises: whether to act, when, why, or what to do. You can name a day or a month, or ask about your chart itself.',
};
