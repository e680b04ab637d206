import type { Planet, Sphere } from '@astro/contract';
import { saturnPhaseOf, type BirthChart } from '../chart';
import { houseFrom } from '../sky';
import { isGoodHouse } from './gochara';
import { nakshatraCount } from './tara';
import type { Fact } from './types';
import { SPHERE_RULES, WEIGHTS } from './weights';

const NEUTRAL_POINTS = 4;

/** How well a planet is placed at birth, from about −2 to 1.3. */
function conditionAtBirth(chart: BirthChart, planet: Planet): number {
  const { dignity, combust, sign } = chart.planets[planet];
  const house = chart.ascendant && houseFrom(chart.ascendant.sign, sign);
  return (
    WEIGHTS.dignity[dignity] +
    (house ? (WEIGHTS.birthHouse[house] ?? 0) : 0) +
    (combust ? WEIGHTS.combust : 0)
  );
}

/** What a fact does in itself: positive when it helps. */
export function strengthOf(fact: Fact, chart: BirthChart): number {
  const { good, hard, presence } = WEIGHTS.planets[fact.planet];
  const { moon } = chart.planets;
  switch (fact.kind) {
    case 'gochara': {
      const condition = WEIGHTS.birthCondition * conditionAtBirth(chart, fact.planet);
      if (isGoodHouse(fact.planet, fact.house)) return good * (1 + condition);
      const inSaturnPhase = fact.planet === 'saturn' && saturnPhaseOf(moon.sign, fact.sign);
      return (
        hard *
        (1 - condition) *
        (inSaturnPhase ? WEIGHTS.saturnPhase : (WEIGHTS.hardestHouses[fact.house] ?? 1))
      );
    }
    case 'vedha':
    case 'relief':
      return WEIGHTS[fact.kind];
    case 'occupation':
      if (fact.points === null) return WEIGHTS.growingHouses.includes(fact.house) ? presence : -presence;
      return (fact.points - NEUTRAL_POINTS) * WEIGHTS.occupationPoint * presence;
    case 'aspect':
      return (fact.points - NEUTRAL_POINTS) * WEIGHTS.aspectPoint * presence;
    case 'period':
      return (
        WEIGHTS.periodLevel[fact.level] * WEIGHTS.periodTie[fact.tie] * conditionAtBirth(chart, fact.planet)
      );
    case 'tara': {
      const value = WEIGHTS.tara[fact.tara];
      const round = Math.floor((nakshatraCount(moon.nakshatra, fact.nakshatra) - 1) / 9);
      return value > 0 ? value : value * (WEIGHTS.taraRound[round] ?? 1);
    }
    case 'chandra':
      return WEIGHTS.chandra[fact.house] ?? 0;
  }
}

/** How much of a fact's strength reaches a sphere: zero when it has no bearing on it. */
export function bearingOn(sphere: Sphere, fact: Fact): number {
  const rule = SPHERE_RULES[sphere];
  if (fact.kind === 'tara' || fact.kind === 'chandra') return rule[fact.kind];
  // A gochara's house is counted from the Moon, and says how the planet fares, not which sphere it touches.
  const house =
    fact.kind === 'occupation' || fact.kind === 'aspect' || fact.kind === 'period' ? fact.house : null;
  const share = house
    ? WEIGHTS.houseShares[rule.houses.indexOf(house)]
    : WEIGHTS.significatorShares[rule.significators.indexOf(fact.planet)];
  return share ?? 0;
}
