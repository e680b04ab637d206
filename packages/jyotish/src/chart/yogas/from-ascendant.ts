// Yogas that need the houses counted from the ascendant.
import type { House, Planet } from '@astro/contract';
import { EXALTATION, lordOf, RULERS } from '../../sky/dignity';
import type { YogaKey } from '../types';
import type { FROM_PLANETS } from './from-planets';
import {
  ANGLES,
  ANGLES_AND_TRINES,
  aspects,
  BENEFICS,
  DIFFICULT_HOUSES,
  dignified,
  exchange,
  formedBy,
  linked,
  MALEFICS,
  together,
  TRINES,
  wellPlaced,
  type Formations,
  type Houses,
  type YogaRule,
} from './terms';

type Rule = YogaRule<Houses>;

/** Pancha Mahapurusha: the planet in an angle, in its own sign or exalted. */
function greatPerson(planet: Planet): Rule {
  return {
    source: 'Brihat Parashara Hora Shastra 75',
    find: (chart) => formedBy([planet], chart.holds(ANGLES, planet) && dignified(chart.sky, planet)),
  };
}

/** Viparita Raja: the lord of a difficult house stands in a difficult house. */
function reversal(house: House): Rule {
  return {
    source: 'Phaladeepika 6',
    find: (chart) => formedBy(chart.occupants(DIFFICULT_HOUSES, [chart.lord(house)])),
  };
}

/** Each linked pair of a lord of one of `these` houses and a lord of one of `those`. */
function linkedLords(chart: Houses, these: House[], those: House[]): Formations {
  const pairs: Formations = [];
  const others = those.map((house) => chart.lord(house));
  for (const lord of these.map((house) => chart.lord(house))) {
    for (const other of others) if (linked(chart.sky, lord, other)) pairs.push([lord, other]);
  }
  return pairs;
}

export const FROM_ASCENDANT: Record<Exclude<YogaKey, keyof typeof FROM_PLANETS>, Rule> = {
  hamsa: greatPerson('jupiter'),
  malavya: greatPerson('venus'),
  ruchaka: greatPerson('mars'),
  bhadra: greatPerson('mercury'),
  shasha: greatPerson('saturn'),

  /** The lords of the 9th and the 10th are linked. */
  dharma_karmadhipati: {
    source: 'Brihat Parashara Hora Shastra 34',
    find: (chart) => linkedLords(chart, [9], [10]),
  },
  /** The lord of an angle is linked with the lord of a trine. */
  raja: {
    source: 'Brihat Parashara Hora Shastra 34',
    find: (chart) => linkedLords(chart, ANGLES, TRINES),
    subsumedBy: 'dharma_karmadhipati',
  },
  /** One planet rules both an angle (4, 7, 10) and a trine (5, 9), and stands in an angle or a trine. */
  yogakaraka: {
    source: 'Brihat Parashara Hora Shastra 34',
    find: (chart) => {
      const angleLords = [chart.lord(4), chart.lord(7), chart.lord(10)];
      const rulingBoth = [chart.lord(5), chart.lord(9)].filter((lord) => angleLords.includes(lord));
      return formedBy(chart.occupants(ANGLES_AND_TRINES, rulingBoth));
    },
  },
  /** The 9th lord is dignified in an angle, and the ascendant's lord is well placed. */
  lakshmi: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) => {
      const [first, ninth] = [chart.lord(1), chart.lord(9)];
      const strong = dignified(chart.sky, ninth) && wellPlaced(chart.sky, first);
      return formedBy([ninth, first], strong && chart.holds(ANGLES, ninth));
    },
  },
  /** Mercury, Jupiter and Venus are each in an angle, a trine or the 2nd, and Jupiter is well placed. */
  saraswati: {
    source: 'Phaladeepika 6',
    find: (chart) =>
      formedBy(
        BENEFICS,
        chart.holdsAll([2, ...ANGLES_AND_TRINES], BENEFICS) && wellPlaced(chart.sky, 'jupiter'),
      ),
  },
  /** Two planets exchange signs, and neither stands in the 3rd, 6th, 8th or 12th. */
  maha_parivartana: {
    source: 'Phaladeepika 6',
    find: (chart) =>
      RULERS.map((planet): [Planet, Planet] => [planet, lordOf(chart.sky[planet].sign)]).filter(
        (pair) => exchange(chart.sky, ...pair) && chart.holdsAll([2, 11, ...ANGLES_AND_TRINES], pair),
      ),
  },
  /** The lord of the 2nd or 11th is linked with the lord of the 5th or 9th, or the two with each other. */
  dhana: {
    source: 'Raman, Three Hundred Important Combinations',
    find: (chart) => linkedLords(chart, [2, 11], [5, 9, 11]),
  },
  /**
   * A planet is debilitated, and the lord of that sign or of its sign of exaltation is in an angle from
   * the ascendant.
   */
  neecha_bhanga: {
    source: 'Phaladeepika 7',
    find: (chart) =>
      RULERS.filter((planet) => chart.sky[planet].dignity === 'debilitated').flatMap((planet) => {
        const lords = [lordOf(chart.sky[planet].sign), lordOf(EXALTATION[planet])];
        const helpers = chart.occupants(ANGLES, lords).filter((lord) => lord !== planet);
        return formedBy([planet, ...helpers], helpers.length > 0);
      }),
  },
  /**
   * The ascendant's lord is exalted in an angle and aspected by Jupiter, or two benefics share the 1st,
   * 7th, 9th or 10th.
   */
  chamara: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) => {
      const lord = chart.lord(1);
      const raised = chart.sky[lord].dignity === 'exalted' && chart.holds(ANGLES, lord);
      return [
        ...formedBy([lord, 'jupiter'], raised && aspects(chart.sky, 'jupiter', lord)),
        ...([1, 7, 9, 10] as const)
          .map((house) => chart.occupants([house], BENEFICS))
          .filter((benefics) => benefics.length >= 2),
      ];
    },
  },
  /** Jupiter is in the 2nd or 5th, joined or aspected by both Mercury and Venus. */
  kalanidhi: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) => {
      const reaches = (planet: Planet): boolean =>
        together(chart.sky, planet, 'jupiter') || aspects(chart.sky, planet, 'jupiter');
      return formedBy(BENEFICS, chart.holds([2, 5], 'jupiter') && BENEFICS.every(reaches));
    },
  },
  /** The angles hold benefics and no malefic, and the 7th and 8th hold nothing but benefics. */
  parvata: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) =>
      formedBy(
        chart.benefics(ANGLES),
        chart.occupants([7, 8]).every((planet) => BENEFICS.includes(planet)),
      ),
  },
  /** The lords of the 5th and 6th are in angles from each other, and the ascendant's lord is dignified. */
  shankha: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) => {
      const [first, fifth, sixth] = [chart.lord(1), chart.lord(5), chart.lord(6)];
      const mutual = fifth !== sixth && chart.from(fifth).holds(ANGLES, sixth);
      return formedBy([fifth, sixth, first], mutual && dignified(chart.sky, first));
    },
  },
  /** Both the 7th and the 8th hold a benefic, which no malefic joins or aspects. */
  lagnadhi: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) => {
      const benefics = chart.filling([7, 8], chart.benefics([7, 8]));
      const harmed = MALEFICS.some((malefic) =>
        benefics.some((benefic) => aspects(chart.sky, malefic, benefic)),
      );
      return formedBy(benefics, !harmed);
    },
  },
  /** The 10th holds a benefic and no malefic. */
  amala: {
    source: 'Brihat Parashara Hora Shastra 36',
    find: (chart) => formedBy(chart.benefics([10])),
  },
  /** Both the 2nd and the 12th hold a benefic and no malefic. */
  shubha_kartari: {
    source: 'Phaladeepika 6',
    find: (chart) => formedBy(chart.filling([2, 12], chart.benefics([2, 12]))),
  },

  harsha: reversal(6),
  sarala: reversal(8),
  vimala: reversal(12),
};
