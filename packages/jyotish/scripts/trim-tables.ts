// Writes src/sky/data/tables.json: the terms of astronomia's tables that matter at our accuracy.
// Run with `npx tsx packages/jyotish/scripts/trim-tables.ts`.
import { writeFileSync } from 'node:fs';
import elp from 'astronomia/data/elpMppDe';
import earth from 'astronomia/data/vsop87Dearth';
import jupiter from 'astronomia/data/vsop87Djupiter';
import mars from 'astronomia/data/vsop87Dmars';
import mercury from 'astronomia/data/vsop87Dmercury';
import saturn from 'astronomia/data/vsop87Dsaturn';
import venus from 'astronomia/data/vsop87Dvenus';
import { deltaT } from 'astronomia/deltat';

/** Rows that start with an amplitude, keyed by the power of time that multiplies them. */
type Series = Record<string, number[][]>;

/** The terms kept are those that matter within this many years of 2000. */
const YEARS = 110;
const SMALLEST_MOON_ARCSECONDS = 0.005;
/** Later values in astronomia are forecasts that the Earth did not follow. */
const DELTA_T_YEARS = { first: 1850, last: 2023 };

function trim(series: Series, longestTime: number, smallest: number, width: number): number[][] {
  return Object.entries(series)
    .map(([power, rows]) =>
      rows
        .filter(([amplitude = 0]) => Math.abs(amplitude) * longestTime ** Number(power) >= smallest)
        .flatMap((row) => row.slice(0, width).map((value) => Number(value.toPrecision(13)))),
    )
    .filter((terms, power, all) => terms.length > 0 || all.slice(power).some((later) => later.length > 0));
}

/** The limits are in radians and AU. They are finest for the bodies that come close to each other. */
function orbit({ L, B, R }: Record<'L' | 'B' | 'R', Series>, angle: number, distance: number) {
  return {
    longitude: trim(L, YEARS / 1000, angle, 3),
    // Latitude barely reaches a geocentric longitude.
    latitude: trim(B, YEARS / 1000, 3e-7, 3),
    radius: trim(R, YEARS / 1000, distance, 3),
  };
}

const tables = {
  source: 'VSOP87D, ELP/MPP02 and Delta-T from astronomia (MIT), cut by scripts/trim-tables.ts',
  orbits: {
    earth: orbit(earth, 5e-9, 5e-9),
    mercury: orbit(mercury, 3e-8, 1e-8),
    venus: orbit(venus, 1e-8, 1e-8),
    mars: orbit(mars, 1e-8, 2e-8),
    jupiter: orbit(jupiter, 1e-8, 5e-7),
    saturn: orbit(saturn, 1e-8, 2e-6),
  },
  moon: { meanLongitude: elp.W1, longitude: trim(elp.L, YEARS / 100, SMALLEST_MOON_ARCSECONDS, 4) },
  deltaT: {
    firstYear: DELTA_T_YEARS.first,
    seconds: Array.from({ length: DELTA_T_YEARS.last - DELTA_T_YEARS.first + 1 }, (_, index) =>
      Number(deltaT(DELTA_T_YEARS.first + index).toFixed(2)),
    ),
  },
};

writeFileSync(new URL('../src/sky/data/tables.json', import.meta.url), `${JSON.stringify(tables)}\n`);
