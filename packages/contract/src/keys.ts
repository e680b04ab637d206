// The keys that the API, the database and the catalogs share. Orders are the traditional ones.

export const PLANETS = [
  'sun',
  'moon',
  'mars',
  'mercury',
  'jupiter',
  'venus',
  'saturn',
  'rahu',
  'ketu',
] as const;
export type Planet = (typeof PLANETS)[number];

// prettier-ignore
export const SIGNS = [
  'aries', 'taurus', 'gemini', 'cancer', 'leo', 'virgo',
  'libra', 'scorpio', 'sagittarius', 'capricorn', 'aquarius', 'pisces',
] as const;
export type Sign = (typeof SIGNS)[number];

// prettier-ignore
export const NAKSHATRAS = [
  'ashwini', 'bharani', 'krittika', 'rohini', 'mrigashira', 'ardra', 'punarvasu', 'pushya', 'ashlesha',
  'magha', 'purva_phalguni', 'uttara_phalguni', 'hasta', 'chitra', 'swati', 'vishakha', 'anuradha', 'jyeshtha',
  'mula', 'purva_ashadha', 'uttara_ashadha', 'shravana', 'dhanishta', 'shatabhisha', 'purva_bhadrapada',
  'uttara_bhadrapada', 'revati',
] as const;
export type Nakshatra = (typeof NAKSHATRAS)[number];

export const HOUSES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12] as const;
export type House = (typeof HOUSES)[number];

export const DIGNITIES = [
  'exalted',
  'moolatrikona',
  'own',
  'friend',
  'neutral',
  'enemy',
  'debilitated',
] as const;
export type Dignity = (typeof DIGNITIES)[number];

// prettier-ignore
export const SPHERES = [
  'career', 'relationships', 'finance', 'health', 'family', 'education', 'investment', 'sudden_events',
] as const;
export type Sphere = (typeof SPHERES)[number];

export const TOPICS = [...SPHERES, 'general'] as const;
export type Topic = (typeof TOPICS)[number];

export const COLOURS = ['green', 'amber', 'red'] as const;
export type Colour = (typeof COLOURS)[number];

export const RELATIONS = ['self', 'partner', 'parent', 'child', 'sibling', 'friend', 'other'] as const;
export type Relation = (typeof RELATIONS)[number];

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const KOOTAS = ['varna', 'vashya', 'tara', 'yoni', 'graha_maitri', 'gana', 'bhakoot', 'nadi'] as const;
export type Koota = (typeof KOOTAS)[number];

export const GOALS = ['risk', 'purchase', 'favourable_run', 'custom'] as const;
export type Goal = (typeof GOALS)[number];

export const CHANNELS = ['push', 'email', 'inbox'] as const;
export type Channel = (typeof CHANNELS)[number];

export const ANSWER_SOURCES = ['model', 'builtin', 'standin'] as const;
export type AnswerSource = (typeof ANSWER_SOURCES)[number];

/** A record with one entry for each of the keys. */
export function recordOf<K extends PropertyKey, V>(keys: readonly K[], valueOf: (key: K) => V): Record<K, V> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<K, V>;
}
