import type { Claim } from './claims';
import { anyIn, clauseEdge, indexesOf } from './clauses';
import type { Role } from './lexicon';
import { BODY, MODIFIERS } from './phrases';
import { has, seek, type Body, type Token } from './tokens';

/** When a claim says that a planet is in its place. It is true if it holds at any of these times. */
export interface Times {
  birth: boolean;
  navamsa: boolean;
  now: boolean;
  /** The claim's own dates, to which it is held. */
  dates: Token[];
  /** Dates elsewhere in the sentence, which it may be about. */
  nearbyDates: Token[];
  later: boolean;
}

const TIME_CUES: Role[] = ['birth', 'now', 'date', 'navamsa'];

/** The planet that a word like "natal" or "transiting" describes. */
function describedBy(tokens: Token[], cue: number): number {
  if (has(tokens[cue], 'date')) return -1;
  if (has(tokens[cue + 1], ...BODY) && has(tokens[cue - 1], 'your', 'their', 'filler', 'aspect'))
    return cue + 1;
  return has(tokens[cue - 1], ...BODY) && has(tokens[cue], 'birth') ? cue - 1 : -1;
}

/** The time cues in the claim's own part of the sentence. */
function ownCues(tokens: Token[], { place, subjects }: Claim, cues: number[]): number[] {
  const carried = subjects.every((body) => clauseEdge(tokens, body, 1) < place);
  const core = carried ? [place] : [place, ...subjects];
  const [low, high] = [Math.min(...core), Math.max(...core)];
  const [start, end] = [clauseEdge(tokens, low, -1), clauseEdge(tokens, high, 1)];
  const first = (indexesOf(tokens, start, low - 1, ...BODY).at(-1) ?? start - 1) + 1;
  const last = (indexesOf(tokens, high + 1, end, ...BODY)[0] ?? end + 1) - 1;
  const own = cues.filter((cue) => cue >= first && cue <= last);
  if (own.length) return own;
  // A clause that holds nothing else: "Saturn is in Pisces, until 3 June", "Saturn, at your birth, was in Leo".
  const standsApart = (cue: number): boolean =>
    !anyIn(
      tokens,
      clauseEdge(tokens, cue, -1),
      clauseEdge(tokens, cue, 1),
      'unknown',
      'place',
      'is',
      ...BODY,
    );
  const opensNextClause = (cue: number): boolean => anyIn(tokens, cue, tokens.length, 'place') && cue > high;
  return cues.filter(
    (cue) =>
      cue > Math.min(low, ...subjects) &&
      cue <= clauseEdge(tokens, end + 2, 1) &&
      standsApart(cue) &&
      !opensNextClause(cue) &&
      !anyIn(tokens, Math.min(cue, high), Math.max(cue, low), 'but', 'and') &&
      indexesOf(tokens, cue, low, 'place').length <= 1,
  );
}

/** The time cues that open the sentence, or its part after a "but", and so govern all of it. */
function leadingCues(tokens: Token[], place: number, cues: number[]): number[] {
  const start = (indexesOf(tokens, 0, place, 'but').at(-1) ?? -1) + 1;
  const firstTerm = indexesOf(tokens, start, place, 'place', ...BODY)[0] ?? place;
  const clause = clauseEdge(tokens, place, -1);
  const justBefore = cues.filter(
    (cue) =>
      clauseEdge(tokens, cue, 1) === clause - 2 &&
      !anyIn(tokens, clauseEdge(tokens, cue, -1), clause - 1, 'place'),
  );
  const leading = cues.filter((cue) => cue >= start && cue < firstTerm);
  // "Today is a good day, with Saturn in Leo" does not say when Saturn is there.
  const isPhrase = (cue: number): boolean =>
    cue >= start &&
    indexesOf(tokens, cue, Math.min(firstTerm, clauseEdge(tokens, cue, 1)), 'unknown', 'is').length < 2;
  return (justBefore.length ? justBefore : leading).filter(isPhrase);
}

export function timesOf(tokens: Token[], claim: Claim, subject: number | undefined): Times {
  const all = indexesOf(tokens, 0, tokens.length, ...TIME_CUES);
  const free = all.filter((cue) => [-1, ...claim.subjects].includes(describedBy(tokens, cue)));
  const isNatal =
    subject !== undefined &&
    (has(tokens[subject], 'moonSign', 'ascendant') ||
      all.some((cue) => has(tokens[cue], 'birth') && describedBy(tokens, cue) === subject));
  const own = ownCues(tokens, claim, free);
  if (claim.restates && !own.length) return timesOf(tokens, claim.restates, subject);
  const cues = (own.length ? own : leadingCues(tokens, claim.place, free)).flatMap(
    (cue) => tokens[cue] ?? [],
  );
  const said = (role: Role): boolean => cues.some((cue) => has(cue, role));
  const datesIn = (list: Token[]): Token[] => list.filter((token) => has(token, 'date'));
  const none = { birth: false, navamsa: false, now: false, dates: [], nearbyDates: [], later: false };

  if (said('navamsa')) return { ...none, navamsa: true };
  // "Your natal Saturn is in Leo, but now it is in Pisces" moves on from the birth.
  const movedOn =
    subject !== undefined && own.length > 0 && clauseEdge(tokens, subject, 1) < claim.place && claim.anyOne;
  if (isNatal && !movedOn) return { ...none, birth: true };
  const later = anyIn(tokens, 0, clauseEdge(tokens, claim.place, 1), 'later', 'enters');
  if (said('date')) return { ...none, dates: datesIn(cues), later };
  // "Saturn is now in the 10th house of your birth chart" is about now.
  if (said('now')) {
    const nowComesFirst = own.some((cue) => has(tokens[cue], 'now') && cue < claim.place);
    const transits = claim.motion !== 'in' || later;
    return {
      ...none,
      now: true,
      birth: said('birth') && !nowComesFirst,
      nearbyDates: transits ? datesIn(tokens) : [],
      later,
    };
  }
  if (said('birth') && claim.motion === 'in') return { ...none, birth: true };
  const navamsa = tokens.some((token) => has(token, 'navamsa'));
  return { ...none, birth: claim.motion === 'in', navamsa, now: true, nearbyDates: datesIn(tokens), later };
}

/** What a house may be counted from: the ascendant, unless the sentence says otherwise. */
export function originsOf(tokens: Token[], place: number, verbFinal: boolean): Body[] {
  const houses = indexesOf(tokens, 0, tokens.length, 'place').filter((at) => tokens[at]?.house);
  const houseOf = (origin: number): number | undefined => {
    const near = houses.filter(
      (at) => at >= clauseEdge(tokens, origin, -1) && at <= clauseEdge(tokens, origin, 1),
    );
    const [before, after] = [near.findLast((at) => at < origin), near.find((at) => at > origin)];
    return verbFinal ? (after ?? before) : (before ?? after);
  };
  const origins = indexesOf(tokens, 0, tokens.length, 'origin');
  const bodiesAt = (indexes: number[]): Body[] => indexes.flatMap((at) => tokens[at]?.origin ?? []);
  const own = origins.filter((origin) => houseOf(origin) === place);
  if (own.length) return bodiesAt(own);
  const general = origins.filter((origin) => houseOf(origin) === undefined);
  return general.length ? bodiesAt(general) : ['ascendant', ...bodiesAt(origins)];
}

/** Whose planet or house the token at `at` may be, as indexes of people. The first person is the one addressed. */
export function ownersOf(tokens: Token[], at: number | undefined, people: number): number[] {
  if (at !== undefined) {
    const before = seek(tokens, at, -1, ['person', 'your', 'their'], MODIFIERS);
    const owner = tokens[before >= 0 ? before : seek(tokens, at, 1, ['person'], ['filler', 'birth'])];
    if (has(owner, 'person')) return [owner?.value ?? 0];
    if (has(owner, 'your') && !has(owner, 'their')) return [0];
  }
  if (tokens.some((token) => has(token, 'their')))
    return Array.from({ length: people }, (_, person) => person);
  return [0, ...tokens.flatMap((token) => (has(token, 'person') ? (token.value ?? []) : []))];
}
