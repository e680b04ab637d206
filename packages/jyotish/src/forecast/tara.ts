import { NAKSHATRAS, type Nakshatra } from '@astro/contract';
import type { Tara } from './types';

/** From 1 to 27, counting both ends. */
export function nakshatraCount(from: Nakshatra, to: Nakshatra): number {
  return ((NAKSHATRAS.indexOf(to) - NAKSHATRAS.indexOf(from) + 27) % 27) + 1;
}

export function taraOf(birthNakshatra: Nakshatra, dayNakshatra: Nakshatra): Tara {
  return (((nakshatraCount(birthNakshatra, dayNakshatra) - 1) % 9) + 1) as Tara;
}
