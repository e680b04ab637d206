// The terms in which the yogas' rules are written.
import { PLANETS, type Dignity, type House, type Planet, type Sign } from '@astro/contract';
import { lordOf } from '../../sky/dignity';
import type { Sky } from '../../sky/types';
import { houseFrom, signOfHouse } from '../../sky/zodiac';
import { aspectedSigns } from '../aspects';
import type { Ruler, YogaKey } from '../types';

export const ANGLES: House[] = [1, 4, 7, 10];
export const TRINES: House[] = [1, 5, 9];
export const ANGLES_AND_TRINES: House[] = [1, 4, 5, 7, 9, 10];
export const DIFFICULT_HOUSES: House[] = [6, 8, 12];

export const BENEFICS: Planet[] = ['mercury', 'jupiter', 'venus'];
export const MALEFICS: Planet[] = ['sun', 'mars', 'saturn', 'rahu', 'ketu'];
/** Neither the lights nor the nodes. */
export const FIVE_PLANETS: Planet[] = ['mars', 'mercury', 'jupiter', 'venus', 'saturn'];
const DIGNIFIED: Dignity[] = ['exalted', 'moolatrikona', 'own'];

/** The planets of each way in which a chart forms a yoga. Empty if it does not. */
export type Formations = Planet[][];

export interface YogaRule<View> {
  source: string;
  find: (view: View) => Formations;
  /** A greater yoga that, formed by the same planets, says all that this one would. */
  subsumedBy?: YogaKey;
}

/** One formation, if it has planets and the condition holds. */
export function formedBy(planets: Planet[], condition = true): Formations {
  return condition && planets.length > 0 ? [planets] : [];
}

/** Houses counted from one sign: the ascendant's, the Moon's or the Sun's. */
export class Houses {
  constructor(
    readonly sky: Sky,
    private readonly first: Sign,
  ) {}

  lord(house: House): Ruler {
    return lordOf(signOfHouse(this.first, house));
  }

  holds(houses: House[], planet: Planet): boolean {
    return houses.includes(houseFrom(this.first, this.sky[planet].sign));
  }

  holdsAll(houses: House[], planets: Planet[]): boolean {
    return planets.every((planet) => this.holds(houses, planet));
  }

  occupants(houses: House[], among: readonly Planet[] = PLANETS): Planet[] {
    return among.filter((planet) => this.holds(houses, planet));
  }

  /** The occupants, if each of the houses has one. */
  filling(houses: House[], among: Planet[]): Planet[] {
    return houses.every((house) => this.occupants([house], among).length > 0)
      ? this.occupants(houses, among)
      : [];
  }

  /** The benefics there, if no malefic is. */
  benefics(houses: House[]): Planet[] {
    return this.occupants(houses, MALEFICS).length > 0 ? [] : this.occupants(houses, BENEFICS);
  }

  /** The same sky, counted from a planet. */
  from(planet: Planet): Houses {
    return new Houses(this.sky, this.sky[planet].sign);
  }
}

/** Exalted, or in its moolatrikona or own sign. */
export function dignified(sky: Sky, planet: Planet): boolean {
  return DIGNIFIED.includes(sky[planet].dignity);
}

/** Dignified or in a friend's sign. */
export function wellPlaced(sky: Sky, planet: Planet): boolean {
  return dignified(sky, planet) || sky[planet].dignity === 'friend';
}

export function together(sky: Sky, a: Planet, b: Planet): boolean {
  return sky[a].sign === sky[b].sign;
}

export function aspects(sky: Sky, from: Planet, to: Planet): boolean {
  return aspectedSigns(from, sky[from].sign).includes(sky[to].sign);
}

/** Two planets, each in a sign of the other's. */
export function exchange(sky: Sky, a: Planet, b: Planet): boolean {
  return a !== b && lordOf(sky[a].sign) === b && lordOf(sky[b].sign) === a;
}

/** Sambandha: two planets share a sign, aspect each other or exchange signs. */
export function linked(sky: Sky, a: Planet, b: Planet): boolean {
  return (
    a !== b && (together(sky, a, b) || (aspects(sky, a, b) && aspects(sky, b, a)) || exchange(sky, a, b))
  );
}
