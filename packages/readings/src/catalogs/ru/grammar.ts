import { HOUSES, NAMES, recordOf } from '@astro/contract';
import type { Form, Grammar } from '../../grammar';

/** Each planet and sign in the genitive, accusative and prepositional. Rahu and Ketu do not decline. */
const CASES: Record<string, [string, string, string]> = {
  sun: ['Солнца', 'Солнце', 'Солнце'],
  moon: ['Луны', 'Луну', 'Луне'],
  mars: ['Марса', 'Марс', 'Марсе'],
  mercury: ['Меркурия', 'Меркурий', 'Меркурии'],
  jupiter: ['Юпитера', 'Юпитер', 'Юпитере'],
  venus: ['Венеры', 'Венеру', 'Венере'],
  saturn: ['Сатурна', 'Сатурн', 'Сатурне'],
  aries: ['Овна', 'Овен', 'Овне'],
  taurus: ['Тельца', 'Телец', 'Тельце'],
  gemini: ['Близнецов', 'Близнецы', 'Близнецах'],
  cancer: ['Рака', 'Рак', 'Раке'],
  leo: ['Льва', 'Лев', 'Льве'],
  virgo: ['Девы', 'Деву', 'Деве'],
  libra: ['Весов', 'Весы', 'Весах'],
  scorpio: ['Скорпиона', 'Скорпион', 'Скорпионе'],
  sagittarius: ['Стрельца', 'Стрелец', 'Стрельце'],
  capricorn: ['Козерога', 'Козерог', 'Козероге'],
  aquarius: ['Водолея', 'Водолей', 'Водолее'],
  pisces: ['Рыб', 'Рыбы', 'Рыбах'],
};

const declined =
  (index: 0 | 1 | 2): Form =>
  (plain, key) =>
    CASES[key]?.[index] ?? plain;

export const grammar: Grammar = {
  planets: NAMES.ru.planets,
  houses: recordOf(HOUSES, (house) => `${house}-й дом`),
  // In the genitive, after "для".
  spheres: {
    career: 'карьеры',
    relationships: 'отношений',
    finance: 'финансов',
    health: 'здоровья',
    family: 'семейной жизни',
    education: 'учёбы',
    investment: 'инвестиций',
    sudden_events: 'внезапных перемен',
  },
  sentenceGap: ' ',
  forms: {
    gen: declined(0),
    acc: declined(1),
    inSign: (name, sign) => `${sign === 'leo' ? 'во' : 'в'} ${CASES[sign]?.[2] ?? name}`,
    inHouse: (_, house) => `${house}-м доме`,
    byHouse: (_, house) => `${house}-м домом`,
    nth: (_, house) => `${house}-й`,
  },
};
