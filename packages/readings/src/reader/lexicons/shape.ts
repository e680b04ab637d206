import type { Koota, Planet } from '@astro/contract';
import type { AskedKind, ChartPoint, MatchAspect, Matter, Unpredictable } from '../types';

/**
 * Terms, separated by commas. Case, accents, punctuation and the script of digits never matter; an apostrophe or a
 * hyphen is a space. Chinese and Japanese terms are written as they are typed, and match anywhere.
 *
 *     job offer      whole words, in this order
 *     வேலை*          a stem, with any ending; also inside a phrase: нов* работ*
 *     *arbeit*       anywhere in a word, for compounds
 *     job[s]         an optional part, or several: invest[s|ed|ing]
 *     (my|our) son   a choice
 *     in # days      a number, in digits or one of `numbers`
 *     is * good      any one word
 *     offer:1        a weight: 1 a hint, 2 when none is given, 3 to 5 to outweigh other terms
 *
 * A term hides the shorter ones that lie inside it in the same group: `day after tomorrow` hides `tomorrow`, and
 * `sick leave` under one matter hides `sick` under another. A term may stand under several groups. Long whole words in
 * Latin or Cyrillic letters are also found with one typing error.
 */
export type Terms = string;

type Group<Key extends string> = Partial<Record<Key, Terms>>;

export type Kin =
  | 'mother'
  | 'father'
  | 'parent'
  | 'wife'
  | 'husband'
  | 'partner'
  | 'daughter'
  | 'son'
  | 'child'
  | 'sister'
  | 'brother'
  | 'sibling'
  | 'friend'
  | 'other';

export type NamedTime =
  | 'now'
  | 'today'
  | 'tomorrow'
  | 'dayAfterTomorrow'
  | 'yesterday'
  | 'weekend'
  | `${'this' | 'next' | 'last'}${'Week' | 'Month' | 'Year'}`;

/** These hold a `#`: `inDays` is "in # days", and `nextDays` "the next # days". `dayOfMonth` is "on the #th". */
export type CountedTime = `${'in' | 'next'}${'Days' | 'Weeks' | 'Months' | 'Years'}` | 'dayOfMonth';

/**
 * How questions are put in one language. The names of planets and spheres in `NAMES`, the months and weekdays that
 * `Intl` knows, and the follow-ups in the catalog are understood without being listed.
 */
export interface Lexicon {
  /** Another language whose words are freely mixed in, in the same script. */
  borrows?: Lexicon;
  /**
   * The commonest words that mean nothing to the reader. They tell the languages of one script apart, and only the
   * language that knows most of a question's words reads it: German "die" is never English.
   */
  common?: Terms;
  /** Idioms that hide every term inside them, in any group: "dying to", "may I". */
  ignore?: Terms;
  /** "I", "my", "we". Without one, a question with no matter or time is not about the asker. Omit if pronouns are dropped. */
  personal?: Terms;
  /** Words that lean on the question before: "what about", "and then". */
  followsOn?: Terms;
  /** The sphere with the most weight is the topic. A relative adds a hint of family or relationships. */
  matter?: Group<Matter>;
  /** `caution` asks for the hard times, `worry` whether a feared thing will happen, `outlook` how things are going. */
  kind?: Group<AskedKind>;
  /** Gemstones, mantras and rites. List them under the kind `what_to_do` as well. */
  remedy?: Terms;
  time?: Group<NamedTime | CountedTime>;
  /** Further spellings and inflections, January first. */
  months?: Terms[];
  /** The same, Monday first. */
  weekdays?: Terms[];
  /** Single words for 1, 2, 3 and so on, as far as people write them out. */
  numbers?: Terms[];
  /** What may stand between a day and its month: "th", "of", "de". */
  dateJoints?: Terms;
  /** `nobody` hides a relative who does not exist yet: "future husband". */
  relative?: Group<Kin | 'nobody'>;
  chart?: Group<ChartPoint>;
  planet?: Group<Planet>;
  /** A house of the chart, with a `#`. It hides every term inside it. */
  house?: Terms;
  match?: Group<MatchAspect>;
  koota?: Group<Koota>;
  unpredictable?: Group<Unpredictable>;
  social?: Group<'greeting' | 'thanks' | 'offTopic'>;
  /** Suicide and self-harm, looked for in every question whatever its language. Miss none; put idioms in `ignore`. */
  distress?: Terms;
}
