import type { Phrasebook } from '../phrasebook';

export const fr: Phrasebook = {
  forms: {
    planet: 'le Soleil, la Lune, Mars, Mercure, Jupiter, Vénus, Saturne, Rahu, Ketu',
    sign: 'Bélier, Taureau, Gémeaux, Cancer, Lion, Vierge, Balance, Scorpion, Sagittaire, Capricorne, Verseau, Poissons',
    house: '1re, 2e, 3e, 4e, 5e, 6e, 7e, 8e, 9e, 10e, 11e, 12e',
  },
  birth: [
    'Dans votre thème natal, {planet} est en {sign}.',
    'À votre naissance, {planet} occupait votre {house} maison.',
  ],
  now: ['Aujourd’hui, {planet} est en {sign}.', '{planet} traverse actuellement votre {house} maison.'],
  dated: ['Le {date}, {planet} sera en {sign}.'],
  fromMoon: ['{planet} est actuellement dans la {house} maison depuis votre Lune.'],
  plain: ['{planet} est en {sign}.', '{planet} se trouve dans votre {house} maison.'],
  harmless: [
    '{anyPlanet} gouverne votre {anyHouse} maison.',
    '{anyPlanet} n’est pas en {anySign}.',
    '{anyPlanet} aspecte votre {anyHouse} maison.',
  ],
};
