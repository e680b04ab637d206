import type { Finding, SphereReading } from '@astro/jyotish';
import { inTurn } from '../findings';
import { firstOfEach, fitsColour } from './choice';

/** A transit worth asking about, in the sphere that it touches. */
export interface Prompt {
  finding: Finding;
  reading: SphereReading;
}

const QUESTIONS = 4;
const RUNNERS_UP = 3;

/** The strongest transits, each in a sphere of its own and, as far as they go, of a planet of its own. */
export function promptsFrom(readings: SphereReading[], day: number): Prompt[] {
  const all = readings
    .flatMap((reading) => reading.findings.map((finding) => ({ finding, reading })))
    .sort((a, b) => Math.abs(b.finding.weight) - Math.abs(a.finding.weight));
  // The Moon is gone too soon to be on anyone's mind, and a question must not quarrel with its sphere's colour.
  const transits = all.filter(
    ({ finding, reading }) =>
      finding.kind !== 'period' && finding.planet !== 'moon' && fitsColour(finding, reading.colour),
  );
  const varied: Prompt[] = [];
  for (const prompt of transits) {
    const { planet, sphere } = prompt.finding;
    if (varied.every(({ finding }) => finding.planet !== planet && finding.sphere !== sphere))
      varied.push(prompt);
  }
  const ranked = firstOfEach([...varied, ...transits, ...all], ({ reading }) => reading);
  // Strong transits stay for weeks, so the runners-up take turns in the last place.
  const last = QUESTIONS - 1;
  return [...ranked.slice(0, last), inTurn(ranked.slice(last, last + RUNNERS_UP), day)];
}
