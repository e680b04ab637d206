export const chart = {
  title: 'Birth chart',
  edit: 'Edit birth details',
  // The two ways to draw the square chart.
  style: 'Chart style',
  north: 'North Indian',
  south: 'South Indian',
  northKey: 'Numbers are signs, from 1 for Aries. Brackets mark a retrograde planet.',
  southKey: 'Signs keep their places. Brackets mark a retrograde planet.',
  ascendant: 'Ascendant',
  // What fits in a cell of the square chart.
  ascendantShort: 'Asc',
  moonSign: 'Moon sign',
  birthStar: 'Birth star',
  noTime: 'The birth time is unknown, so the chart is cast for noon and has no ascendant or houses.',
  // {first} and {second} are names of signs, then of nakshatras, as they stand alone.
  moonSignUnsure: 'The Moon changed sign that day, so it is one of two: {first} or {second}.',
  moonStarUnsure:
    'The Moon changed nakshatra that day ({first} to {second}), so the dates of the periods are rough.',
  planets: 'Planets',
  // {number} is 1 to 12 for a house, and 1 to 4 for a pada.
  house: 'House {number}',
  pada: 'Pada {number}',
  navamsa: 'Navamsa: {sign}',
  retrograde: 'Retrograde',
  combust: 'Combust',
  periods: 'Periods',
  periodsLead: 'Vimshottari dashas, each with its sub-periods.',
  // A badge on the running period.
  now: 'Now',
  // {ayanamsa} is an angle, and {offset} is like UTC+05:30.
  conventions:
    'Sidereal zodiac, Lahiri ayanamsa {ayanamsa}, mean node, whole-sign houses. Clock offset {offset}.',
};
