import type { House, Sign } from '@astro/contract';
import { stayAround } from '../sky/events';
import type { Interval } from '../sky/types';
import { houseFrom } from '../sky/zodiac';
import type { SaturnInterval, SaturnPhase } from './types';

/** By Saturn's house from the birth Moon: the three phases of Sade Sati, then the two Dhaiyas. */
const PHASES: Partial<Record<House, SaturnPhase>> = {
  12: 'rising',
  1: 'peak',
  2: 'setting',
  4: 'kantaka',
  8: 'ashtama',
};

export function saturnPhaseOf(moonSign: Sign, saturnSign: Sign): SaturnPhase | null {
  return PHASES[houseFrom(moonSign, saturnSign)] ?? null;
}

/** Those that overlap the interval, each whole: from one real ingress to the next. */
export function saturnIntervals(moonSign: Sign, interval: Interval): SaturnInterval[] {
  const intervals: SaturnInterval[] = [];
  for (let instant = interval.start; instant < interval.end;) {
    const { sign, start, end } = stayAround('saturn', instant);
    const phase = saturnPhaseOf(moonSign, sign);
    if (phase) intervals.push({ phase, start, end });
    instant = end;
  }
  return intervals;
}
