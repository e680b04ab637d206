import type { Role } from './lexicon';
import { BODY, MODIFIERS } from './phrases';
import { has, seek, type Step, type Token } from './tokens';

export const CLAUSE_BREAKS: Role[] = ['comma', 'aside', 'and', 'or', 'but', 'which'];

/** What says nothing about who is where. */
export const NEUTRAL: Role[] = [...MODIFIERS, 'now', 'later', 'date', 'origin', 'number', 'navamsa', 'house'];

/** The index of the first (`-1`) or last (`1`) token of the clause that `at` is in. */
export function clauseEdge(tokens: Token[], at: number, step: Step): number {
  let edge = at;
  while (tokens[edge + step] && !has(tokens[edge + step], ...CLAUSE_BREAKS)) edge += step;
  return edge;
}

/** The indexes from `first` to `last`, both included, whose tokens have one of the roles. */
export function indexesOf(tokens: Token[], first: number, last: number, ...roles: Role[]): number[] {
  const found: number[] = [];
  for (let at = Math.max(first, 0); at <= last; at++) if (has(tokens[at], ...roles)) found.push(at);
  return found;
}

export const anyIn = (tokens: Token[], first: number, last: number, ...roles: Role[]): boolean =>
  indexesOf(tokens, first, last, ...roles).length > 0;

/** The planets listed with the one at `at`, in one direction: "the Sun, Mercury and Venus". */
export function listedWith(tokens: Token[], at: number, step: Step, fits: (at: number) => boolean): number[] {
  const chain = [at];
  const gaps: { and: boolean; comma: boolean }[] = [];
  for (let from = at; ;) {
    const next = seek(tokens, from, step, BODY, [...MODIFIERS, 'now', 'and', 'comma']);
    if (next < 0 || !fits(next)) break;
    const between = (role: Role): boolean => anyIn(tokens, Math.min(from, next), Math.max(from, next), role);
    gaps.push({ and: between('and'), comma: between('comma') });
    chain.push(next);
    from = next;
  }
  // Commas alone make no list, and ", and" between just two planets starts a new clause.
  const isList = gaps.some(({ and, comma }) => and && (!comma || gaps.length > 1));
  return isList ? chain : [at];
}
