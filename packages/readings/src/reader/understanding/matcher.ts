import { spellerFor } from './spelling';
import type { Cue, Term } from './terms';

/** A term found over the words `start` to `end`, both included. `count` is the number that its `#` stood for. */
export interface Hit extends Cue {
  start: number;
  end: number;
  count: number | null;
}

export interface Matcher {
  /** The terms in the words, in order, without those that a longer one hides. */
  find: (words: readonly string[]) => Hit[];
  mend: (word: string) => string;
  numberOf: (word: string | undefined) => number | null;
}

/** A trie over letters, in which a space, `*` and `#` are edges too. */
interface Node {
  next: Map<string, Node>;
  cues: Cue[];
}

const emptyNode = (): Node => ({ next: new Map(), cues: [] });

function insert(root: Node, path: string, { group, key, weight }: Cue): void {
  let node = root;
  for (const letter of path.split('')) {
    const child = node.next.get(letter) ?? emptyNode();
    node.next.set(letter, child);
    node = child;
  }
  if (!node.cues.some((cue) => cue.group === group && cue.key === key))
    node.cues.push({ group, key, weight });
}

/** In Japanese the Moon is also the word for a month, and part of Monday. */
const NO_PLANET_IN = new Set<Cue['group']>(['time', 'months', 'weekdays', 'common']);

function hides(outer: Hit, inner: Hit): boolean {
  if (outer === inner || outer.start > inner.start || outer.end < inner.end) return false;
  if (outer.group === 'ignore' || outer.group === 'house') return inner.group !== outer.group;
  const rivals = outer.group === inner.group || (inner.group === 'planet' && NO_PLANET_IN.has(outer.group));
  return rivals && outer.end - outer.start > inner.end - inner.start;
}

/** Time is linear in the words: a walk from each one is no longer than the longest term. */
export function matcherFor(terms: readonly Term[]): Matcher {
  const atWordStart = emptyNode();
  const insideWord = emptyNode();
  const numbers = new Map<string, number>();
  for (const term of terms) {
    const path = term.words.join(' ');
    if (term.group === 'numbers') numbers.set(path, Number(term.key) + 1);
    if (/^\*[^ ]/.test(path)) insert(insideWord, path.slice(1), term);
    else insert(atWordStart, path, term);
  }

  const numberOf = (word = ''): number | null =>
    /^\d+$/.test(word) ? Number(word) : (numbers.get(word) ?? null);

  function find(words: readonly string[]): Hit[] {
    const covering = words.map((): Hit[] => []);
    const hits: Hit[] = [];

    function endWord(node: Node | undefined, start: number, end: number, count: number | null): void {
      if (!node) return;
      for (const cue of node.cues) {
        const hit = { ...cue, start, end, count };
        hits.push(hit);
        for (let at = start; at <= end; at++) covering[at]?.push(hit);
      }
      walk(node.next.get(' '), start, end + 1, 0, count);
    }

    function walk(
      from: Node | undefined,
      start: number,
      at: number,
      offset: number,
      count: number | null,
    ): void {
      const word = words[at];
      if (!from || word === undefined) return;
      const number = offset === 0 && from.next.has('#') ? numberOf(word) : null;
      if (number !== null) endWord(from.next.get('#'), start, at, number);
      let node: Node | undefined = from;
      for (let letter = offset; node; letter++) {
        endWord(node.next.get('*'), start, at, count);
        if (letter === word.length) return endWord(node, start, at, count);
        node = node.next.get(word.charAt(letter));
      }
    }

    words.forEach((word, at) => {
      walk(atWordStart, at, at, 0, null);
      if (insideWord.next.size === 0) return;
      for (let offset = 0; offset < word.length; offset++) walk(insideWord, at, at, offset, null);
    });
    return hits.filter((hit) => !covering[hit.start]?.some((other) => hides(other, hit)));
  }

  // Only a question's own language mends its spelling, so most spellers are never built.
  let speller: ((word: string) => string) | undefined;
  return { find, numberOf, mend: (word) => (speller ??= spellerFor(terms))(word) };
}
