import type { Phrasebook } from '../phrasebook';

export const es: Phrasebook = {
  forms: {
    planet: 'el Sol, la Luna, Marte, Mercurio, Júpiter, Venus, Saturno, Rahu, Ketu',
    sign: 'Aries, Tauro, Géminis, Cáncer, Leo, Virgo, Libra, Escorpio, Sagitario, Capricornio, Acuario, Piscis',
    house:
      'casa 1, segunda casa, casa 3, cuarta casa, casa 5, sexta casa, casa 7, octava casa, casa 9, décima casa, casa 11, casa 12',
  },
  birth: ['En tu carta natal, {planet} está en {sign}.', 'Al nacer, {planet} ocupaba tu {house}.'],
  now: ['Hoy {planet} está en {sign}.', '{planet} transita ahora por tu {house}.'],
  dated: ['El {date}, {planet} estará en {sign}.'],
  fromMoon: ['{planet} está ahora en la {house} desde tu Luna.'],
  plain: ['{planet} está en {sign}.', '{planet} se encuentra en tu {house}.'],
  harmless: [
    '{anyPlanet} rige tu {anyHouse}.',
    '{anyPlanet} no está en {anySign}.',
    '{anyPlanet} aspecta tu {anyHouse}.',
  ],
};
