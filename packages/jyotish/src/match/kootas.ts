import { KOOTAS, type Koota } from '@astro/contract';
import { taraOf } from '../forecast/tara';
import { lordOf } from '../sky/dignity';
import type { Placement } from '../sky/types';
import { houseFrom } from '../sky/zodiac';
import {
  FAILING_BHAKOOT_HOUSES,
  FAILING_TARAS,
  GANA,
  GRAHA_MAITRI,
  MAX_POINTS,
  NAKSHATRA_CLASSES,
  SIGN_CLASSES,
  VARNA,
  VASHYA,
  YONI,
} from './tables';
import type { KootaScore, MatchSide } from './types';

type Rule = (groom: Placement, bride: Placement) => number;

function byTable<Class extends string>(
  table: Record<Class, number[]>,
  classOf: (moon: Placement) => Class,
): Rule {
  const columns = Object.keys(table);
  return (groom, bride) => table[classOf(groom)][columns.indexOf(classOf(bride))]!;
}

function vashyaOf({ sign, degree }: Placement): keyof typeof VASHYA {
  const [firstHalf, secondHalf = firstHalf] = SIGN_CLASSES[sign].vashya;
  return degree < 15 ? firstHalf : secondHalf;
}

const taraPoints: Rule = (from, to) =>
  FAILING_TARAS.includes(taraOf(from.nakshatra, to.nakshatra)) ? 0 : MAX_POINTS.tara / 2;

const RULES: Record<Koota, Rule> = {
  varna: byTable(VARNA, ({ sign }) => SIGN_CLASSES[sign].varna),
  vashya: byTable(VASHYA, vashyaOf),
  tara: (groom, bride) => taraPoints(groom, bride) + taraPoints(bride, groom),
  yoni: byTable(YONI, ({ nakshatra }) => NAKSHATRA_CLASSES[nakshatra].yoni),
  graha_maitri: byTable(GRAHA_MAITRI, ({ sign }) => lordOf(sign)),
  gana: byTable(GANA, ({ nakshatra }) => NAKSHATRA_CLASSES[nakshatra].gana),
  bhakoot: (groom, bride) =>
    FAILING_BHAKOOT_HOUSES.includes(houseFrom(groom.sign, bride.sign)) ? 0 : MAX_POINTS.bhakoot,
  nadi: (groom, bride) =>
    NAKSHATRA_CLASSES[groom.nakshatra].nadi === NAKSHATRA_CLASSES[bride.nakshatra].nadi ? 0 : MAX_POINTS.nadi,
};

/** The eight factors of two birth Moons. With no `groom`, each is the mean of both directions. */
export function scoreKootas(base: Placement, partner: Placement, groom: MatchSide | null): KootaScore[] {
  return KOOTAS.map((koota) => {
    const asGroom = { base: RULES[koota](base, partner), partner: RULES[koota](partner, base) };
    const points = groom ? asGroom[groom] : (asGroom.base + asGroom.partner) / 2;
    return { koota, points, maxPoints: MAX_POINTS[koota] };
  });
}

export function totalOf(kootas: KootaScore[]): number {
  return kootas.reduce((sum, { points }) => sum + points, 0);
}
