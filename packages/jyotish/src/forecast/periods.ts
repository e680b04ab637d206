import { DAY_MS, dateAtOffset, dayNumber, recordOf, type LocalDate } from '@astro/contract';
import { periodsAt, type Period, type PeriodLevel } from '../chart';
import type { Forecast } from './forecast';
import type { DatedPeriod } from './types';

export const PERIOD_LEVELS: readonly PeriodLevel[] = ['major', 'sub', 'subSub'];

/** Periods are read on the birthplace's clock, so that their dates are the chart's wherever the user travels. */
export function runningPeriods(forecast: Forecast, day: number): Record<PeriodLevel, Period> {
  const { birth } = forecast.chart;
  const noon = Math.max(birth.instant, (day + 0.5) * DAY_MS - birth.utcOffsetSeconds * 1000);
  const last = forecast.lastPeriods;
  if (last && last.subSub.start <= noon && noon < last.subSub.end) return last;
  return (forecast.lastPeriods = periodsAt(forecast.chart, noon));
}

export function periodsOn(forecast: Forecast, date: LocalDate): Record<PeriodLevel, DatedPeriod> {
  const { instant, utcOffsetSeconds } = forecast.chart.birth;
  const periods = runningPeriods(forecast, dayNumber(date));
  return recordOf(PERIOD_LEVELS, (level) => {
    const { lord, start, end } = periods[level];
    // The first period's notional start lies before the birth.
    const from = dateAtOffset(Math.max(start, instant), utcOffsetSeconds);
    return { lord, from: from < date ? from : date, to: dateAtOffset(end, utcOffsetSeconds) };
  });
}
