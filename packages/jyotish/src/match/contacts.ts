// Where the planets of one chart fall in the other. Like all aspects here, these go by whole signs.
import type { House, Planet, Sign } from '@astro/contract';
import { aspectedSigns } from '../chart/aspects';
import type { BirthChart } from '../chart/types';
import { houseFrom } from '../sky/zodiac';
import {
  otherSide,
  type Alignment,
  type Caution,
  type HardPlanet,
  type KindPlanet,
  type MatchSide,
} from './types';

export type Charts = Record<MatchSide, BirthChart>;

export const SIDES: MatchSide[] = ['base', 'partner'];

type Tie = Extract<Alignment, { otherPlanet: Planet }>['kind'];
type Contact =
  | [kind: Tie, planet: KindPlanet, otherPlanet: KindPlanet]
  | [kind: 'in_house', planet: KindPlanet, house: House];

/** One person's planet, then the other's planet or house. The order, strongest first, is this project's choice. */
const CONTACTS: Contact[] = [
  ['conjunct', 'jupiter', 'moon'],
  ['conjunct', 'venus', 'moon'],
  ['conjunct', 'sun', 'moon'],
  ['in_house', 'moon', 7],
  ['in_house', 'venus', 7],
  ['in_house', 'jupiter', 7],
  ['in_house', 'moon', 1],
  ['conjunct', 'jupiter', 'venus'],
  ['conjunct', 'mars', 'venus'],
  ['mutual_aspect', 'moon', 'moon'],
  ['mutual_aspect', 'jupiter', 'moon'],
  ['mutual_aspect', 'venus', 'moon'],
  ['mutual_aspect', 'sun', 'moon'],
  ['mutual_aspect', 'jupiter', 'venus'],
  ['mutual_aspect', 'mars', 'venus'],
  ['navamsa', 'moon', 'moon'],
  ['navamsa', 'venus', 'moon'],
  ['navamsa', 'venus', 'venus'],
  ['navamsa', 'jupiter', 'moon'],
  ['navamsa', 'jupiter', 'venus'],
  ['aspect', 'jupiter', 'moon'],
  ['aspect', 'jupiter', 'venus'],
  ['conjunct', 'mercury', 'moon'],
  ['conjunct', 'venus', 'venus'],
  ['conjunct', 'sun', 'venus'],
  ['conjunct', 'mercury', 'venus'],
  ['in_house', 'sun', 7],
  ['in_house', 'mercury', 7],
  ['conjunct', 'mercury', 'mercury'],
  ['aspect', 'jupiter', 'sun'],
  ['trine', 'venus', 'moon'],
  ['trine', 'sun', 'moon'],
  ['trine', 'venus', 'venus'],
  ['trine', 'mercury', 'mercury'],
  ['trine', 'sun', 'sun'],
];

const HARD_PLANETS: HardPlanet[] = ['saturn', 'mars', 'rahu'];

/** Null for a Moon that changed sign on a day of unknown time. */
function sureSign({ planets, moonRange }: BirthChart, planet: Planet): Sign | null {
  return planet === 'moon' && moonRange && moonRange.signs.length > 1 ? null : planets[planet].sign;
}

function sureNavamsa({ planets, birth }: BirthChart, planet: Planet): Sign | null {
  return planet === 'moon' && !birth.timeKnown ? null : planets[planet].navamsa;
}

function holds([kind, planet, target]: Contact, own: BirthChart, other: BirthChart): boolean {
  const signIn = kind === 'navamsa' ? sureNavamsa : sureSign;
  const sign = signIn(own, planet);
  if (!sign) return false;
  if (kind === 'in_house')
    return other.ascendant !== null && houseFrom(other.ascendant.sign, sign) === target;

  const otherSign = signIn(other, target);
  if (!otherSign) return false;
  if (kind === 'conjunct' || kind === 'navamsa') return sign === otherSign;
  if (kind === 'trine') return [5, 9].includes(houseFrom(sign, otherSign));
  const isReturned = aspectedSigns(target, otherSign).includes(sign);
  return aspectedSigns(planet, sign).includes(otherSign) && isReturned === (kind === 'mutual_aspect');
}

/** Venus and the seventh house stand for attraction and marriage. */
const isRomantic = ([, planet, target]: Contact): boolean =>
  planet === 'venus' || target === 'venus' || target === 7;

export function kindContacts(charts: Charts, adults: boolean): Alignment[] {
  return CONTACTS.filter((contact) => adults || !isRomantic(contact)).flatMap((contact) => {
    const [kind, planet, target] = contact;
    // A tie between like planets is the same from either side.
    return (planet === target ? SIDES.slice(0, 1) : SIDES)
      .filter((whose) => holds(contact, charts[whose], charts[otherSide(whose)]))
      .map((whose) =>
        kind === 'in_house'
          ? { kind, whose, planet, house: target }
          : { kind, whose, planet, otherPlanet: target },
      );
  });
}

export function hardContacts(charts: Charts): Caution[] {
  return HARD_PLANETS.flatMap((planet) =>
    SIDES.filter(
      (whose) => charts[whose].planets[planet].sign === sureSign(charts[otherSide(whose)], 'moon'),
    ).map((whose) => ({ kind: 'on_moon', whose, planet })),
  );
}
