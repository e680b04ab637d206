import {
  foldDigits,
  LANGUAGE_DETAILS,
  NAMES,
  PLANETS,
  SIGNS,
  type Language,
  type Planet,
  type Sign,
} from '@astro/contract';
import { VOCABULARIES } from './vocabularies';
import type { Cues, Terms, Vocabulary } from './vocabulary';

export type Role =
  | keyof Cues
  | 'planet'
  | 'sign'
  | 'ordinal'
  | 'number'
  | 'month'
  | 'weekday'
  | 'person'
  | 'comma'
  | 'aside'
  | 'unknown'
  // Phrases, which are put together from words.
  | 'place'
  | 'origin'
  | 'date';

export interface Meaning {
  roles: Role[];
  planet?: Planet;
  sign?: Sign;
  /** Of a number or an ordinal; a month or weekday from 1; a person's index. */
  value?: number;
}

/** A node of a trie of folded terms. */
export interface Branch {
  next: Map<string, Branch>;
  whole?: Meaning;
  stem?: Meaning;
  /** Whether a planet, sign or house word starts this way. */
  opensTerm?: boolean;
}

export interface Lexicon {
  vocabulary: Vocabulary;
  root: Branch;
  /** Longest first. */
  endings: [string, Meaning][];
  abbreviations: Set<string>;
}

const UNSEEN = /[*_`\u00AD\u093C\u200B-\u200D]/u;
const GAP = /[\s\-\u2010\u2011]/u;
const VARIANTS: Record<string, string> = { ё: 'е', '’': "'", 'ँ': 'ं' };

/** Text as terms are matched in it, with the offset in `raw` of each of its code units. */
export function fold(raw: string): { text: string; offsets: number[] } {
  let text = '';
  let afterGap = false;
  const offsets: number[] = [];
  for (let at = 0; at < raw.length; at++) {
    const unit = raw.charAt(at);
    const isGap = GAP.test(unit);
    if (UNSEEN.test(unit) || (isGap && afterGap)) continue;
    afterGap = isGap;
    const lower = (unit < '\x80' ? unit : foldDigits(unit)).toLowerCase();
    text += isGap ? ' ' : (VARIANTS[lower] ?? lower);
    while (offsets.length < text.length) offsets.push(at);
  }
  return { text, offsets };
}

function spellOut(term: string): string[] {
  const [group, choices] = /\(([^()]*)\)/.exec(term) ?? [];
  if (group === undefined || choices === undefined) return [term];
  return choices.split('|').flatMap((choice) => spellOut(term.replace(group, choice)));
}

const listOf = (terms: Terms): string[] =>
  terms
    .normalize('NFC')
    .split(',')
    .flatMap(spellOut)
    .map((term) => term.trim())
    .filter(Boolean);

export const isTerm = ({ roles }: Meaning): boolean =>
  roles.some((role) => role === 'planet' || role === 'sign' || role === 'house' || role === 'moonSign');

const merge = (known: Meaning | undefined, added: Meaning): Meaning => ({
  ...added,
  ...known,
  roles: [...(known?.roles ?? []), ...added.roles],
});

export function addWord(
  root: Branch,
  word: string,
  meaning: Meaning,
  form: 'whole' | 'stem' = 'whole',
): void {
  let branch = root;
  for (const unit of fold(word).text.split('')) {
    const next = branch.next.get(unit) ?? { next: new Map<string, Branch>() };
    branch.next.set(unit, next);
    branch = next;
    branch.opensTerm ||= isTerm(meaning);
  }
  branch[form] = merge(branch[form], meaning);
}

const PUNCTUATION: [Role, string][] = [
  ['comma', ',)]'],
  ['aside', '([:|–—→'],
  ['but', ';'],
];

function calendarNames(language: Language): [string, Meaning][] {
  const nameOf = (options: Intl.DateTimeFormatOptions, month: number, day: number): string =>
    new Date(Date.UTC(2024, month, day)).toLocaleDateString(LANGUAGE_DETAILS[language].locale, {
      ...options,
      timeZone: 'UTC',
    });
  const { months, weekdays } = VOCABULARIES[language];
  // In Tamil, Intl's Saturday is the bare name of Saturn, which stays a planet.
  const unlessPlanet = (name: string): string =>
    Object.values(NAMES[language].planets).includes(name) ? '' : name;
  return [
    ...Array.from({ length: 12 }, (_, month): [string, Meaning] => [
      `${nameOf({ month: 'long' }, month, 1)}, ${month + 1}月, ${months?.[month] ?? ''}`,
      { roles: ['month'], value: month + 1 },
    ]),
    // 2024 began on a Monday.
    ...Array.from({ length: 7 }, (_, day): [string, Meaning] => [
      `${unlessPlanet(nameOf({ weekday: 'long' }, 0, day + 1))}, ${weekdays?.[day] ?? ''}`,
      { roles: ['weekday'], value: day + 1 },
    ]),
  ];
}

function compile(language: Language): Lexicon {
  const vocabulary = VOCABULARIES[language];
  const entries: [Terms, Meaning][] = [
    ...PLANETS.map((planet): [Terms, Meaning] => [
      `${vocabulary.planets[planet]}, ${planet}`,
      { roles: ['planet'], planet },
    ]),
    ...SIGNS.map((sign): [Terms, Meaning] => [
      `${vocabulary.signs[sign]}, ${sign}`,
      { roles: ['sign'], sign },
    ]),
    ...vocabulary.ordinals.map((terms, at): [Terms, Meaning] => [
      terms,
      { roles: ['ordinal'], value: at + 1 },
    ]),
    ...calendarNames(language),
    ...Object.entries(vocabulary.cues).map(([cue, terms]): [Terms, Meaning] => [
      terms,
      { roles: [cue as Role] },
    ]),
  ];
  const root: Branch = { next: new Map() };
  const endings = new Map<string, Meaning>();
  for (const [terms, meaning] of entries) {
    for (const term of listOf(terms)) {
      const ending = term.startsWith('-') && fold(term.slice(1)).text;
      if (ending) endings.set(ending, merge(endings.get(ending), meaning));
      else addWord(root, term, meaning, term.endsWith('*') ? 'stem' : 'whole');
    }
  }
  for (const [role, marks] of PUNCTUATION) for (const mark of marks) addWord(root, mark, { roles: [role] });
  return {
    vocabulary,
    root,
    endings: [...endings].sort(([a], [b]) => b.length - a.length),
    abbreviations: new Set(listOf(vocabulary.abbreviations.toLowerCase())),
  };
}

const compiled: Partial<Record<Language, Lexicon>> = {};

export function lexiconOf(language: Language): Lexicon {
  return (compiled[language] ??= compile(language));
}
