import { LANGUAGE_DETAILS, NAMES, type Language } from '@astro/contract';
import type { Lexicon, Terms } from '../lexicons/shape';
import { tokensOfTerm } from './tokens';

export type Group = Exclude<keyof Lexicon, 'borrows'>;

/** What a term stands for: `key` is its place in the group, or empty in a group that is one list. */
export interface Cue {
  group: Group;
  key: string;
  weight: number;
}

export interface Term extends Cue {
  words: string[];
}

const USUAL_WEIGHT = 2;
const CHOICE = /\(([^()[\]]*)\)|\[([^()[\]]*)\]/;

function spellOut(term: string): string[] {
  const found = CHOICE.exec(term);
  if (!found) return [term];
  const choices = (found[1] ?? `|${found[2]}`).split('|');
  return choices.flatMap((choice) => spellOut(term.replace(found[0], choice)));
}

function parse(group: Group, key: string, terms: Terms): Term[] {
  return terms.split(/[,，、]/).flatMap((entry) => {
    const [term = '', weight = USUAL_WEIGHT] = entry.split(':');
    return [...new Set(spellOut(term))]
      .map((spelling) => ({ group, key, weight: Number(weight), words: tokensOfTerm(spelling) }))
      .filter(({ words }) => words.length > 0);
  });
}

/** Every spelling of every term, with those of the lexicon that it borrows from. */
export function termsOf({ borrows, ...groups }: Lexicon): Term[] {
  const own = Object.entries(groups).flatMap(([group, listed]) =>
    Object.entries<Terms>(
      typeof listed === 'string' ? { '': listed } : ({ ...listed } as Record<string, Terms>),
    ).flatMap(([key, terms]) => parse(group as Group, key, terms)),
  );
  return borrows ? [...own, ...termsOf(borrows)] : own;
}

/** What a language's names and calendar add to its lexicon. */
export function namesLexicon(language: Language): Lexicon {
  const namer = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(LANGUAGE_DETAILS[language].locale, { ...options, timeZone: 'UTC' });
  const [alone, inDate, weekday] = [
    namer({ month: 'long' }),
    namer({ month: 'long', day: 'numeric' }),
    namer({ weekday: 'long' }),
  ];
  return {
    planet: NAMES[language].planets,
    matter: NAMES[language].spheres,
    months: Array.from({ length: 12 }, (_, month) => {
      const day = Date.UTC(2024, month, 1);
      // Russian inflects the month in a date; Chinese and Japanese number it.
      const part = inDate.formatToParts(day).find(({ type }) => type === 'month')?.value ?? '';
      return `${alone.format(day)}, ${/^\d+$/.test(part) ? `${part}月` : part}`;
    }),
    // 1 January 2024 was a Monday.
    weekdays: Array.from({ length: 7 }, (_, day) => {
      const name = weekday.format(Date.UTC(2024, 0, 1 + day));
      // In Tamil, Intl's Saturday is the bare name of Saturn, which stays a planet.
      return Object.values(NAMES[language].planets).includes(name) ? '' : name;
    }),
  };
}
