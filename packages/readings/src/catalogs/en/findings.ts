// The astrology behind a colour or an answer. `helps` and `hinders` must be told apart at a glance.
// {house:nth} is the bare ordinal ("11th"); a language without that form can write {house}.
export const findings = {
  // A line of evidence: {text} is one of the sentences below, and its dates follow.
  dated: {
    running: '{text} Until {date}.',
    span: '{text} From {fromDate} to {toDate}.',
    day: '{text} On {date}.',
  },
  // A planet's transit, counted from the Moon's sign at birth.
  gochara: {
    helps: '{planet} helps from {sign}, the {house:nth} sign from your Moon.',
    hinders: '{planet} brings pressure from {sign}, the {house:nth} sign from your Moon.',
  },
  // The same when the planet is in that very sign.
  overMoon: {
    helps: '{planet} helps from {sign}, your Moon sign.',
    hinders: '{planet} brings pressure from {sign}, your Moon sign.',
  },
  vedha: '{planet} is well placed in {sign}, but {otherPlanet} blocks its help (vedha).',
  relief: '{planet} is in a hard place in {sign}, but {otherPlanet} relieves the pressure.',
  // Houses counted from the ascendant.
  occupation: {
    helps: '{planet} helps as it passes through {sign}, your {house}.',
    hinders: '{planet} brings pressure as it passes through {sign}, your {house}.',
  },
  aspect: {
    helps: 'From {sign}, {planet} casts a helpful aspect on your {house}.',
    hinders: 'From {sign}, {planet} casts a demanding aspect on your {house}.',
  },
  // Follows either of the two above. {points} is 0 to 8.
  points: 'Its ashtakavarga score there is {points} of 8.',
  // A running period (mahadasha, antardasha, pratyantardasha), followed by its lord's tie to the sphere.
  period: {
    major: {
      helps: 'Your major period of {planet} gives support.',
      hinders: 'Your major period of {planet} asks for patience.',
    },
    sub: {
      helps: 'Your sub-period of {planet} gives support.',
      hinders: 'Your sub-period of {planet} asks for patience.',
    },
    subSub: {
      helps: 'Your short period of {planet} gives support.',
      hinders: 'Your short period of {planet} asks for patience.',
    },
  },
  tie: {
    rules: 'That planet rules your {house}.',
    occupies: 'At your birth that planet was in your {house}.',
    signifies: 'That planet is a natural guardian (karaka) of this part of life.',
  },
  // The day's nakshatra, counted from the birth nakshatra.
  tara: {
    1: 'The Moon is in {nakshatra}, a sensitive star for you (Janma tara).',
    2: 'The Moon is in {nakshatra}, your star of plenty (Sampat tara).',
    3: 'The Moon is in {nakshatra}, your star of small setbacks (Vipat tara).',
    4: 'The Moon is in {nakshatra}, your star of well-being (Kshema tara).',
    5: 'The Moon is in {nakshatra}, your star of obstacles (Pratyari tara).',
    6: 'The Moon is in {nakshatra}, your star of achievement (Sadhana tara).',
    7: 'The Moon is in {nakshatra}, your star for pausing (Naidhana tara).',
    8: 'The Moon is in {nakshatra}, your friendly star (Mitra tara).',
    9: 'The Moon is in {nakshatra}, your friendliest star (Parama Mitra tara).',
  },
  // The day's Moon, by its place from the Moon's sign at birth.
  chandra: {
    1: 'The Moon is back in {sign}, its sign at your birth, which steadies you.',
    2: 'The Moon is in {sign}, 2nd from your Moon sign, and gives little support.',
    3: 'The Moon is in {sign}, 3rd from your Moon sign, which lends courage.',
    4: 'The Moon is in {sign}, 4th from your Moon sign, which unsettles the mood.',
    5: 'The Moon is in {sign}, 5th from your Moon sign, which scatters attention.',
    6: 'The Moon is in {sign}, 6th from your Moon sign, which helps solve problems.',
    7: 'The Moon is in {sign}, 7th from your Moon sign, which brings goodwill.',
    8: 'The Moon is in {sign}, 8th from your Moon sign, its monthly time for rest (chandrashtama).',
    9: 'The Moon is in {sign}, 9th from your Moon sign, which slows results.',
    10: 'The Moon is in {sign}, 10th from your Moon sign, which helps you finish things.',
    11: 'The Moon is in {sign}, 11th from your Moon sign, its most generous place.',
    12: 'The Moon is in {sign}, 12th from your Moon sign, which lowers energy.',
  },
  // What held yesterday and no longer does. The planet may still be in {sign}, so do not say that it has left.
  ended: {
    transit: {
      helps: '{planet} no longer helps from {sign}.',
      hinders: '{planet} no longer brings pressure from {sign}.',
    },
    vedha: '{otherPlanet} no longer blocks {planet}.',
    relief: '{otherPlanet} no longer relieves the pressure of {planet}.',
    period: {
      helps: 'A supportive period of {planet} has ended.',
      hinders: 'A demanding period of {planet} has ended.',
    },
    tara: {
      helps: 'The Moon has left {nakshatra}, a helpful star for you.',
      hinders: 'The Moon has left {nakshatra}, a demanding star for you.',
    },
  },
};
