import type { Phrasebook } from '../phrasebook';

export const de: Phrasebook = {
  forms: {
    planet: 'die Sonne, der Mond, Mars, Merkur, Jupiter, Venus, Saturn, Rahu, Ketu',
    sign: 'im Widder, im Stier, in den Zwillingen, im Krebs, im Löwen, in der Jungfrau, in der Waage, im Skorpion, im Schützen, im Steinbock, im Wassermann, in den Fischen',
    house: '1., 2., 3., 4., 5., 6., 7., 8., 9., 10., 11., 12.',
  },
  birth: [
    'In deinem Geburtshoroskop steht {planet} {sign}.',
    'Bei deiner Geburt stand {planet} im {house} Haus.',
  ],
  now: ['Heute steht {planet} {sign}.', '{planet} läuft gerade durch dein {house} Haus.'],
  dated: ['Am {date} steht {planet} {sign}.'],
  fromMoon: ['{planet} steht jetzt im {house} Haus von deinem Mond aus.'],
  plain: ['{planet} steht {sign}.', '{planet} befindet sich in deinem {house} Haus.'],
  harmless: [
    '{anyPlanet} regiert dein {anyHouse} Haus.',
    '{anyPlanet} steht nicht {anySign}.',
    '{anyPlanet} aspektiert dein {anyHouse} Haus.',
  ],
};
