import { dayNumber, SPHERES, type Span } from '@astro/contract';
import { colourOfDay } from './colours';
import type { Forecast } from './forecast';
import { daysOf, runsOf, spanOf } from './runs';
import type { Watch } from './types';

interface WindowRule {
  isGood: (day: number) => boolean;
  leastDays: number;
}

function ruleOf(forecast: Forecast, { goal, topic }: Watch): WindowRule {
  const sphere = goal === 'purchase' ? 'finance' : goal === 'custom' && topic !== 'general' ? topic : null;
  if (sphere) return { isGood: (day) => colourOfDay(forecast, sphere, day) === 'green', leastDays: 1 };
  if (goal === 'risk') {
    return {
      isGood: (day) =>
        colourOfDay(forecast, 'investment', day) === 'green' &&
        colourOfDay(forecast, 'sudden_events', day) !== 'red',
      leastDays: 1,
    };
  }
  return {
    isGood: (day) =>
      SPHERES.filter((each) => colourOfDay(forecast, each, day) === 'green').length > SPHERES.length / 2,
    leastDays: 3,
  };
}

function* windowsOf({ isGood, leastDays }: WindowRule, span: Span): Generator<Span> {
  for (const run of runsOf(daysOf(span), isGood)) {
    if (run.value && run.last - run.first + 1 >= leastDays) yield spanOf(run);
  }
}

/** The runs of days that are good for a goal, cut off at the span's ends. */
export function windowsIn(forecast: Forecast, watch: Watch, span: Span): Span[] {
  return Array.from(windowsOf(ruleOf(forecast, watch), span));
}

/** The nearest window within the horizon, which starts today, unless the one last announced has yet to end. */
export function windowToAnnounce(
  forecast: Forecast,
  watch: Watch,
  horizon: Span,
  lastAnnounced: Span | null,
): Span | null {
  const rule = ruleOf(forecast, watch);
  if (lastAnnounced) {
    // It was cut off at the horizon of its day, so it runs on for as long as the days after it are good.
    const announcedEnd = dayNumber(lastAnnounced.to);
    let day = dayNumber(horizon.from);
    while (day > announcedEnd && rule.isGood(day)) day--;
    if (day <= announcedEnd) return null;
  }
  const [nearest] = windowsOf(rule, horizon);
  return nearest ?? null;
}
