import { PLANETS, type House, type Planet, type Sign } from '@astro/contract';

import { houseFrom, type Sky } from '../sky';

type HousePairs = Partial<Record<House, House>>;

const MALEFIC_PAIRS: HousePairs = { 3: 12, 6: 9, 11: 5 };

/**
 * Each planet's good houses from the birth Moon, with the house from which another planet blocks it (vedha).
 * Phaladeepika 26.2–8 and Prasna Marga 22; Venus follows P. V. R. Narasimha Rao.
 */
const GOOD_HOUSES: Record<Planet, HousePairs> = {
  sun: { 3: 9, 6: 12, 10: 4, 11: 5 },
  moon: { 1: 5, 3: 9, 6: 12, 7: 2, 10: 4, 11: 8 },
  mars: MALEFIC_PAIRS,
  mercury: { 2: 5, 4: 3, 6: 9, 8: 1, 10: 8, 11: 12 },
  jupiter: { 2: 12, 5: 4, 7: 3, 9: 10, 11: 8 },
  venus: { 1: 8, 2: 7, 3: 1, 4: 10, 5: 9, 8: 5, 9: 11, 11: 6, 12: 3 },
  saturn: MALEFIC_PAIRS,
  rahu: MALEFIC_PAIRS,
  ketu: MALEFIC_PAIRS,
};

/** Father and son never block each other; the nodes, always opposite, would do so for good. */
const NEVER_OFFSET_BY: Partial<Record<Planet, Planet>> = {
  sun: 'saturn',
  saturn: 'sun',
  moon: 'mercury',
  mercury: 'moon',
  rahu: 'ketu',
  ketu: 'rahu',
};

/** Where several planets could be named, the slowest is, because it stays longest. */
const SLOWEST_FIRST = [
  'saturn',
  'rahu',
  'ketu',
  'jupiter',
  'mars',
  'sun',
  'venus',
  'mercury',
  'moon',
] as const;

export interface Gochara {
  house: House;
  favourable: boolean;
  /** The house from which a favourable transit is blocked, or a hard one relieved (reverse vedha). */
  pairedHouse: House | null;
  offsetBy: Planet | null;
}

const PAIRED_HOUSES = new Map(
  PLANETS.map((planet) => {
    const pairs = Object.entries(GOOD_HOUSES[planet]).map(
      ([good, blocking]) => [Number(good) as House, blocking] as const,
    );
    // A house that is both good and blocking is read as good, so the forward pairs come last.
    return [planet, new Map([...pairs.map(([good, blocking]) => [blocking, good] as const), ...pairs])];
  }),
);

export function isGoodHouse(planet: Planet, houseFromMoon: House): boolean {
  return houseFromMoon in GOOD_HOUSES[planet];
}

/** Reads all nine transits from the birth Moon. */
export function gocharaOf(moonSign: Sign, sky: Sky): (planet: Planet) => Gochara {
  const houses = SLOWEST_FIRST.map((planet) => houseFrom(moonSign, sky[planet].sign));
  return (planet) => {
    const house = houseFrom(moonSign, sky[planet].sign);
    const pairedHouse = PAIRED_HOUSES.get(planet)?.get(house) ?? null;
    const exempt = NEVER_OFFSET_BY[planet];
    const offsetBy = SLOWEST_FIRST.find((other, index) => houses[index] === pairedHouse && other !== exempt);
    return { house, favourable: isGoodHouse(planet, house), pairedHouse, offsetBy: offsetBy ?? null };
  };
}
