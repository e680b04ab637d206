// Yogas that need no ascendant, so that a chart with an unknown birth time can have them.
import type { Planet } from '@astro/contract';
import type { Sky } from '../../sky/types';
import type { YogaKey } from '../types';
import {
  ANGLES,
  BENEFICS,
  FIVE_PLANETS,
  formedBy,
  Houses,
  together,
  type Formations,
  type YogaRule,
} from './terms';

/** A light and the planets that `choose` picks from the houses counted from it, if there are any. */
function around(light: Planet, choose: (houses: Houses) => Planet[]): (sky: Sky) => Formations {
  return (sky) => {
    const planets = choose(new Houses(sky, sky[light].sign));
    return formedBy([light, ...planets], planets.length > 0);
  };
}

export const FROM_PLANETS = {
  /** Jupiter in an angle from the Moon, the Moon's own sign included. */
  gajakesari: {
    source: 'Phaladeepika 6',
    find: around('moon', (houses) => houses.occupants(ANGLES, ['jupiter'])),
  },
  /** Mercury, Jupiter and Venus all in the 6th, 7th or 8th from the Moon. */
  adhi: {
    source: 'Brihat Parashara Hora Shastra 37',
    find: around('moon', (houses) => (houses.holdsAll([6, 7, 8], BENEFICS) ? BENEFICS : [])),
  },
  /** Mercury, Jupiter and Venus all in the houses of growth (3, 6, 10, 11) from the Moon. */
  vasumati: {
    source: 'Brihat Parashara Hora Shastra 37',
    find: around('moon', (houses) => (houses.holdsAll([3, 6, 10, 11], BENEFICS) ? BENEFICS : [])),
  },
  /** The Moon and Mars in one sign. */
  chandra_mangala: {
    source: 'Raman, Three Hundred Important Combinations',
    find: (sky) => formedBy(['moon', 'mars'], together(sky, 'moon', 'mars')),
  },
  /** The Sun and Mercury in one sign, with Mercury not combust. */
  budha_aditya: {
    source: 'Raman, Three Hundred Important Combinations',
    find: (sky) => formedBy(['sun', 'mercury'], together(sky, 'sun', 'mercury') && !sky.mercury.combust),
  },
  /** Jupiter and Mars in one sign or in opposite signs. */
  guru_mangala: {
    source: 'Rao, Vedic Astrology: An Integrated Approach',
    find: (sky) => formedBy(['jupiter', 'mars'], new Houses(sky, sky.jupiter.sign).holds([1, 7], 'mars')),
  },
  /** Planets in both the 2nd and the 12th from the Moon. Here and below, lights and nodes do not count. */
  durudhara: {
    source: 'Brihat Parashara Hora Shastra 37',
    find: around('moon', (houses) => houses.filling([2, 12], FIVE_PLANETS)),
  },
  /** A planet in the 2nd from the Moon. */
  sunapha: {
    source: 'Brihat Parashara Hora Shastra 37',
    find: around('moon', (houses) => houses.occupants([2], FIVE_PLANETS)),
    subsumedBy: 'durudhara',
  },
  /** A planet in the 12th from the Moon. */
  anapha: {
    source: 'Brihat Parashara Hora Shastra 37',
    find: around('moon', (houses) => houses.occupants([12], FIVE_PLANETS)),
    subsumedBy: 'durudhara',
  },
  /** Planets in both the 2nd and the 12th from the Sun. */
  ubhayachari: {
    source: 'Brihat Parashara Hora Shastra 38',
    find: around('sun', (houses) => houses.filling([2, 12], FIVE_PLANETS)),
  },
  /** A planet in the 2nd from the Sun. */
  vesi: {
    source: 'Brihat Parashara Hora Shastra 38',
    find: around('sun', (houses) => houses.occupants([2], FIVE_PLANETS)),
    subsumedBy: 'ubhayachari',
  },
  /** A planet in the 12th from the Sun. */
  vasi: {
    source: 'Brihat Parashara Hora Shastra 38',
    find: around('sun', (houses) => houses.occupants([12], FIVE_PLANETS)),
    subsumedBy: 'ubhayachari',
  },
} satisfies Partial<Record<YogaKey, YogaRule<Sky>>>;
