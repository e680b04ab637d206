import type { Colour } from '@astro/contract';
import type { Finding } from '@astro/jyotish';

const EVIDENCE_LINES = 3;

/** Whether a finding can stand for a colour without contradicting it. Either tone suits amber. */
export function fitsColour({ weight }: Finding, colour: Colour): boolean {
  return colour === 'amber' || weight > 0 === (colour === 'green');
}

/** The first item for each key, in the list's order. */
export function firstOfEach<T>(items: readonly T[], keyOf: (item: T) => unknown): T[] {
  const seen = new Set<unknown>();
  return items.filter((item) => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
}

/** The first few findings, no two of them on the same planet in the same way. */
export function evidenceFrom(findings: Finding[]): Finding[] {
  return firstOfEach(findings, ({ kind, planet }) => kind + planet).slice(0, EVIDENCE_LINES);
}
