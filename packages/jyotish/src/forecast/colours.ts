import { dayNumber, SPHERES, type Colour, type LocalDate, type Topic } from '@astro/contract';
import { readDay, type Forecast } from './forecast';
import { SPHERE_RULES, WEIGHTS } from './weights';

/** A day's sum, rescaled so that every topic is green from 1 and red below −1. */
export function scoreOfDay(forecast: Forecast, topic: Topic, day: number): number {
  if (topic === 'general') {
    const total = SPHERES.reduce((sum, sphere) => sum + scoreOfDay(forecast, sphere, day), 0);
    return (total / SPHERES.length) * WEIGHTS.general;
  }
  const rule = SPHERE_RULES[topic];
  const [red, green] = forecast.chart.ascendant ? rule.bounds : rule.moonOnlyBounds;
  const sum = readDay(forecast, day).sums[SPHERES.indexOf(topic)]!;
  return (2 * sum - green - red) / (green - red);
}

export function colourOf(score: number): Colour {
  if (score >= 1) return 'green';
  return score < -1 ? 'red' : 'amber';
}

export function colourOfDay(forecast: Forecast, topic: Topic, day: number): Colour {
  return colourOf(scoreOfDay(forecast, topic, day));
}

export function colourOn(forecast: Forecast, topic: Topic, date: LocalDate): Colour {
  return colourOfDay(forecast, topic, dayNumber(date));
}
