import { LANGUAGES } from '@astro/contract';
import { SLOT } from './catalog';
import { CATALOGS } from './catalogs';

const isPlural = (english) => 'one' in english && 'other' in english;

/** Each text's key with the slots that it uses. A plural's forms may leave `count` out, as in "one match". */
function slotsByKey(english, translated, key = '') {
  const slotsOf = (text) => [...new Set(text.match(SLOT))].sort();
  if (typeof english === 'string') return { [key]: translated.trim() ? slotsOf(translated) : 'empty' };
  if (isPlural(english)) return { [key]: slotsOf(`{count} ${Object.values(translated).join()}`) };
  return Object.assign(
    {},
    ...Object.keys(translated).map((name) => slotsByKey(english[name], translated[name], `${key}.${name}`)),
  );
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has the keys and slots of English',
  (language) => {
    expect(slotsByKey(CATALOGS.en, CATALOGS[language])).toEqual(slotsByKey(CATALOGS.en, CATALOGS.en));
  },
);
