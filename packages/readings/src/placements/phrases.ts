import { HOUSES, type LocalDate } from '@astro/contract';
import { joinDates } from './dates';
import type { Role } from './lexicon';
import { has, seek, type Body, type Step, type Token } from './tokens';

export const BODY: Role[] = ['planet', 'moonSign', 'ascendant'];

/** What may stand between a noun and its "in" or "from". */
export const MODIFIERS: Role[] = ['filler', 'your', 'their', 'person', 'birth'];

export function bodyOf(token: Token | undefined): Body | undefined {
  if (has(token, 'moonSign')) return 'moon';
  return has(token, 'ascendant') ? 'ascendant' : token?.planet;
}

function replace(tokens: Token[], one: number, other: number, phrase: Token): number {
  const first = Math.min(one, other);
  tokens.splice(first, Math.abs(one - other) + 1, phrase);
  return first;
}

/** "10th house", "casa 10", and the bare ordinal of "Saturn in your 10th". */
function joinHouses(tokens: Token[]): void {
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at] as Token;
    const house = has(token, 'number', 'ordinal') && HOUSES.find((number) => number === token.value);
    if (!house || has(tokens[at + 1], 'unit')) continue;
    const after = seek(tokens, at, 1, ['house'], ['filler', 'birth']);
    const noun = after < 0 && has(tokens[at - 1], 'house') ? at - 1 : after;
    const standsAlone =
      has(token, 'ordinal') && (token.inDigits || !has(tokens[at + 1], 'unknown', 'number'));
    if (noun >= 0 || standsAlone) at = replace(tokens, at, noun < 0 ? at : noun, { roles: ['place'], house });
  }
}

/** "from your birth Moon". Another planet is an origin only beside a house, since "from" has other uses. */
function joinOrigins(tokens: Token[], side: Step): void {
  for (let at = 0; at < tokens.length; at++) {
    if (has(tokens[at], 'fromMoon')) tokens[at] = { roles: ['origin'], origin: 'moon' };
    const origin = bodyOf(tokens[at]);
    const from = origin ? seek(tokens, at, side, ['from'], MODIFIERS) : -1;
    if (from < 0) continue;
    const besideHouse = tokens[seek(tokens, from, side, ['place'], MODIFIERS)]?.house;
    if (origin !== 'moon' && origin !== 'ascendant' && !besideHouse) continue;
    // "जन्म" in "जन्म के चंद्र से" describes the Moon, not the time of the claim.
    const birth = seek(tokens, at, -side as Step, ['birth'], ['filler']);
    at = replace(tokens, birth < 0 ? at : birth, from, { roles: ['origin'], origin });
  }
}

/** Sorts out the words that name a place or a planet in one sentence and something else in another. */
function settleSenses(tokens: Token[], side: Step): void {
  tokens.forEach((token, at) => {
    const near = (step: Step, ...roles: Role[]): boolean => seek(tokens, at, step, roles, MODIFIERS) >= 0;
    if (has(token, 'sign')) tokens[at] = { roles: ['place'], sign: token.sign };
    else if (has(token, 'ascendant') && near(side, 'in') && !near(1, 'lord')) {
      tokens[at] = { roles: ['place'], house: 1 };
    } else if (has(token, 'planet') && (near(1, 'period') || (near(-1, 'period') && !near(1, 'is', 'in')))) {
      // In a verb-final sentence a place comes between a planet and its verb.
      if (side < 0 || near(1, 'period')) tokens[at] = { roles: ['period'] };
    }
  });
}

/** Puts words together into dates, places and origins. `side` is where "in" stands: before its noun, or after. */
export function joinPhrases(words: Token[], today: LocalDate, side: Step): Token[] {
  const tokens = joinDates(words, today, side);
  joinHouses(tokens);
  joinOrigins(tokens, side);
  settleSenses(tokens, side);
  return tokens;
}
