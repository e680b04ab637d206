import { SIGNS, type Planet, type Sign } from '@astro/contract';
import { aspectedSigns, type BirthChart, type PeriodLevel } from '../chart';
import { houseFrom, lordOf } from '../sky';
import type { Gochara } from './gochara';
import type { Fact } from './types';

export function gocharaFacts(planet: Planet, sign: Sign, { house, favourable, offsetBy }: Gochara): Fact[] {
  if (!offsetBy) return [{ kind: 'gochara', planet, sign, house }];
  const offset = { planet, sign, house, by: offsetBy };
  return [favourable ? { kind: 'vedha', ...offset } : { kind: 'relief', ...offset }];
}

/** The house that a transiting planet passes through and those that it aspects. None without a birth time. */
export function houseFacts({ ascendant, ashtakavarga }: BirthChart, planet: Planet, sign: Sign): Fact[] {
  if (!ascendant || !ashtakavarga) return [];
  const house = houseFrom(ascendant.sign, sign);
  if (planet === 'rahu' || planet === 'ketu')
    return [{ kind: 'occupation', planet, sign, house, points: null }];

  const pointsIn = (target: Sign): number => ashtakavarga.bhinna[planet][SIGNS.indexOf(target)] ?? 0;
  return [
    { kind: 'occupation', planet, sign, house, points: pointsIn(sign) },
    ...aspectedSigns(planet, sign).map((target): Fact => ({
      kind: 'aspect',
      planet,
      sign,
      house: houseFrom(ascendant.sign, target),
      points: pointsIn(target),
    })),
  ];
}

/** Every way in which a period's lord can be tied to a sphere. */
export function periodFacts({ ascendant, planets }: BirthChart, level: PeriodLevel, planet: Planet): Fact[] {
  const facts: Fact[] = [{ kind: 'period', planet, level, tie: 'signifies', house: null }];
  if (!ascendant) return facts;
  facts.push({
    kind: 'period',
    planet,
    level,
    tie: 'occupies',
    house: houseFrom(ascendant.sign, planets[planet].sign),
  });
  for (const sign of SIGNS) {
    if (lordOf(sign) === planet)
      facts.push({ kind: 'period', planet, level, tie: 'rules', house: houseFrom(ascendant.sign, sign) });
  }
  return facts;
}
