import type { Instant } from '@astro/contract';

/** Follows real time until it is set, and then stands still between changes. */
export function testClock(start?: string | Instant) {
  let fixed = start === undefined ? undefined : new Date(start).getTime();
  const now = (): Instant => fixed ?? Date.now();
  return {
    now,
    set: (instant: string | Instant) => void (fixed = new Date(instant).getTime()),
    advance: (ms: number) => void (fixed = now() + ms),
  };
}
