import type { Language } from '@astro/contract';
import type { BirthChart } from '@astro/jyotish';
import { claimsIn, type Claim } from './claims';
import { originsOf, ownersOf, timesOf } from './frames';
import { addWord, lexiconOf, type Branch, type Lexicon } from './lexicon';
import { bodyOf, joinPhrases } from './phrases';
import { has, tokenise, type Body, type Token } from './tokens';
import { inChartAsSaid, inSkyAsSaid, signOfPlace, type Day } from './truth';

export interface Person {
  chart: BirthChart;
  /** What the text may call them. */
  names: string[];
}

/** What an answer's placements are checked against. */
export interface Grounds extends Day {
  language: Language;
  /** The one whom the answer addresses, then the partners of a match. */
  people: Person[];
}

/** A model may slip into English whatever it was told. */
export const lexiconsFor = (language: Language): Lexicon[] =>
  [...new Set([language, 'en' as const])].map(lexiconOf);

const knownWords = (tokens: Token[]): number => tokens.filter((token) => !has(token, 'unknown')).length;

/** A judge of one answer's sentences, taken in order: false for one that puts a planet where it is not. */
export function sentenceJudge(grounds: Grounds): (sentence: string) => boolean {
  const { people, language, today } = grounds;
  const names: Branch = { next: new Map() };
  people.forEach((person, value) => {
    for (const name of person.names) addWord(names, name, { roles: ['person'], value });
  });
  let spokenOf: Body[] = [];

  function isTrue(tokens: Token[], claim: Claim, verbFinal: boolean): boolean {
    const place = tokens[claim.place] as Token;
    const chartsOf = (at: number | undefined): BirthChart[] =>
      ownersOf(tokens, at, people.length).flatMap((person) => people[person]?.chart ?? []);
    const signs = chartsOf(claim.place).flatMap((chart) =>
      originsOf(tokens, claim.place, verbFinal).flatMap((origin) => signOfPlace(place, chart, origin) ?? []),
    );
    const holdsFor = (body: Body | undefined, subject?: number): boolean => {
      const times = timesOf(tokens, claim, subject);
      // A navamsa has houses of its own, and no answer is given them.
      if (!body || (times.navamsa && !times.now && place.house)) return false;
      return signs.some(
        (sign) =>
          chartsOf(subject).some((chart) => inChartAsSaid(chart, body, sign, times)) ||
          (body !== 'ascendant' && inSkyAsSaid(body, sign, claim.motion, times, grounds)),
      );
    };
    if (!claim.subjects.length) return !spokenOf.length || spokenOf.some((body) => holdsFor(body));
    const holds = (subject: number): boolean => holdsFor(bodyOf(tokens[subject]), subject);
    return claim.anyOne ? claim.subjects.some(holds) : claim.subjects.every(holds);
  }

  return (sentence) => {
    const { words, lexicon } = lexiconsFor(language)
      .map((lexicon) => ({ lexicon, words: tokenise(sentence, lexicon, names) }))
      .reduce((best, other) => (knownWords(other.words) > knownWords(best.words) ? other : best));
    const { postpositions } = lexicon.vocabulary;
    const side = postpositions ? 1 : -1;
    const tokens = joinPhrases(words, today, side);
    const verdict = claimsIn(tokens, side).every((claim) => isTrue(tokens, claim, postpositions));
    spokenOf = tokens.flatMap((token) => bodyOf(token) ?? []);
    return verdict;
  };
}
