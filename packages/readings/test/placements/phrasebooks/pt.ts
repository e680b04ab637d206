import type { Phrasebook } from '../phrasebook';

export const pt: Phrasebook = {
  forms: {
    planet: 'o Sol, a Lua, Marte, Mercúrio, Júpiter, Vênus, Saturno, Rahu, Ketu',
    sign: 'Áries, Touro, Gêmeos, Câncer, Leão, Virgem, Libra, Escorpião, Sagitário, Capricórnio, Aquário, Peixes',
    house: '1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12',
    'house:word':
      'primeira, segunda, terceira, quarta, quinta, sexta, sétima, oitava, nona, décima, décima primeira, décima segunda',
  },
  birth: [
    'No seu mapa natal, {planet} está em {sign}.',
    'Você nasceu com {planet} na {house:word} casa.',
    'No seu nascimento, {planet} estava em {sign} e {planet2} em {sign2}.',
  ],
  now: [
    'Agora {planet} transita por {sign}.',
    'Hoje **{planet}** se encontra em {sign}, na sua {house}ª casa.',
  ],
  dated: ['Em {date}, {planet} estará em {sign}.'],
  fromMoon: ['Agora {planet} está na casa {house} a partir da sua Lua.'],
  plain: ['{planet} está em {sign}.', 'Com {planet} na sua casa {house}, vale ter paciência.'],
  harmless: [
    '{anyPlanet} rege a sua casa {anyHouse}.',
    '{anyPlanet} aspecta a sua casa {anyHouse}.',
    '{anyPlanet} não está em {anySign}.',
    'Se {anyPlanet} estivesse em {anySign}, seria diferente.',
  ],
};
