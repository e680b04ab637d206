import type { Term } from './terms';

const ALPHABETIC = /^[a-zа-я]+$/;
// Shorter words are too often one letter away from another real word.
const SHORTEST_SQUEEZED = 4;
const SHORTEST_MISTYPED = 6;

const squeeze = (word: string): string => word.replace(/(.)\1+/g, '$1');

/** The word with each letter but the first left out in turn. */
const omissions = (word: string): string[] =>
  Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at + 1) + word.slice(at + 2));

const swaps = (word: string): string[] =>
  Array.from(
    { length: word.length - 2 },
    (_, at) => word.slice(0, at + 1) + word.charAt(at + 2) + word.charAt(at + 1) + word.slice(at + 3),
  );

const blurVowels = (word: string): string => word.replace(/(?<=.)[aeiouyаеиоя]/g, '_');

/** Mends doubled letters, one missing, stray or swapped letter, and wrong vowels in a long word. */
export function spellerFor(terms: readonly Term[]): (word: string) => string {
  const known = new Set(terms.flatMap(({ words }) => words));
  const meant = new Map<string, string>();
  const long = new Set<string>();
  for (const word of new Set(terms.flatMap(({ group, words }) => (group === 'common' ? [] : words)))) {
    if (!ALPHABETIC.test(word) || word.length < SHORTEST_SQUEEZED) continue;
    const slips = [squeeze(word), ...swaps(word)];
    if (word.length >= SHORTEST_MISTYPED) long.add(word);
    if (word.length > SHORTEST_MISTYPED) slips.push(...omissions(word), blurVowels(word));
    for (const slip of slips) if (!meant.has(slip)) meant.set(slip, word);
  }

  return (word) => {
    if (known.has(word) || word.length < SHORTEST_SQUEEZED || !ALPHABETIC.test(word)) return word;
    const squeezed = squeeze(word);
    return (
      meant.get(word) ??
      meant.get(squeezed) ??
      omissions(word).find((shorter) => long.has(shorter)) ??
      meant.get(blurVowels(word)) ??
      word
    );
  };
}
