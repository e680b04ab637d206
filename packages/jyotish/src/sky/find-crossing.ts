import type { Instant } from '@astro/contract';

/**
 * The first millisecond at which `valueAt` has changed sign, given that it does so once between the two
 * instants. Zero counts as positive. This is false position with the Illinois rule, which takes about
 * ten evaluations where bisection would take thirty.
 */
export function findCrossing(valueAt: (instant: Instant) => number, start: Instant, end: Instant): Instant {
  const before = { at: start, value: valueAt(start) };
  const after = { at: end, value: valueAt(end) };
  const startsNegative = before.value < 0;
  let lastMoved: typeof before | undefined;
  while (after.at - before.at > 1) {
    const share = before.value / (before.value - after.value) || 0;
    const guess = Math.round(before.at + share * (after.at - before.at));
    const at = Math.min(Math.max(guess, before.at + 1), after.at - 1);
    const value = valueAt(at);
    const [moved, kept] = value < 0 === startsNegative ? [before, after] : [after, before];
    moved.at = at;
    moved.value = value;
    if (moved === lastMoved) kept.value /= 2;
    lastMoved = moved;
  }
  return after.at;
}
