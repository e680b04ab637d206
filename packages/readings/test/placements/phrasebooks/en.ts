import type { Phrasebook } from '../phrasebook';

export const en: Phrasebook = {
  forms: {
    planet: 'the Sun, the Moon, Mars, Mercury, Jupiter, Venus, Saturn, Rahu, Ketu',
    'planet:bare': 'Sun, Moon, Mars, Mercury, Jupiter, Venus, Saturn, Rahu, Ketu',
    'planet:sanskrit': 'Surya, Chandra, Mangal, Budha, Guru, Shukra, Shani, Rahu, Ketu',
    sign: 'Aries, Taurus, Gemini, Cancer, Leo, Virgo, Libra, Scorpio, Sagittarius, Capricorn, Aquarius, Pisces',
    'sign:sanskrit':
      'Mesha, Vrishabha, Mithuna, Karka, Simha, Kanya, Tula, Vrischika, Dhanu, Makara, Kumbha, Meena',
    house: '1st, 2nd, 3rd, 4th, 5th, 6th, 7th, 8th, 9th, 10th, 11th, 12th',
    'house:word':
      'first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth',
    'house:number': '1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12',
  },
  birth: [
    'In your birth chart, {planet} is in {sign}.',
    'You were born with {planet} in your {house:word} house, which makes you patient.',
    'Your natal {planet:bare} sits in **{sign}**, in the {house} house.',
    'At birth {planet} was in {sign} and {planet2} in {sign2}.',
    'Today Jupiter aspects your natal {planet:bare} in {sign}.',
    'The {house} house of your birth chart holds {planet}.',
    '{planet:sanskrit} occupies {sign:sanskrit} rashi in your kundli.',
  ],
  now: [
    'Right now {planet} is moving through {sign}.',
    '**{planet}** is currently transiting your {house} house, so go slowly.',
    'Today, {planet} is in {sign}, your {house} house.',
    '{planet}, lord of your {anyHouse} house, is now in {sign}.',
    'Transiting {planet:bare} in {sign} aspects your {anyHouse} house.',
    '- Today {planet} is at 12.5° {sign}, while {planet2} is now in house {house2:number}.',
  ],
  dated: [
    'On {date}, {planet} will be in {sign}.',
    '{planet} is in your {house} house on {date}, a good day to sign.',
    'Wait for {date}, when {planet} stands in {sign}.',
  ],
  fromMoon: [
    '{planet} is now in the {house} house from your Moon.',
    'Counted from the Moon, {planet} is transiting your {house:word} house.',
    'Today {planet} is in {sign}, the {house} from your natal Moon.',
  ],
  plain: [
    '{planet} is in {sign}.',
    'With {planet} in your {house}, patience pays.',
    'Your {house} house holds {planet}, and {planet2} is in {sign2}.',
    'Your {sign} {planet:bare} likes a plan.',
    'In {sign}, {planet} works quietly.',
    '1. **{planet:bare}:** {sign}',
    "{planet}'s placement in the {house:word} house supports this, e.g. at work.",
  ],
  harmless: [
    '{anyPlanet} rules your {anyHouse} house.',
    '{anyPlanet} aspects {anySign} and your {anyHouse} house.',
    '{anyPlanet} is not in {anySign}.',
    'You are in a {anyPlanet:bare} period, which stirs things up in your {anyHouse} house.',
    'Your {anyHouse} house is in {anySign}, ruled by {anyPlanet}.',
    'If {anyPlanet} were in {anySign}, it would be different.',
    '{anyPlanet} helps most in the {anyHouse:word} week.',
  ],
};
