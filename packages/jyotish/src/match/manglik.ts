import type { House, Sign } from '@astro/contract';
import { aspectedSigns } from '../chart/aspects';
import type { BirthChart } from '../chart/types';
import { houseFrom } from '../sky/zodiac';
import type { ManglikReference } from './types';

/** The houses in which Mars makes the dosha, each with the signs in which it does not (B. V. Raman, Muhurtha). */
const MANGLIK_HOUSES: Partial<Record<House, Sign[]>> = {
  1: [],
  2: ['gemini', 'virgo'],
  4: ['aries', 'scorpio'],
  7: ['cancer', 'capricorn'],
  8: ['sagittarius', 'pisces'],
  12: ['taurus', 'libra'],
};

/** Mars's own signs, its exaltation, and the two that Raman exempts in any house. */
const HARMLESS_SIGNS: Sign[] = ['aries', 'scorpio', 'capricorn', 'leo', 'aquarius'];

export interface Manglik {
  /** Every reference from which Mars is in such a house. */
  from: ManglikReference[];
  /** Something else in the same chart cancels it. */
  eased: boolean;
}

/** The ascendant decides, or without one the Moon: nearly nine charts in ten qualify from some reference. */
export function manglikOf({
  ascendant,
  planets: { mars, moon, venus, jupiter },
}: BirthChart): Manglik | null {
  const exemptSigns = MANGLIK_HOUSES[houseFrom((ascendant ?? moon).sign, mars.sign)];
  if (!exemptSigns) return null;

  const references = [
    ['ascendant', ascendant],
    ['moon', moon],
    ['venus', venus],
  ] as const;
  const calmedSigns = [
    ...HARMLESS_SIGNS,
    ...exemptSigns,
    moon.sign,
    jupiter.sign,
    ...aspectedSigns('jupiter', jupiter.sign),
  ];
  return {
    from: references
      .filter(([, point]) => point && houseFrom(point.sign, mars.sign) in MANGLIK_HOUSES)
      .map(([name]) => name),
    eased: calmedSigns.includes(mars.sign) || [jupiter, venus].some(({ sign }) => sign === ascendant?.sign),
  };
}
