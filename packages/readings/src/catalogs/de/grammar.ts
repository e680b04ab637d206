import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Grammar } from '../../grammar';

const { planets } = NAMES.de;
const IN_SIGN: Record<string, string> = {
  gemini: 'in den Zwillingen',
  leo: 'im Löwen',
  sagittarius: 'im Schützen',
  virgo: 'in der Jungfrau',
  libra: 'in der Waage',
  pisces: 'in den Fischen',
};

export const grammar: Grammar = {
  planets: { ...planets, sun: 'die Sonne', moon: 'der Mond' },
  houses: recordOf(HOUSES, (house) => `${house}. Haus`),
  // In the accusative, after "für".
  spheres: {
    career: 'den Beruf',
    relationships: 'Beziehungen',
    finance: 'die Finanzen',
    health: 'die Gesundheit',
    family: 'das Familienleben',
    education: 'das Lernen',
    investment: 'Geldanlagen',
    sudden_events: 'Unerwartetes',
  },
  sentenceGap: ' ',
  forms: {
    bare: planets,
    acc: { ...planets, sun: 'die Sonne', moon: 'den Mond' },
    of: (name, planet) => (planet === 'sun' ? 'der Sonne' : planet === 'moon' ? 'des Mondes' : `von ${name}`),
    in: (name, sign) => IN_SIGN[sign] ?? `im ${name}`,
    nth: (_, house) => `${house}.`,
  },
};
