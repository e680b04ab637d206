// The match report. {name} and {otherName} hold the two people's names, of any gender; use no pronouns for them.
export const match = {
  // Each factor's traditional name, a plain name of a word or two, and a line of meaning.
  factors: {
    varna: {
      name: 'Varna',
      plainName: 'Values',
      meaning: 'How the two approach duty and work. It describes Moon signs, never caste.',
    },
    vashya: { name: 'Vashya', plainName: 'Give and take', meaning: 'How easily each responds to the other.' },
    tara: { name: 'Tara', plainName: 'Fortune', meaning: 'Whether the two birth stars support each other.' },
    yoni: {
      name: 'Yoni',
      plainName: 'Instinct',
      meaning: 'How naturally instincts and habits fit together.',
    },
    graha_maitri: {
      name: 'Graha Maitri',
      plainName: 'Friendship',
      meaning: 'How well the two minds understand each other.',
    },
    gana: { name: 'Gana', plainName: 'Temperament', meaning: 'How alike the two are in everyday nature.' },
    bhakoot: {
      name: 'Bhakoot',
      plainName: 'Shared life',
      meaning: 'How well feelings and long-term plans move together.',
    },
    nadi: { name: 'Nadi', plainName: 'Vitality', meaning: 'Whether the two energies balance each other.' },
  },

  // Under the score: below 18 of the 36 points, from 18, from 25, and from 33.
  verdicts: {
    low: 'Different natures that need care',
    fair: 'A workable match',
    good: 'A good match',
    excellent: 'An excellent match',
  },

  // A hidden alignment: a sentence of `cancelled`, then one of `cancellations`. {factor} is a factor's traditional name.
  cancelled: '{factor} scores low, but tradition cancels this dosha here.',
  cancellations: {
    friendly_lords: 'The two Moon signs share a ruler, or have rulers who are friends.',
    friendly_navamsa_lords: 'In the navamsa, the rulers of the two Moons are on good terms.',
    opposite_signs: 'The two Moons face each other from opposite signs.',
    distinct_moons: 'The two Moons are close, yet differ in sign, star or quarter.',
  },

  // Hidden alignments about the Mars dosha.
  manglikShared: 'Both charts are Manglik, so the two balance each other and the dosha is cancelled.',
  manglikEased: "{name}'s chart is Manglik, but other placements in it calm Mars and cancel the dosha.",

  // A hidden alignment: a sentence of `contacts`, then that of `gifts` for {planet}.
  // {planet} is in the chart of {name}; {otherPlanet} and {house} are in that of {otherName}.
  contacts: {
    conjunct: "{name}'s {planet:bare} shares a sign with {otherName}'s {otherPlanet:bare}.",
    in_house: "{name}'s {planet:bare} falls in {otherName}'s {house}.",
    mutual_aspect: "{name}'s {planet:bare} and {otherName}'s {otherPlanet:bare} aspect each other.",
    aspect: "{name}'s {planet:bare} casts a kind aspect on {otherName}'s {otherPlanet:bare}.",
    trine: "{name}'s {planet:bare} and {otherName}'s {otherPlanet:bare} are in signs of the same element.",
    navamsa:
      "In the navamsa, the chart of inner nature, {name}'s {planet:bare} meets {otherName}'s {otherPlanet:bare}.",
  },
  gifts: {
    sun: 'This brings respect and a shared sense of direction.',
    moon: 'This makes it easy to feel at home together.',
    mars: 'This adds spark and attraction.',
    mercury: 'This helps conversation flow.',
    jupiter: 'This brings trust, generosity and forgiveness.',
    venus: 'This brings affection and shared pleasures.',
  },

  // Cautions: a low factor that nothing cancels.
  doshas: {
    nadi: 'Both Moons have the same nadi (Nadi dosha). The two may tire in the same ways, so make room for rest. It is no medical finding.',
    bhakoot:
      'The Moon signs sit at an awkward angle (Bhakoot dosha). Priorities may differ, so talk about plans early and often.',
    gana: 'The temperaments differ (Gana dosha). Allow each other a different pace and way of reacting.',
    graha_maitri:
      'The rulers of the Moon signs are not friends (Graha Maitri). Ask what was meant before taking offence.',
  },

  // A caution. {references} lists one to three of the words below.
  manglik:
    "Counted from {references}, {name}'s chart is Manglik, and {otherName}'s does not balance it. This is common, and asks for patience in disagreements.",
  references: { ascendant: 'the ascendant', moon: 'the Moon', venus: 'Venus' },

  // Cautions. {signs} lists two signs, {nakshatras} two or three birth stars.
  uncertainSign:
    "{name}'s birth time is unknown, and the Moon passed through {signs} that day, so several factors are uncertain.",
  uncertainStar:
    "{name}'s birth time is unknown, and the Moon passed through {nakshatras} that day, so some factors are uncertain.",

  // Cautions: a planet of {name} in the Moon sign of {otherName}.
  onMoon: {
    saturn:
      "{name}'s Saturn falls on {otherName}'s Moon. It steadies, but can feel critical, so say the warm things aloud.",
    mars: "{name}'s Mars falls on {otherName}'s Moon. Tempers can rise quickly, so pause before answering.",
    rahu: "{name}'s Rahu falls on {otherName}'s Moon. Feelings can run high, so keep expectations realistic.",
  },

  // Small print on how the score was reached. {lowest} and {highest} are points, and may have a fraction.
  notes: {
    averaged:
      'Varna and Gana traditionally depend on gender roles. The genders given do not settle these, so both directions are averaged.',
    noon: "Without a birth time, {name}'s chart is cast for noon and its houses are left out.",
    range: 'Depending on the time of birth, the total could be from {lowest} to {highest} out of 36.',
    minor: 'A child is part of this comparison, so it describes only how two natures get along.',
  },
};
