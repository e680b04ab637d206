import type { Phrasebook } from '../phrasebook';

export const pt: Phrasebook = {
  forms: {
    planet: 'o Sol, a Lua, Marte, Mercúrio, Júpiter, Vênus, Saturno, Rahu, Ketu',
    sign: 'Áries, Touro, Gêmeos, Câncer, Leão, Virgem, Libra, Escorpião, Sagitário, Capricórnio, Aquário, Peixes',
    house:
      'casa 1, segunda casa, casa 3, quarta casa, 5ª casa, sexta casa, casa 7, oitava casa, casa 9, décima casa, décima primeira casa, casa 12',
  },
  birth: [
    'No seu mapa natal, {planet} está em {sign}.',
    'No seu nascimento, {planet} ocupava a sua {house}.',
  ],
  now: ['Hoje {planet} está em {sign}.', '{planet} transita agora pela sua {house}.'],
  dated: ['Em {date}, {planet} estará em {sign}.'],
  fromMoon: ['{planet} está agora na {house} a partir da sua Lua.'],
  plain: ['{planet} está em {sign}.', '{planet} se encontra na sua {house}.'],
  harmless: [
    '{anyPlanet} rege a sua {anyHouse}.',
    '{anyPlanet} não está em {anySign}.',
    '{anyPlanet} aspecta a sua {anyHouse}.',
  ],
};
