// Our errors against the Swiss Ephemeris figures in fixtures/, for the tests and the accuracy benchmark.
import { DAY_MS, PLANETS } from '@astro/contract';
import { castChart } from '../src/chart';
import { skyEvents } from '../src/sky';
import { arcBetween } from '../src/sky/angles';
import { birthAt } from './births';

export const POLAR_CIRCLE = 66.56;

const arcseconds = (expected, actual) => Math.abs(arcBetween(expected, actual)) * 3600;

/** For each birth of a positions fixture: its chart, and its errors in seconds of arc. */
export function positionErrors({ cases }) {
  return cases.map((expected) => {
    const chart = castChart(birthAt(expected.utc, expected.lat, expected.lon));
    const errors = PLANETS.map((planet) =>
      arcseconds(expected.longitudes[planet], chart.planets[planet].longitude),
    );
    return {
      expected,
      chart,
      planets: Math.max(...errors),
      ascendant: arcseconds(expected.ascendant, chart.ascendant.longitude),
      ayanamsa: arcseconds(expected.ayanamsa, chart.ayanamsa),
    };
  });
}

/** For each event of an events fixture: our error in minutes, infinite if we have no such event. */
export function eventErrors({ events }) {
  return events.map(({ utc, planet, type, to }) => {
    const at = Date.parse(utc);
    const ours = skyEvents({ start: at - DAY_MS, end: at + DAY_MS }, [planet]).find((event) =>
      event.type === 'ingress' ? event.to === to : type === `station-${event.turns}`,
    );
    return ours ? Math.abs(ours.at - at) / 60_000 : Infinity;
  });
}
