import type { House, Planet, Span } from '@astro/contract';
import { fold, isTerm, type Branch, type Lexicon, type Meaning, type Role } from './lexicon';

export type Body = Planet | 'ascendant';

/** A word or phrase of a sentence. */
export interface Token extends Meaning {
  house?: House;
  /** What houses are counted from. */
  origin?: Body;
  /** What a date may mean: one without a year has more than one reading. */
  spans?: Span[];
  bound?: 'since' | 'until';
  /** Whether an ordinal was written in digits. */
  inDigits?: boolean;
}

export const has = (token: Token | undefined, ...roles: Role[]): boolean =>
  token !== undefined && token.roles.some((role) => roles.includes(role));

export type Step = 1 | -1;

/**
 * The index of the nearest token in one direction that has a `wanted` role, or -1. The search passes only tokens with
 * a role in `over`, and at most `spare` unknown words.
 */
export function seek(
  tokens: Token[],
  from: number,
  step: Step,
  wanted: Role[],
  over: Role[],
  spare = 0,
): number {
  for (let at = from + step, left = spare; tokens[at]; at += step) {
    if (has(tokens[at], ...wanted)) return at;
    if (!has(tokens[at], ...over) && !(has(tokens[at], 'unknown') && left-- > 0)) break;
  }
  return -1;
}

const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]/u;
const LETTER = /[\p{L}\p{M}]/u;
const DIGIT = /\d/;

/** Whether this is part of a word in a script that puts spaces between words. */
const inWord = (unit: string): boolean => LETTER.test(unit) && !UNSPACED.test(unit);

function runEnd(text: string, from: number, belongs: (unit: string) => boolean): number {
  let end = from;
  while (end < text.length && belongs(text.charAt(end))) end++;
  return end;
}

interface Match {
  meaning?: Meaning;
  end: number;
  isStem?: boolean;
  /** The text ran out in what may yet become a planet, sign or house word. */
  unfinished?: boolean;
}

function longestMatch(root: Branch, text: string, start: number): Match {
  let match: Match = { end: start };
  let branch: Branch | undefined = root;
  for (let end = start + 1; (branch = branch.next.get(text.charAt(end - 1))); end++) {
    const endsWord = !inWord(text.charAt(end - 1)) || !inWord(text.charAt(end));
    if (branch.whole && endsWord) {
      const roles = [...branch.whole.roles, ...(branch.stem?.roles ?? [])];
      match = { meaning: { ...branch.stem, ...branch.whole, roles }, end };
    } else if (branch.stem) match = { meaning: branch.stem, end: runEnd(text, end, inWord), isStem: true };
    if (end === text.length) return { ...match, unfinished: branch.opensTerm };
  }
  return match;
}

/** How many characters of Chinese or Japanese count as one unknown word. */
const UNSPACED_WORD = 2;

/** The words of a sentence. People's names, in `names`, come before the language's own words. */
export function tokenise(sentence: string, lexicon: Lexicon, names: Branch): Token[] {
  // The hyphen in "10-м" joins an ending to its number.
  const { text } = fold(
    sentence.normalize('NFC').replace(/(?<=\p{Nd})[-\u2011](?=\p{L}{1,3}(?!\p{L}))/gu, ''),
  );
  const tokens: Token[] = [];
  let unspaced = 0;
  for (let at = 0; at < text.length;) {
    const unit = text.charAt(at);
    const name = longestMatch(names, text, at);
    const word = longestMatch(lexicon.root, text, at);
    const { meaning, end, isStem } = name.meaning && name.end >= word.end ? name : word;
    const from = at;
    if (meaning) {
      at = end;
      tokens.push(has(meaning, 'lookalike') ? { roles: ['unknown'] } : meaning);
      const ending = isStem && lexicon.endings.find(([letters]) => text.endsWith(letters, end));
      if (ending) tokens.push(ending[1]);
    } else if (DIGIT.test(unit)) {
      const digitsEnd = runEnd(text, at, (next) => DIGIT.test(next));
      at = runEnd(text, digitsEnd, inWord);
      const roles: Role[] = at > digitsEnd ? ['number', 'ordinal'] : ['number'];
      tokens.push({ roles, value: Number(text.slice(from, digitsEnd)), inDigits: true });
      const ending = at > digitsEnd && lexicon.endings.find(([letters]) => text.endsWith(letters, at));
      if (ending) tokens.push(ending[1]);
    } else {
      at = Math.max(at + 1, runEnd(text, at, inWord));
      if (inWord(unit) || (UNSPACED.test(unit) && unspaced++ % UNSPACED_WORD === 0)) {
        tokens.push({ roles: ['unknown'] });
      }
      continue;
    }
    unspaced = 0;
  }
  return tokens;
}

/** Where the first planet, sign or house word begins, or what may yet become one (then it is not `certain`). */
export function firstTerm(raw: string, lexicon: Lexicon): { at: number; certain: boolean } | undefined {
  const { text, offsets } = fold(raw);
  for (let at = 0; at < text.length;) {
    const { meaning, end, unfinished } = longestMatch(lexicon.root, text, at);
    if (unfinished || (meaning && isTerm(meaning))) return { at: offsets[at] ?? 0, certain: !unfinished };
    at = Math.max(at + 1, meaning ? end : runEnd(text, at, inWord));
  }
  return undefined;
}
