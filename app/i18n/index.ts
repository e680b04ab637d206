import { LANGUAGES, NAMES, recordOf, type Language, type Names } from '@astro/contract';
import { I18n, useMakePlural as pluralizerFrom } from 'i18n-js';
import { de, en, es, fr, hi, ja, kn, ml, pt, ru, ta, te, zh } from 'make-plural/cardinals';
import { createContext, use } from 'react';
import { SLOT, type TextKey } from './catalog';
import { CATALOGS } from './catalogs';
import { formatFor, type Format } from './format';

export type { TextKey };
export { formatDegree, formatOffset } from './format';

export interface Wording {
  language: Language;
  t(key: TextKey, slots?: Record<string, string | number>): string;
  names: Names;
  format: Format;
}

const PLURAL_RULES = { en, hi, ta, te, kn, ml, es, pt, de, fr, zh, ja, ru };

const i18n = new I18n(CATALOGS, { placeholder: SLOT, enableFallback: false });

// One fixed object for each language, so that whatever was memoised on `t` is redone when the language changes.
const WORDINGS = recordOf(LANGUAGES, (language): Wording => {
  i18n.pluralization.register(
    language,
    pluralizerFrom({ pluralizer: PLURAL_RULES[language], includeZero: false }),
  );
  return {
    language,
    t: (key, slots) => i18n.t(key, { ...slots, locale: language }),
    names: NAMES[language],
    format: formatFor(language),
  };
});

export const LanguageContext = createContext<Language>('en');

export function useI18n(): Wording {
  return WORDINGS[use(LanguageContext)];
}
