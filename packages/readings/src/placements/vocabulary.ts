import type { Planet, Sign } from '@astro/contract';

/**
 * Words and phrases, separated by commas. Case, hyphens and Markdown emphasis do not matter; accents do.
 * - `лун(а|ы|ой)` stands for each alternative; one may be empty, as in `house(|s)`.
 * - `сатурн*` takes any ending. The star comes last.
 * - `-ில்` is an ending that acts as a cue, on a word that was matched with a star.
 * - Chinese and Japanese match anywhere; other scripts match whole words.
 *
 * The longest match wins. A word may stand in several lists, and then has all those meanings.
 */
export type Terms = string;

/** The small words that tell a placement from other talk of planets. Leave a list empty if it has no use. */
export interface Cues {
  /** The noun beside an ordinal or a number: "house", "भाव", "宫". */
  house: Terms;
  /** A noun that makes an ordinal no house: "the 2nd week", "the 3rd pada". */
  unit: Terms;
  ascendant: Terms;
  /** The birth Moon's sign as a noun: "Moon sign", "जन्म राशि". */
  moonSign: Terms;

  /** Puts a planet in the sign or house beside it: "in", "occupies", "में", a locative ending. Without one there is no claim. */
  in: Terms;
  /** Stands between a place and the planet that is in it: "holds", "स्थित", "にある". */
  holds: Terms;
  enters: Terms;
  leaves: Terms;
  /** "is", "sits", "stays". */
  is: Terms;
  /** Beside the Moon or the ascendant, says where houses are counted from: "from", "से", "от". */
  from: Terms;
  /** Says "from the Moon" in any other way: "Moon chart". */
  fromMoon: Terms;

  /** These four make a place no placement: "aspects", "lord of", "not", "if". */
  aspect: Terms;
  lord: Terms;
  not: Terms;
  if: Terms;
  /** Makes the planet beside it the name of a period: "Saturn dasha". */
  period: Terms;
  navamsa: Terms;

  birth: Terms;
  /** "now", "today", "transiting". */
  now: Terms;
  /** "will", "soon". */
  later: Terms;
  /** Beside a date. */
  since: Terms;
  until: Terms;
  yesterday: Terms;
  tomorrow: Terms;
  thisWeek: Terms;
  nextWeek: Terms;
  thisMonth: Terms;
  nextMonth: Terms;
  thisYear: Terms;
  nextYear: Terms;

  and: Terms;
  or: Terms;
  /** Starts a clause with a time of its own: "but", "while", "because". */
  but: Terms;
  /** "which" points at the word before it; "it" at a planet named earlier. */
  which: Terms;
  it: Terms;
  your: Terms;
  /** Someone else's, in a match: "his", "partner". */
  their: Terms;
  /** What may stand between any of these and changes nothing: articles, "of", "sign", "planet", "年". */
  filler: Terms;
  /** Ordinary words that begin with, or in Chinese and Japanese contain, one of the others: "か月". */
  lookalike: Terms;
}

type Twelve = [Terms, Terms, Terms, Terms, Terms, Terms, Terms, Terms, Terms, Terms, Terms, Terms];

/** All that the check for false placements knows of one language. English names are known in every language. */
export interface Vocabulary {
  /** Whether "in", "from" and "until" follow their noun, and the verb comes last. */
  postpositions: boolean;
  /** Whether "10." is an ordinal, as in German, and so ends no sentence. */
  dottedOrdinals?: boolean;
  planets: Record<Planet, Terms>;
  signs: Record<Sign, Terms>;
  /** First to twelfth, in words. Digits of any script, with any ending, are known already. */
  ordinals: Twelve;
  /** From January and from Monday. The names that `Intl` prints are known already: add inflected forms. */
  months?: Twelve;
  weekdays?: [Terms, Terms, Terms, Terms, Terms, Terms, Terms];
  /** Words whose full stop ends no sentence, without that stop. */
  abbreviations: Terms;
  cues: Cues;
}
