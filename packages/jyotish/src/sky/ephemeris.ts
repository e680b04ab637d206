// Apparent geocentric longitudes in the Lahiri zodiac. Nutation moves the planets and the zodiac's
// origin alike, so everything here stays on the mean equinox of date.
import { DAY_MS, type Instant, type Planet } from '@astro/contract';
import { node } from 'astronomia/moonposition';
import { arcBetween, DEGREES_PER_ARCSECOND, normalise, RADIANS_PER_DEGREE } from './angles';
import { heliocentricState, moonLongitude, type State } from './series';
import { centuriesAt, DAYS_PER_CENTURY, J2000_JULIAN_DAY } from './time';

const LIGHT_DAYS_PER_AU = 0.005775518331;
const MOON_LIGHT_CENTURIES = 1.283 / 86_400 / DAYS_PER_CENTURY;
const SUN: State = { x: 0, y: 0, z: 0, vx: 0, vy: 0 };
/** In AU. */
const SUN_RADIUS = 0.00465;
const SUN_SCHWARZSCHILD_RADIUS = 1.974e-8;

/** Seconds of arc by which VSOP87's equinox and precession run ahead of today's standard. */
const FRAME_DRIFT = { atJ2000: 0.09, perCentury: 0.3 };
/**
 * In its place for the slowest planets, whose ingresses move by minutes for 0.1″: a straight line
 * fitted to the difference from JPL's DE431 over 1900–2026.
 */
const OUTER_DRIFT: Partial<Record<Planet, typeof FRAME_DRIFT>> = {
  jupiter: { atJ2000: 0.22, perCentury: 0.52 },
  saturn: { atJ2000: 0.2, perCentury: 0.45 },
};

/** Below this many degrees a day, a rough speed may have the wrong sign. */
const NEAR_STATION = 0.005;
const SPEED_STEP_MS = 1_800_000;

interface Motion {
  longitude: number;
  /** Degrees a day, within `NEAR_STATION` of the truth when slow. Only its sign holds for the Moon and nodes. */
  roughSpeed: number;
}

/** The mean Lahiri ayanamsa, in degrees. */
export function ayanamsaAt(instant: Instant): number {
  const centuries = centuriesAt(instant);
  return 23.85709233 + (5028.796195 + 1.1054348 * centuries) * centuries * DEGREES_PER_ARCSECOND;
}

/** Radians of longitude by which the Sun's gravity bends a planet's light: seconds of arc near conjunction. */
function deflection(body: State, earth: State): number {
  const x = body.x - earth.x;
  const y = body.y - earth.y;
  const distance = Math.hypot(x, y, body.z);
  const earthRadius = Math.hypot(earth.x, earth.y);
  const bodyRadius = Math.hypot(body.x, body.y, body.z);
  const cosAtSun = (earth.x * body.x + earth.y * body.y) / (earthRadius * bodyRadius);
  // Behind the disc, only the mass inside the ray counts. This is a smooth fit to the Sun's dense core.
  const missSquared = ((earthRadius * bodyRadius) / distance) ** 2 * (1 - cosAtSun ** 2);
  const massShare = cosAtSun > 0 ? 1 : 1 - (1 + missSquared / (0.32 * SUN_RADIUS) ** 2) ** -2;
  const sideways = (earth.y * body.x - earth.x * body.y) / (earthRadius * bodyRadius);
  return (SUN_SCHWARZSCHILD_RADIUS * massShare * sideways) / (earthRadius * (1 + cosAtSun));
}

function seenFrom(earth: State, body: State): Motion {
  const vx = body.vx - earth.vx;
  const vy = body.vy - earth.vy;
  // Stepping both bodies back by the light time allows for aberration too.
  const delay = Math.hypot(body.x - earth.x, body.y - earth.y, body.z - earth.z) * LIGHT_DAYS_PER_AU;
  const x = body.x - earth.x - vx * delay;
  const y = body.y - earth.y - vy * delay;
  const radians = Math.atan2(y, x) + (body === SUN ? 0 : deflection(body, earth));
  return {
    longitude: radians / RADIANS_PER_DEGREE,
    roughSpeed: (x * vy - y * vx) / (x * x + y * y) / RADIANS_PER_DEGREE,
  };
}

/** Gives any planet's motion at one instant, finding the Earth only once. */
function observe(instant: Instant): (planet: Planet) => Motion {
  const centuries = centuriesAt(instant);
  const ayanamsa = ayanamsaAt(instant);
  let earth: State | undefined;

  function tropical(planet: Planet): Motion {
    if (planet === 'moon')
      return { longitude: moonLongitude(centuries - MOON_LIGHT_CENTURIES), roughSpeed: 1 };
    if (planet === 'rahu' || planet === 'ketu') {
      const rahu = node(J2000_JULIAN_DAY + centuries * DAYS_PER_CENTURY) / RADIANS_PER_DEGREE;
      return { longitude: planet === 'rahu' ? rahu : rahu + 180, roughSpeed: -1 };
    }
    earth ??= heliocentricState('earth', centuries);
    const motion = seenFrom(earth, planet === 'sun' ? SUN : heliocentricState(planet, centuries));
    const { atJ2000, perCentury } = OUTER_DRIFT[planet] ?? FRAME_DRIFT;
    motion.longitude -= (atJ2000 + perCentury * centuries) * DEGREES_PER_ARCSECOND;
    return motion;
  }

  return (planet) => {
    const { longitude, roughSpeed } = tropical(planet);
    return { longitude: normalise(longitude - ayanamsa), roughSpeed };
  };
}

/** Sidereal, in degrees from 0 up to 360. */
export function longitudeAt(planet: Planet, instant: Instant): number {
  return observe(instant)(planet).longitude;
}

/** Degrees of sidereal longitude a day. A station is a zero of it. */
export function speedAt(planet: Planet, instant: Instant): number {
  const before = longitudeAt(planet, instant - SPEED_STEP_MS);
  return (arcBetween(before, longitudeAt(planet, instant + SPEED_STEP_MS)) * DAY_MS) / (2 * SPEED_STEP_MS);
}

export interface Position {
  longitude: number;
  retrograde: boolean;
}

/** Gives any planet's position at one instant. */
export function positionsAt(instant: Instant): (planet: Planet) => Position {
  const motionOf = observe(instant);
  return (planet) => {
    const { longitude, roughSpeed } = motionOf(planet);
    const speed = Math.abs(roughSpeed) > NEAR_STATION ? roughSpeed : speedAt(planet, instant);
    return { longitude, retrograde: speed < 0 };
  };
}
