import { anyIn, CLAUSE_BREAKS, clauseEdge, indexesOf, listedWith, NEUTRAL } from './clauses';
import type { Role } from './lexicon';
import { BODY, MODIFIERS } from './phrases';
import { has, seek, type Step, type Token } from './tokens';

export type Motion = 'in' | 'enters' | 'leaves';

/** That the planets at the indexes `subjects` are in the sign or house at the index `place`. */
export interface Claim {
  place: number;
  /** Empty when the subject is an "it" that points at the sentence before. */
  subjects: number[];
  /** Set when the grammar leaves open which of the subjects is meant. */
  anyOne: boolean;
  motion: Motion;
  /** The claim that this one says again in other terms, and whose time it shares: "in Pisces (your 10th house)". */
  restates?: Claim;
}

const LINKS: Role[] = ['in', 'enters', 'leaves'];
const OTHER_TIES: Role[] = ['aspect', 'lord'];

/** How many unknown words may part a planet from its place: in one clause, and when the planet is in an earlier one. */
const REACH = { inClause: 5, carried: 2 };

/** Finds what a sentence's phrases say about who is where. `side` is where "in" stands: before its noun, or after. */
export function claimsIn(tokens: Token[], side: Step): Claim[] {
  const claims: Claim[] = [];
  const verbFinal = side > 0;
  const start = (at: number): number => clauseEdge(tokens, at, -1);
  const end = (at: number): number => clauseEdge(tokens, at, 1);
  const unknownsIn = (first: number, last: number): number =>
    indexesOf(tokens, first, last, 'unknown').length;
  const isPlaced = (body: number): boolean => claims.some(({ subjects }) => subjects.includes(body));
  const claimOn = (place: number): Claim | undefined => claims.find((claim) => claim.place === place);
  const followedBy = (at: number, ...roles: Role[]): boolean => seek(tokens, at, 1, roles, ['filler']) >= 0;

  /** The verb that ends a verb-final clause, if it has one of these roles. */
  const verbIs = (place: number, ...roles: Role[]): boolean =>
    verbFinal && seek(tokens, place, 1, roles, [...NEUTRAL, ...LINKS, 'is', 'holds', 'from'], 1) >= 0;

  function isLinked(place: number): boolean {
    // One postposition serves "मीन राशि (दशम भाव) में".
    const inBrackets = followedBy(place, 'aside') || has(tokens[start(place) - 1], 'aside');
    const shared: Role[] = verbFinal ? ['place', ...(inBrackets ? (['aside', 'comma'] as const) : [])] : [];
    return seek(tokens, place, side, LINKS, [...NEUTRAL, ...shared], verbFinal ? 0 : 1) >= 0;
  }

  /** "moves from Pisces to Aries". */
  const isDeparture = (place: number): boolean =>
    seek(tokens, place, side, ['from'], MODIFIERS) >= 0 &&
    seek(tokens, place, 1, ['place'], [...MODIFIERS, ...LINKS, 'from', 'until']) >= 0;

  /** "Your Moon sign is Leo", "Saturn: Pisces". */
  function equated(place: number): number {
    const body = seek(tokens, place, -1, BODY, [...NEUTRAL, 'is', 'aside']);
    if (body < 0) return -1;
    const isLabel = end(place) === place && !verbFinal;
    if (tokens[place]?.house) return isLabel && anyIn(tokens, body, place, 'aside') ? body : -1;
    const namesSign = has(tokens[body], 'moonSign', 'ascendant');
    const byCopula = anyIn(tokens, body, place, 'is') && !anyIn(tokens, body, place, 'aside');
    const byMark = anyIn(tokens, body, place, 'aside') && !anyIn(tokens, place, end(place), 'unknown');
    return namesSign || byCopula || byMark || (isLabel && body === place - 1) ? body : -1;
  }

  /** "Your 10th house holds Saturn", "a Leo Moon", "in Leo sits the Sun". */
  function following(place: number, linked: boolean): number {
    const next = tokens[place + 1];
    if (has(next, 'ascendant', 'moonSign') || (!verbFinal && has(next, 'planet'))) return place + 1;
    const opensSentence = !anyIn(tokens, 0, place, ...BODY);
    const over: Role[] = [...NEUTRAL, ...LINKS, 'is', 'holds', ...(opensSentence ? ['comma' as const] : [])];
    const body = seek(tokens, place, 1, BODY, linked ? [...over, 'place'] : over, linked ? 2 : 1);
    return body >= 0 && (linked || anyIn(tokens, place, body, 'holds')) ? body : -1;
  }

  /** The planet before a linked place in its clause, unless the words between speak of something else. */
  function preceding(place: number): number {
    const body = indexesOf(tokens, start(place), place, ...BODY).at(-1) ?? -1;
    if (body < 0 || unknownsIn(body, place) > REACH.inClause) return -1;
    const others = indexesOf(tokens, body, place - 1, ...OTHER_TIES, 'period', 'place').filter(
      (at) => !claimOn(at),
    );
    const resumes =
      anyIn(tokens, others.at(-1) ?? place, place, 'is') && !anyIn(tokens, body, place, 'aspect');
    return !others.length || resumes ? body : -1;
  }

  /** The planets that a clause without a subject may speak of: "Saturn, your 10th lord, is in Pisces". */
  function carried(place: number): number[] | undefined {
    const first = start(place);
    const hasOwnSubject = anyIn(tokens, first, place - 1, ...BODY, ...OTHER_TIES, 'period', 'place');
    if (hasOwnSubject || unknownsIn(first, place) > REACH.carried) return undefined;
    if (has(tokens[first - 1], 'which')) {
      const named = seek(tokens, first - 1, -1, [...BODY, 'place'], [...NEUTRAL, ...LINKS, 'comma', 'is']);
      if (has(tokens[named], 'place')) return claimOn(named)?.subjects;
    }
    const earlier = indexesOf(tokens, 0, first - 1, ...BODY);
    if (!earlier.length) return anyIn(tokens, first, place, 'it') ? [] : undefined;
    const opener = earlier.findLast(
      (body) => !anyIn(tokens, start(body), body - 1, 'unknown', 'aspect', 'planet'),
    );
    return earlier.filter((body) => body >= (opener ?? 0));
  }

  /** The claim that this place adds to: "in Pisces, your 10th house", "from Pisces to Aries". */
  function continued(place: number): Claim | undefined {
    const before = claimOn(
      seek(tokens, place, -1, ['place'], [...NEUTRAL, 'comma', 'aside', 'until', 'from']),
    );
    if (!before || before.motion === 'leaves') return before;
    const rest = end(place);
    const goesOn = has(tokens[place + 1], 'unknown') || unknownsIn(place, rest) > 1;
    return goesOn || anyIn(tokens, place, rest, 'is', 'holds', ...OTHER_TIES, ...BODY) ? undefined : before;
  }

  function subjectsOf(place: number): Pick<Claim, 'subjects' | 'anyOne'> | undefined {
    const linked = isLinked(place) || isDeparture(place);
    const before = linked ? preceding(place) : equated(place);
    const after = following(place, linked);
    const heldAfter = after >= 0 && verbFinal && anyIn(tokens, place, after, 'holds') && after - place < 5;
    // "मेष में शनि, वृषभ में गुरु" puts each planet after its place.
    const tookPlaceBefore = claims.some((claim) => claim.subjects.includes(before) && claim.place < before);
    if (before >= 0 && !heldAfter && !(after >= 0 && tookPlaceBefore)) {
      const isFree = (body: number): boolean =>
        !isPlaced(body) && !anyIn(tokens, start(body), body - 1, ...OTHER_TIES, ...BODY, 'from');
      const subjects = listedWith(tokens, before, -1, isFree);
      // "in Leo and Virgo" shares the places out.
      const sharedOut =
        seek(tokens, seek(tokens, place, 1, ['and'], ['filler']), 1, ['place'], MODIFIERS) > place;
      return { subjects, anyOne: sharedOut };
    }
    if (after >= 0) {
      const opensClause = (body: number): boolean =>
        seek(tokens, body, 1, verbFinal ? ['place'] : ['is', ...LINKS, ...OTHER_TIES, 'unknown'], NEUTRAL) >=
        0;
      return { subjects: listedWith(tokens, after, 1, (body) => !opensClause(body)), anyOne: false };
    }
    const subjects = linked ? carried(place) : undefined;
    if (subjects) return { subjects, anyOne: true };
    return linked ? undefined : continued(place);
  }

  function isAsserted(place: number, subjects: number[]): boolean {
    const first = start(Math.min(place, ...subjects.filter((body) => end(body) >= place)));
    const body = subjects.find((at) => at >= first && at <= end(place)) ?? first - 1;
    const offersChoice = [1, -1].some((step) => {
      const or = seek(tokens, place, step as Step, ['or'], [...MODIFIERS, 'in']);
      return or >= 0 && seek(tokens, or, step as Step, ['place'], [...MODIFIERS, 'in']) >= 0;
    });
    return !(
      offersChoice ||
      anyIn(tokens, first, place, 'if') ||
      anyIn(tokens, Math.min(body, place), Math.max(body, place), 'not') ||
      verbIs(place, 'not', 'if', ...OTHER_TIES) ||
      followedBy(place, 'lord')
    );
  }

  function motionOf(place: number, subjects: number[]): Motion {
    if (isDeparture(place)) return 'leaves';
    const since = Math.max(
      start(place),
      ...subjects.filter((body) => body < place),
      claims.at(-1)?.place ?? 0,
    );
    const said = (role: Role): boolean =>
      verbFinal ? verbIs(place, role) : anyIn(tokens, since, place, role);
    const last = claims.at(-1);
    const sameClause = last && !anyIn(tokens, last.place, place, ...CLAUSE_BREAKS, ...BODY);
    if (said('enters') || (sameClause && last.motion === 'leaves')) return 'enters';
    if (said('leaves')) return 'leaves';
    return last && !isLinked(place) && last.subjects === subjects ? last.motion : 'in';
  }

  for (const place of indexesOf(tokens, 0, tokens.length, 'place')) {
    const found = subjectsOf(place);
    if (found && isAsserted(place, found.subjects)) {
      const restates = claimOn(seek(tokens, place, -1, ['place'], [...MODIFIERS, 'in', 'comma', 'aside']));
      const sameSubject = restates?.subjects.some((body) => found.subjects.includes(body));
      const motion = motionOf(place, found.subjects);
      claims.push({ ...found, place, motion, restates: sameSubject ? restates : undefined });
    }
  }
  return claims;
}
