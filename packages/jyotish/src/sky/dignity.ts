// Brihat Parashara Hora Shastra, chapter 3; the nodes' exaltation is from chapter 47.
import type { Dignity, Planet, Sign } from '@astro/contract';
import type { Ruler } from '../chart/types';
import { signOfHouse } from './zodiac';

export const RULERS: readonly Ruler[] = ['sun', 'moon', 'mars', 'mercury', 'jupiter', 'venus', 'saturn'];

const LORDS: Record<Sign, Ruler> = {
  aries: 'mars',
  taurus: 'venus',
  gemini: 'mercury',
  cancer: 'moon',
  leo: 'sun',
  virgo: 'mercury',
  libra: 'venus',
  scorpio: 'mars',
  sagittarius: 'jupiter',
  capricorn: 'saturn',
  aquarius: 'saturn',
  pisces: 'jupiter',
};

/** A planet is debilitated in the opposite sign. */
export const EXALTATION: Record<Planet, Sign> = {
  sun: 'aries',
  moon: 'taurus',
  mars: 'capricorn',
  mercury: 'virgo',
  jupiter: 'cancer',
  venus: 'pisces',
  saturn: 'libra',
  rahu: 'taurus',
  ketu: 'scorpio',
};

const MOOLATRIKONA: Record<Ruler, { sign: Sign; from: number; to: number }> = {
  sun: { sign: 'leo', from: 0, to: 20 },
  moon: { sign: 'taurus', from: 3, to: 30 },
  mars: { sign: 'aries', from: 0, to: 12 },
  mercury: { sign: 'virgo', from: 15, to: 20 },
  jupiter: { sign: 'sagittarius', from: 0, to: 10 },
  venus: { sign: 'libra', from: 0, to: 15 },
  saturn: { sign: 'aquarius', from: 0, to: 20 },
};

const RELATIONS: Record<Ruler, { friends: Ruler[]; enemies: Ruler[] }> = {
  sun: { friends: ['moon', 'mars', 'jupiter'], enemies: ['venus', 'saturn'] },
  moon: { friends: ['sun', 'mercury'], enemies: [] },
  mars: { friends: ['sun', 'moon', 'jupiter'], enemies: ['mercury'] },
  mercury: { friends: ['sun', 'venus'], enemies: ['moon'] },
  jupiter: { friends: ['sun', 'moon', 'mars'], enemies: ['mercury', 'venus'] },
  venus: { friends: ['mercury', 'saturn'], enemies: ['sun', 'moon'] },
  saturn: { friends: ['mercury', 'venus'], enemies: ['sun', 'moon', 'mars'] },
};

export function lordOf(sign: Sign): Ruler {
  return LORDS[sign];
}

/** Natural friendship, which need not be returned. A planet is its own friend. */
export function friendship(of: Ruler, towards: Ruler): 'friend' | 'neutral' | 'enemy' {
  if (of === towards || RELATIONS[of].friends.includes(towards)) return 'friend';
  return RELATIONS[of].enemies.includes(towards) ? 'enemy' : 'neutral';
}

export function dignityOf(planet: Planet, sign: Sign, degree: number): Dignity {
  if (sign === signOfHouse(EXALTATION[planet], 7)) return 'debilitated';
  const exalted = sign === EXALTATION[planet];
  if (planet === 'rahu' || planet === 'ketu') return exalted ? 'exalted' : 'neutral';

  // The Moon and Mercury are exalted only until their moolatrikona begins, in the same sign.
  const trikona = MOOLATRIKONA[planet];
  if (sign === trikona.sign && degree >= trikona.from) return degree < trikona.to ? 'moolatrikona' : 'own';
  if (exalted) return 'exalted';
  return lordOf(sign) === planet ? 'own' : friendship(planet, lordOf(sign));
}
