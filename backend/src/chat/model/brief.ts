import { DAY_MS, NAMES, PLANETS, SPHERES, type LocalDate, type Span } from '@astro/contract';
import {
  colourOn,
  houseFrom,
  nextGreenRun,
  periodsOn,
  saturnPhaseOf,
  skyOn,
  stretchesAhead,
  transitsOn,
  type BirthChart,
  type Forecast,
} from '@astro/jyotish';
import { wordsFor } from '@astro/readings';
import { LRUCache } from 'lru-cache';
import type { Member } from '../cast';
import type { Inquiry } from '../inquiry';
import { matchSection } from './match-brief';

const { planets, signs, nakshatras, spheres } = NAMES.en;

const WEEKDAY = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

const during = ({ from, to }: Span): string => `${from} to ${to}`;
const joined = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(', ');

function personLine({ label, relation, age }: Member): string {
  const who = relation === 'self' ? 'the user' : relation && relation !== 'other' && `the user's ${relation}`;
  return `${label}: ${joined(who, age !== undefined && `age ${age}`) || 'a partner in the match'}`;
}

function birthSection(chart: BirthChart, today: LocalDate): string {
  const { ascendant, moonRange } = chart;
  const { yogas } = wordsFor('en', today).text;
  const lines = PLANETS.map((planet) => {
    const { sign, nakshatra, dignity, retrograde } = chart.planets[planet];
    const notable = dignity === 'exalted' || dignity === 'debilitated' || dignity === 'own';
    return `${planets[planet]}: ${joined(
      signs[sign],
      ascendant && `house ${houseFrom(ascendant.sign, sign)}`,
      planet === 'moon' && nakshatras[nakshatra],
      notable && NAMES.en.dignities[dignity].toLowerCase(),
      retrograde && planet !== 'rahu' && planet !== 'ketu' && 'retrograde',
    )}`;
  });
  return [
    '# Birth chart of [P1] (sidereal, whole-sign houses)',
    ascendant
      ? `Ascendant: ${signs[ascendant.sign]}`
      : 'The birth time is unknown: no ascendant and no houses.',
    ...(moonRange && moonRange.signs.length > 1
      ? ['The Moon changed sign that day, so its sign is uncertain.']
      : []),
    ...lines,
    `Yogas: ${chart.yogas.map(({ key }) => yogas[key].name).join('; ') || 'none'}`,
  ].join('\n');
}

function periodSection(forecast: Forecast, date: LocalDate): string {
  const { major, sub, subSub } = periodsOn(forecast, date);
  const saturnPhase = saturnPhaseOf(forecast.chart.planets.moon.sign, skyOn(forecast, date).saturn.sign);
  const isSadeSati = saturnPhase !== 'kantaka' && saturnPhase !== 'ashtama';
  return [
    '# Running periods',
    // The first major period began before birth, and its start would only mislead.
    `Major: ${planets[major.lord]} until ${major.to}`,
    `Sub: ${planets[sub.lord]} until ${sub.to}`,
    `Sub-sub: ${planets[subSub.lord]} until ${subSub.to}`,
    saturnPhase ? `${isSadeSati ? 'Sade Sati' : 'Dhaiya'}: ${saturnPhase}` : 'No Sade Sati',
  ].join('\n');
}

/** One day for this chart: today in the brief, and any other through the tool. */
function daySection(forecast: Forecast, date: LocalDate): string {
  const weekday = WEEKDAY.format(Date.parse(date));
  const transits = transitsOn(forecast, date).map(
    ({ planet, sign, house, houseFromMoon, favourable, offsetBy, retrograde, movesOn }) =>
      `${planets[planet]}: ${joined(
        signs[sign],
        house !== null && `house ${house}`,
        `${houseFromMoon} from Moon`,
        favourable ? (offsetBy ? 'blocked' : 'helps') : offsetBy ? 'eased' : 'hinders',
        retrograde && planet !== 'rahu' && planet !== 'ketu' && 'retrograde',
        `until ${movesOn}`,
      )}`,
  );
  const colours = SPHERES.map((sphere) => `${spheres[sphere]} ${colourOn(forecast, sphere, date)}`);
  return [`# Transits on ${weekday} ${date}`, ...transits, `Colours: ${colours.join(', ')}`].join('\n');
}

export const otherDay = (forecast: Forecast, date: LocalDate): string =>
  `${periodSection(forecast, date)}\n${daySection(forecast, date)}`;

function yearSection(forecast: Forecast, today: LocalDate): string {
  const lines = SPHERES.map((sphere) => {
    const green = nextGreenRun(forecast, sphere, today);
    const { best, hardest } = stretchesAhead(forecast, sphere, today);
    return `${spheres[sphere]}: next green ${green ? during(green) : 'none'}; best ${best.map(during).join(', ')}; hardest ${during(hardest)}`;
  });
  return ['# The next 12 months (green is favourable, amber mixed, red calls for care)', ...lines].join('\n');
}

const remembered = new LRUCache<string, string>({ max: 2000, ttl: DAY_MS });

/** Reading a year takes longer than all the rest of a brief, and a day's questions share it. */
function timeSections(forecast: Forecast, today: LocalDate): string {
  const key = JSON.stringify([forecast.chart.birth, forecast.zone, today]);
  const sections =
    remembered.get(key) ??
    [
      periodSection(forecast, today),
      `Today is ${today}.\n${daySection(forecast, today)}`,
      yearSection(forecast, today),
    ].join('\n\n');
  remembered.set(key, sections);
  return sections;
}

/** The facts of one chart on one day. What changes least comes first, so that an endpoint can cache it. */
export function briefOf({ forecast, today }: Inquiry, cast: Member[], named: Member[]): string {
  const others = named.filter(({ chart }) => !chart);
  return [
    ['# People', ...cast.filter(({ chart }) => chart).map(personLine)].join('\n'),
    birthSection(forecast.chart, today),
    matchSection(cast),
    timeSections(forecast, today),
    others.length > 0 && ['# Also named; their charts are not given', ...others.map(personLine)].join('\n'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
