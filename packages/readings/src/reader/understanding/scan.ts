import { LANGUAGES, type Language } from '@astro/contract';
import type { QuestionLanguage } from '../lexicons';
import type { Lexicon } from '../lexicons/shape';
import { matcherFor, type Hit, type Matcher } from './matcher';
import { namesLexicon, termsOf, type Group } from './terms';
import { tokensOf } from './tokens';

/** What the lexicons found in a text. */
export interface Scan {
  words: string[];
  hits: Hit[];
  /** How many words no term accounts for. */
  strange: number;
  /** The text's language shows who is meant by a pronoun, and the text has none of the first person. */
  impersonal: boolean;
  distress: boolean;
  numberOf: Matcher['numberOf'];
}

export type Scanner = (text: string, preferred?: Language) => Scan;

interface Candidate {
  language: string;
  lexicon: Lexicon;
  matcher: Matcher;
  hits: Hit[];
}

function covered(hits: readonly Hit[]): Set<number> {
  const places = new Set<number>();
  for (const { start, end } of hits) for (let at = start; at <= end; at++) places.add(at);
  return places;
}

const isLatin = (word: string): boolean => /^[a-z]/.test(word);
const isOtherScript = (word: string): boolean => /^[^a-z\d]/.test(word);

/** Distress counts in any language, unless it lies inside an idiom of the text's own: "career suicide" is not French. */
function hasDistress(own: readonly Hit[], all: readonly Candidate[]): boolean {
  const inIdiom = covered(own.filter(({ group }) => group === 'ignore'));
  return [...own, ...all.flatMap(({ hits }) => hits)].some(
    ({ group, start, end }) => group === 'distress' && !(inIdiom.has(start) && inIdiom.has(end)),
  );
}

/** The language that knows most of the words in one script; the earliest of equals. */
function elect(candidates: Candidate[], words: string[], inScript: (word: string) => boolean): Candidate[] {
  if (!words.some(inScript)) return [];
  const known = candidates.map(
    ({ hits }) => [...covered(hits)].filter((at) => inScript(words[at] ?? '')).length,
  );
  return candidates.slice(known.indexOf(Math.max(...known))).slice(0, 1);
}

/** A text is read by one language for its Latin letters and one for the rest, as in "என் job எப்படி?". */
export function scannerFor(lexicons: Partial<Record<QuestionLanguage, Lexicon>>): Scanner {
  const readers = Object.entries(lexicons).map(([language, lexicon]) => {
    const names = namesLexicon(LANGUAGES.find((known) => known === language) ?? 'en');
    return { language, lexicon, matcher: matcherFor([...termsOf(lexicon), ...termsOf(names)]) };
  });

  return (text, preferred = 'en') => {
    const words = tokensOf(text);
    const all = readers.map((reader) => ({ ...reader, hits: reader.matcher.find(words) }));
    const candidates = [...all.filter(({ language }) => language === preferred), ...all];
    const elected = new Set([
      ...elect(candidates, words, isOtherScript),
      ...elect(candidates, words, isLatin),
    ]);
    const hits = [...elected]
      .flatMap(({ matcher, hits: exact }) => {
        const known = covered(exact);
        return matcher.find(words.map((word, at) => (known.has(at) ? word : matcher.mend(word))));
      })
      .sort((a, b) => a.start - b.start);
    const known = covered(hits);
    return {
      words,
      hits,
      strange: words.filter((word, at) => !known.has(at) && !/^\d/.test(word)).length,
      impersonal:
        [...elected].every(({ lexicon }) => lexicon.personal) &&
        !hits.some(({ group }) => group === 'personal'),
      distress: hasDistress(hits, all),
      numberOf: (word) =>
        [...elected, ...candidates.slice(0, 1)].reduce<number | null>(
          (found, { matcher }) => found ?? matcher.numberOf(word),
          null,
        ),
    };
  };
}

export function hitsOf({ hits }: Scan, group: Group): Hit[] {
  return hits.filter((hit) => hit.group === group);
}

/** The key of a group's heaviest term; the first of equals. */
export function strongest<Key extends string>(scan: Scan, group: Group): Key | null {
  return (hitsOf(scan, group).sort((a, b) => b.weight - a.weight)[0]?.key as Key | undefined) ?? null;
}
