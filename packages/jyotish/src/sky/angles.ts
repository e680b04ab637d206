export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_ARCSECOND = 1 / 3600;

/** The same direction, from 0 up to 360 degrees. */
export function normalise(degrees: number): number {
  const rest = degrees % 360;
  return rest < 0 ? (rest + 360) % 360 : rest;
}

/** The shorter way round from one longitude to another: positive forwards, at most 180 degrees. */
export function arcBetween(from: number, to: number): number {
  const arc = to - from;
  return arc - 360 * Math.round(arc / 360);
}
