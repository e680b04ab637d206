import type { Phrasebook } from '../phrasebook';

export const es: Phrasebook = {
  forms: {
    planet: 'el Sol, la Luna, Marte, Mercurio, Júpiter, Venus, Saturno, Rahu, Ketu',
    sign: 'Aries, Tauro, Géminis, Cáncer, Leo, Virgo, Libra, Escorpio, Sagitario, Capricornio, Acuario, Piscis',
    house: '1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12',
    'house:word':
      'primera, segunda, tercera, cuarta, quinta, sexta, séptima, octava, novena, décima, undécima, duodécima',
  },
  birth: [
    'En tu carta natal, {planet} está en {sign}.',
    'Naciste con {planet} en tu {house:word} casa.',
    'Al nacer, {planet} estaba en {sign} y {planet2} en {sign2}.',
  ],
  now: ['Ahora {planet} transita por {sign}.', 'Hoy **{planet}** se encuentra en {sign}, tu casa {house}.'],
  dated: ['El {date}, {planet} estará en {sign}.'],
  fromMoon: ['Ahora {planet} está en la casa {house} desde tu Luna.'],
  plain: ['{planet} está en {sign}.', 'Con {planet} en tu casa {house}, conviene la paciencia.'],
  harmless: [
    '{anyPlanet} rige tu casa {anyHouse}.',
    '{anyPlanet} aspecta tu casa {anyHouse}.',
    '{anyPlanet} no está en {anySign}.',
    'Si {anyPlanet} estuviera en {anySign}, sería distinto.',
  ],
};
