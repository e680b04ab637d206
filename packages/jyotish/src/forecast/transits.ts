import {
  dateInZone,
  dayNumber,
  overlapOf,
  PLANETS,
  type Instant,
  type LocalDate,
  type Planet,
  type Span,
} from '@astro/contract';
import { saturnPhaseOf } from '../chart';
import { houseFrom, skyAt, stayAround, type Stay } from '../sky';
import { noonOf } from './almanac';
import type { Forecast } from './forecast';
import { gocharaOf, isGoodHouse } from './gochara';
import { periodsOn } from './periods';
import type { Standing, Theme, TransitReading } from './types';

function standingIn(
  { chart, zone }: Forecast,
  planet: Planet,
  { sign, start, end }: Stay,
  degree: number,
): Standing {
  const houseFromMoon = houseFrom(chart.planets.moon.sign, sign);
  return {
    sign,
    degree,
    house: chart.ascendant && houseFrom(chart.ascendant.sign, sign),
    houseFromMoon,
    favourable: isGoodHouse(planet, houseFromMoon),
    entered: dateInZone(start, zone),
    movesOn: dateInZone(end, zone),
  };
}

/** Far enough from an ingress to be in the other sign beyond doubt. */
const ACROSS_INGRESS_MS = 10 * 60_000;

function standingAt(forecast: Forecast, planet: Planet, instant: Instant): Standing {
  return standingIn(forecast, planet, stayAround(planet, instant), skyAt(instant)[planet].degree);
}

function transitOf(forecast: Forecast, planet: Planet, date: LocalDate): TransitReading {
  const { instant, sky } = noonOf(forecast.zone, dayNumber(date));
  const stay = stayAround(planet, instant);
  const noon = standingIn(forecast, planet, stay, sky[planet].degree);

  let change: TransitReading['change'] = null;
  if (noon.entered === date) {
    change = {
      at: stay.start,
      before: standingAt(forecast, planet, stay.start - ACROSS_INGRESS_MS),
      after: noon,
    };
  } else if (noon.movesOn === date) {
    change = {
      at: stay.end,
      before: noon,
      after: standingAt(forecast, planet, stay.end + ACROSS_INGRESS_MS),
    };
  }
  const { offsetBy } = gocharaOf(forecast.chart.planets.moon.sign, sky)(planet);
  return { ...noon, planet, retrograde: sky[planet].retrograde, offsetBy, change };
}

export function transitsOn(forecast: Forecast, date: LocalDate): TransitReading[] {
  return PLANETS.map((planet) => transitOf(forecast, planet, date));
}

export function themeOn(forecast: Forecast, date: LocalDate): Theme {
  const periods = periodsOn(forecast, date);
  const jupiter = transitOf(forecast, 'jupiter', date);
  const saturn = transitOf(forecast, 'saturn', date);
  return {
    ...periods,
    jupiter,
    saturn,
    saturnPhase: saturnPhaseOf(forecast.chart.planets.moon.sign, saturn.sign),
    ...[jupiter, saturn].reduce<Span>(
      (span, { entered, movesOn }) => overlapOf(span, { from: entered, to: movesOn }),
      periods.subSub,
    ),
  };
}
