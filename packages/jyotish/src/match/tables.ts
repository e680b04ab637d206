// The tables of ashtakoota, in the variants commonest in published matching guides. docs/matching.md names the others.
// In each square table, the columns run in the order of the rows.
import type { Koota, Nakshatra, Sign } from '@astro/contract';

export const MAX_POINTS: Record<Koota, number> = {
  varna: 1,
  vashya: 2,
  tara: 3,
  yoni: 4,
  graha_maitri: 5,
  gana: 6,
  bhakoot: 7,
  nadi: 8,
};

/** The groom's row, the bride's column. The classes are those of the signs' elements, not anyone's caste. */
// prettier-ignore
export const VARNA = {
  brahmin:   [1, 1, 1, 1],
  kshatriya: [0, 1, 1, 1],
  vaishya:   [0, 0, 1, 1],
  shudra:    [0, 0, 0, 1],
};

/** The same in both directions. */
// prettier-ignore
export const VASHYA = {
  quadruped: [  2,   1,   1, 0.5,   1],
  human:     [  1,   2, 0.5,   0,   1],
  water:     [  1, 0.5,   2,   1,   1],
  wild:      [0.5,   0,   1,   2,   0],
  insect:    [  1,   1,   1,   0,   2],
};

/** Where B. V. Raman's Muhurtha differs by direction (horse and deer, buffalo and lion), this has the lower value. */
// prettier-ignore
export const YONI = {
  horse:    [4, 2, 2, 3, 2, 2, 2, 1, 0, 1, 1, 3, 2, 1],
  elephant: [2, 4, 3, 3, 2, 2, 2, 2, 3, 1, 2, 3, 2, 0],
  sheep:    [2, 3, 4, 2, 1, 2, 1, 3, 3, 1, 2, 0, 3, 1],
  serpent:  [3, 3, 2, 4, 2, 1, 1, 1, 1, 2, 2, 2, 0, 2],
  dog:      [2, 2, 1, 2, 4, 2, 1, 2, 2, 1, 0, 2, 1, 1],
  cat:      [2, 2, 2, 1, 2, 4, 0, 2, 2, 1, 3, 3, 2, 1],
  rat:      [2, 2, 1, 1, 1, 0, 4, 2, 2, 2, 2, 2, 1, 2],
  cow:      [1, 2, 3, 1, 2, 2, 2, 4, 3, 0, 3, 2, 2, 1],
  buffalo:  [0, 3, 3, 1, 2, 2, 2, 3, 4, 1, 2, 2, 2, 1],
  tiger:    [1, 1, 1, 2, 1, 1, 2, 0, 1, 4, 1, 1, 2, 1],
  deer:     [1, 2, 2, 2, 0, 3, 2, 3, 2, 1, 4, 2, 2, 1],
  monkey:   [3, 3, 0, 2, 2, 3, 2, 2, 2, 1, 2, 4, 3, 2],
  mongoose: [2, 2, 3, 0, 1, 2, 1, 2, 2, 2, 2, 3, 4, 2],
  lion:     [1, 0, 1, 2, 1, 1, 2, 1, 1, 1, 1, 2, 2, 4],
};

/** By the lords of the two Moon signs. */
// prettier-ignore
export const GRAHA_MAITRI = {
  sun:     [  5,   5,   5,   4,   5,   0,   0],
  moon:    [  5,   5,   4,   1,   4, 0.5, 0.5],
  mars:    [  5,   4,   5, 0.5,   5,   3, 0.5],
  mercury: [  4,   1, 0.5,   5, 0.5,   5,   4],
  jupiter: [  5,   4,   5, 0.5,   5, 0.5,   3],
  venus:   [  0, 0.5,   3,   5, 0.5,   5,   5],
  saturn:  [  0, 0.5, 0.5,   4,   3,   5,   5],
};

/** The groom's row, the bride's column, as in Raman. */
// prettier-ignore
export const GANA = {
  deva:     [6, 6, 0],
  manushya: [5, 6, 0],
  rakshasa: [1, 0, 6],
};

type Vashya = keyof typeof VASHYA;

/** Two signs change their vashya at 15°: theirs are for the first half, then the second. */
export const SIGN_CLASSES: Record<Sign, { varna: keyof typeof VARNA; vashya: [Vashya, Vashya?] }> = {
  aries: { varna: 'kshatriya', vashya: ['quadruped'] },
  taurus: { varna: 'vaishya', vashya: ['quadruped'] },
  gemini: { varna: 'shudra', vashya: ['human'] },
  cancer: { varna: 'brahmin', vashya: ['water'] },
  leo: { varna: 'kshatriya', vashya: ['wild'] },
  virgo: { varna: 'vaishya', vashya: ['human'] },
  libra: { varna: 'shudra', vashya: ['human'] },
  scorpio: { varna: 'brahmin', vashya: ['insect'] },
  sagittarius: { varna: 'kshatriya', vashya: ['human', 'quadruped'] },
  capricorn: { varna: 'vaishya', vashya: ['quadruped', 'water'] },
  aquarius: { varna: 'shudra', vashya: ['human'] },
  pisces: { varna: 'brahmin', vashya: ['water'] },
};

export const NAKSHATRA_CLASSES: Record<
  Nakshatra,
  { yoni: keyof typeof YONI; gana: keyof typeof GANA; nadi: 'adi' | 'madhya' | 'antya' }
> = {
  ashwini: { yoni: 'horse', gana: 'deva', nadi: 'adi' },
  bharani: { yoni: 'elephant', gana: 'manushya', nadi: 'madhya' },
  krittika: { yoni: 'sheep', gana: 'rakshasa', nadi: 'antya' },
  rohini: { yoni: 'serpent', gana: 'manushya', nadi: 'antya' },
  mrigashira: { yoni: 'serpent', gana: 'deva', nadi: 'madhya' },
  ardra: { yoni: 'dog', gana: 'manushya', nadi: 'adi' },
  punarvasu: { yoni: 'cat', gana: 'deva', nadi: 'adi' },
  pushya: { yoni: 'sheep', gana: 'deva', nadi: 'madhya' },
  ashlesha: { yoni: 'cat', gana: 'rakshasa', nadi: 'antya' },
  magha: { yoni: 'rat', gana: 'rakshasa', nadi: 'antya' },
  purva_phalguni: { yoni: 'rat', gana: 'manushya', nadi: 'madhya' },
  uttara_phalguni: { yoni: 'cow', gana: 'manushya', nadi: 'adi' },
  hasta: { yoni: 'buffalo', gana: 'deva', nadi: 'adi' },
  chitra: { yoni: 'tiger', gana: 'rakshasa', nadi: 'madhya' },
  swati: { yoni: 'buffalo', gana: 'deva', nadi: 'antya' },
  vishakha: { yoni: 'tiger', gana: 'rakshasa', nadi: 'antya' },
  anuradha: { yoni: 'deer', gana: 'deva', nadi: 'madhya' },
  jyeshtha: { yoni: 'deer', gana: 'rakshasa', nadi: 'adi' },
  mula: { yoni: 'dog', gana: 'rakshasa', nadi: 'adi' },
  purva_ashadha: { yoni: 'monkey', gana: 'manushya', nadi: 'madhya' },
  uttara_ashadha: { yoni: 'mongoose', gana: 'manushya', nadi: 'antya' },
  shravana: { yoni: 'monkey', gana: 'deva', nadi: 'antya' },
  dhanishta: { yoni: 'lion', gana: 'rakshasa', nadi: 'madhya' },
  shatabhisha: { yoni: 'horse', gana: 'rakshasa', nadi: 'adi' },
  purva_bhadrapada: { yoni: 'lion', gana: 'manushya', nadi: 'adi' },
  uttara_bhadrapada: { yoni: 'cow', gana: 'manushya', nadi: 'madhya' },
  revati: { yoni: 'elephant', gana: 'deva', nadi: 'antya' },
};

/** Vipat, Pratyari and Naidhana. Janma passes in matching. */
export const FAILING_TARAS = [3, 5, 7];

/** Moon signs that are mutually 2nd and 12th, 5th and 9th, or 6th and 8th. */
export const FAILING_BHAKOOT_HOUSES = [2, 12, 5, 9, 6, 8];
