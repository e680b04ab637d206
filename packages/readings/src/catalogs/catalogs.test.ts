import { HOUSES, LANGUAGES, NAKSHATRAS, NAMES, PLANETS, SIGNS, SPHERES } from '@astro/contract';
import { expect, it } from 'vitest';
import { kindOfSlot, SLOT } from '../slots';
import { wordsFor } from '../words';
import { CATALOGS } from '.';

const sentencesOf = (part, key = '') =>
  typeof part === 'string'
    ? [[key, part]]
    : Object.entries(part).flatMap(([name, inner]) =>
        name === 'grammar' ? [] : sentencesOf(inner, `${key}.${name}`),
      );

const slotNames = (sentence) => [...new Set(Array.from(sentence.matchAll(SLOT), ([, name]) => name))].sort();

const slotsByKey = (language) =>
  Object.fromEntries(
    sentencesOf(CATALOGS[language]).map(([key, sentence]) => [
      key,
      sentence.trim() ? slotNames(sentence) : 'empty',
    ]),
  );

const VALUES = {
  planet: PLANETS,
  sign: SIGNS,
  house: HOUSES,
  sphere: SPHERES,
  nakshatra: NAKSHATRAS,
  date: ['2027-03-01', '2028-11-21'],
};
const ENGLISH = new Map(sentencesOf(CATALOGS.en));

for (const language of LANGUAGES) {
  it(`${language}: has a wording for every value of every slot`, () => {
    const { say } = wordsFor(language, '2027-01-06');
    for (const [key, sentence] of sentencesOf(CATALOGS[language])) {
      expect(sentence.replace(SLOT, ''), key).not.toMatch(/[{}]/);
      for (const [slot, name] of sentence.matchAll(SLOT)) {
        for (const value of VALUES[kindOfSlot(name)] ?? [])
          expect(say(slot, { [name]: value }), key).toMatch(/\S/);
      }
    }
  });

  if (language === 'en') continue;

  it(`${language}: has the keys and slots of English`, () => {
    expect(slotsByKey(language)).toEqual(slotsByKey('en'));
  });

  it(`${language}: leaves no sentence in English`, () => {
    const untranslated = sentencesOf(CATALOGS[language]).filter(
      ([key, sentence]) => sentence === ENGLISH.get(key) && /[a-z]+ [a-z]+ [a-z]+/.test(sentence),
    );
    expect(untranslated.slice(0, 5)).toEqual([]);
    expect(NAMES[language].spheres).not.toEqual(NAMES.en.spheres);
  });
}
