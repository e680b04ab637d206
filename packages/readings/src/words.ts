import {
  LANGUAGE_DETAILS,
  LANGUAGES,
  NAMES,
  recordOf,
  remembering,
  type Language,
  type LocalDate,
  type Names,
} from '@astro/contract';
import { CATALOGS, type Catalog } from './catalogs';
import { kindOfSlot, SLOT, type Slots, type TermKind } from './slots';

/** One language's catalog, and the means to fill its sentences. */
export interface Words {
  language: Language;
  today: LocalDate;
  text: Catalog;
  names: Names;
  /** Fills a sentence's slots. A slot with no value, or a form that the language lacks, throws. */
  say: (sentence: string, slots?: Slots) => string;
  /** Joins sentences into a paragraph, leaving out the absent ones. */
  paragraph: (...sentences: (string | false | null | undefined)[]) => string;
}

const FORMATS = recordOf(LANGUAGES, (language) => {
  const { locale } = LANGUAGE_DETAILS[language];
  const dayAndMonth = { day: 'numeric', month: 'long', timeZone: 'UTC' } as const;
  const wording = (format: Intl.DateTimeFormat) =>
    remembering((date: LocalDate) => format.format(Date.parse(date)));
  return {
    locale,
    date: wording(new Intl.DateTimeFormat(locale, dayAndMonth)),
    dateWithYear: wording(new Intl.DateTimeFormat(locale, { ...dayAndMonth, year: 'numeric' })),
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 2, useGrouping: false }),
    list: new Intl.ListFormat(locale),
  };
});

const SENTENCE_START = /(?:^|[.!?]\s|\n)[¿¡«“*]*$/;

/** Dates carry their year unless it is the year of `today`. */
export function wordsFor(language: Language, today: LocalDate): Words {
  const text = CATALOGS[language];
  const names = NAMES[language];
  const { grammar } = text;
  const formats = FORMATS[language];
  const terms: Record<Exclude<TermKind, 'date'>, Record<string, string>> = {
    planet: grammar.planets,
    house: grammar.houses,
    sphere: grammar.spheres,
    sign: names.signs,
    nakshatra: names.nakshatras,
  };

  function plainly(kind: TermKind | null, value: string | number): string | undefined {
    if (!kind) return typeof value === 'number' ? formats.number.format(value) : value;
    if (kind !== 'date') return terms[kind][value];
    const date = String(value);
    return (date.slice(0, 4) === today.slice(0, 4) ? formats.date : formats.dateWithYear)(date);
  }

  function word(slot: string, formName: string | undefined, value: string | number): string {
    let worded = plainly(kindOfSlot(slot), value);
    if (formName && worded !== undefined) {
      const form = grammar.forms[formName];
      worded = typeof form === 'function' ? form(worded, String(value)) : form?.[value];
    }
    // The value stays out of the message: it may be a person's name.
    if (worded === undefined) throw new Error(`No wording in ${language} for {${slot}:${formName ?? ''}}`);
    return worded;
  }

  function say(sentence: string, slots: Slots = {}): string {
    const filled = sentence.replace(SLOT, (_, slot: string, form: string | undefined, at: number) => {
      const value = slots[slot];
      if (value === undefined) throw new Error(`No value for {${slot}} in "${sentence}"`);
      const worded =
        typeof value === 'object'
          ? formats.list.format(value.map((item) => word(slot, form, item)))
          : word(slot, form, value);
      const opensSentence = kindOfSlot(slot) && SENTENCE_START.test(sentence.slice(0, at));
      return opensSentence ? worded.charAt(0).toLocaleUpperCase(formats.locale) + worded.slice(1) : worded;
    });
    // A Russian date ends in "г.", whose stop also ends the sentence.
    return filled.replaceAll('г..', 'г.');
  }

  return {
    language,
    today,
    text,
    names,
    say,
    paragraph: (...sentences) => sentences.filter(Boolean).join(grammar.sentenceGap),
  };
}
