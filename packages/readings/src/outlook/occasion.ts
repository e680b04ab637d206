import type { LifeStage, LocalDate } from '@astro/contract';
import type { Forecast } from '@astro/jyotish';
import type { Words } from '../words';

/** Whose day is being written, and in what words. */
export interface Occasion {
  forecast: Forecast;
  date: LocalDate;
  /** The date's day number, by which wordings take turns. */
  day: number;
  stage: LifeStage;
  words: Words;
}
