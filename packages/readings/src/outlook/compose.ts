import {
  dayNumber,
  lifeStageOf,
  SPHERES,
  type DailyOutlook,
  type Language,
  type LocalDate,
} from '@astro/contract';
import { readSphere, themeOn, type BirthChart, type Forecast } from '@astro/jyotish';
import type { Subject } from '../subject';
import { wordsFor, type Words } from '../words';
import { describeYoga } from '../yogas';
import { headlineFor } from './headline';
import { prepareQuestions, type Prepared } from './mind';
import { describeSpheres } from './spheres';
import { describeTheme } from './theme';
import { describeTransits } from './transits';

/** An outlook without the ids that the backend gives it. */
export type ComposedOutlook = Omit<DailyOutlook, 'profileId' | 'revision' | 'mindAnswers'> & {
  mindAnswers: Prepared['answer'][];
};

export interface OutlookRequest {
  forecast: Forecast;
  date: LocalDate;
  subject: Subject;
  language: Language;
}

function notesFor({ name, relation }: Subject, { moonRange, planets }: BirthChart, words: Words): string[] {
  const { notes } = words.text.outlook;
  const lines = relation === 'self' ? [] : [words.say(notes.whose, { name })];
  if (!moonRange) return lines;
  const { sign, nakshatra } = planets.moon;
  lines.push(notes.unknownTime);
  if (moonRange.signs.length > 1) lines.push(words.say(notes.uncertainSign, { sign }));
  if (moonRange.nakshatras.length > 1) lines.push(words.say(notes.uncertainStar, { nakshatra }));
  return lines;
}

/** A whole day's outlook. The same request always gives the same one. */
export function composeOutlook({ forecast, date, subject, language }: OutlookRequest): ComposedOutlook {
  const words = wordsFor(language, date);
  const stage = lifeStageOf(subject.age);
  const occasion = { forecast, date, day: dayNumber(date), stage, words };
  const readings = SPHERES.map((sphere) => readSphere(forecast, sphere, date));
  const prepared = prepareQuestions(readings, occasion);
  const theme = themeOn(forecast, date);

  return {
    date,
    language,
    headline: headlineFor(readings, occasion),
    notes: notesFor(subject, forecast.chart, words),
    spheres: describeSpheres(readings, occasion),
    mindQuestions: prepared.map(({ question }) => question),
    mindAnswers: prepared.map(({ answer }) => answer),
    theme: { from: theme.from, to: theme.to, ...describeTheme(theme, stage, words) },
    yogas: forecast.chart.yogas.map((yoga) => ({
      ...describeYoga(yoga, words),
      awake: [theme.major, theme.sub].some(({ lord }) => yoga.planets.includes(lord)),
    })),
    transits: describeTransits(occasion),
  };
}
