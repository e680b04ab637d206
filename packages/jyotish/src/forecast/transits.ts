import { dayNumber, overlapOf, PLANETS, type LocalDate, type Planet, type Span } from '@astro/contract';
import { saturnPhaseOf } from '../chart';
import { houseFrom } from '../sky';
import { passageOf, type Position } from './almanac';
import { skyOn, type Forecast } from './forecast';
import { gocharaOf, isGoodHouse } from './gochara';
import { periodsOn } from './periods';
import type { Standing, Theme, TransitReading } from './types';

function transitOf(forecast: Forecast, planet: Planet, date: LocalDate): TransitReading {
  const { ascendant, planets } = forecast.chart;
  const sky = skyOn(forecast, date);
  const { noon, change } = passageOf(forecast.zone, dayNumber(date), planet);

  function standingAt(position: Position): Standing {
    const houseFromMoon = houseFrom(planets.moon.sign, position.sign);
    const house = ascendant && houseFrom(ascendant.sign, position.sign);
    return { ...position, house, houseFromMoon, favourable: isGoodHouse(planet, houseFromMoon) };
  }

  return {
    ...standingAt(noon),
    planet,
    retrograde: sky[planet].retrograde,
    offsetBy: gocharaOf(planets.moon.sign, sky)(planet).offsetBy,
    change: change && { at: change.at, before: standingAt(change.before), after: standingAt(change.after) },
  };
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
