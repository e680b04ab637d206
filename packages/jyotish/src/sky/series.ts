// Sums the tables of VSOP87D and ELP/MPP02. Nearly all of a chart's time is spent here, hence the flat arrays.
import { horner } from 'astronomia/base';
import { DEGREES_PER_ARCSECOND, RADIANS_PER_DEGREE } from './angles';
import tables from './data/tables.json';
import { DAYS_PER_CENTURY } from './time';

export type OrbitingBody = keyof typeof tables.orbits;

/** Heliocentric, on the mean ecliptic and equinox of date, in AU. The velocity, in AU a day, is good to 0.1%. */
export interface State {
  x: number;
  y: number;
  z: number;
  vx: number;
  vy: number;
}

/** Smaller terms are left out of a rate, which saves a sine for each. */
const SMALLEST_IN_RATE = 1e-5;

/** A coordinate and its change in a day. `series[n]` holds amplitude, phase and frequency of each term in timeⁿ. */
function sumWithRate(series: number[][], millennia: number): { value: number; rate: number } {
  let value = 0;
  let rate = 0;
  for (let power = series.length - 1; power >= 0; power--) {
    const terms = series[power]!;
    rate = rate * millennia + value;
    value *= millennia;
    for (let i = 0; i < terms.length; i += 3) {
      const amplitude = terms[i]!;
      const frequency = terms[i + 2]!;
      const angle = terms[i + 1]! + frequency * millennia;
      value += amplitude * Math.cos(angle);
      if (amplitude > SMALLEST_IN_RATE) rate -= amplitude * frequency * Math.sin(angle);
    }
  }
  return { value, rate: rate / (10 * DAYS_PER_CENTURY) };
}

export function heliocentricState(body: OrbitingBody, centuries: number): State {
  const orbit = tables.orbits[body];
  const longitude = sumWithRate(orbit.longitude, centuries / 10);
  const latitude = sumWithRate(orbit.latitude, centuries / 10);
  const radius = sumWithRate(orbit.radius, centuries / 10);
  const z = radius.value * Math.sin(latitude.value);
  const reach = radius.value * Math.cos(latitude.value);
  const reachRate = radius.rate * Math.cos(latitude.value) - z * latitude.rate;
  const cos = Math.cos(longitude.value);
  const sin = Math.sin(longitude.value);
  return {
    x: reach * cos,
    y: reach * sin,
    z,
    vx: reachRate * cos - reach * sin * longitude.rate,
    vy: reachRate * sin + reach * cos * longitude.rate,
  };
}

/** Geometric and geocentric, in degrees from the mean equinox of date; not reduced to one turn. */
export function moonLongitude(centuries: number): number {
  const { meanLongitude, longitude } = tables.moon;
  let arcseconds = 0;
  for (let power = longitude.length - 1; power >= 0; power--) {
    const terms = longitude[power]!;
    arcseconds *= centuries;
    for (let i = 0; i < terms.length; i += 4) {
      const angle = terms[i + 1]! + (terms[i + 2]! + terms[i + 3]! * centuries) * centuries;
      arcseconds += terms[i]! * Math.sin(angle);
    }
  }
  // ELP counts from a fixed point of the ecliptic; this is the theory's own precession.
  const precession = horner(centuries, 0, 5028.79695, 1.112, 0.000077);
  return (
    horner(centuries, ...meanLongitude) / RADIANS_PER_DEGREE +
    (arcseconds + precession) * DEGREES_PER_ARCSECOND
  );
}
