import { dayNumber, PLANETS, type LocalDate, type Sphere } from '@astro/contract';
import { readSphere, type Finding, type Forecast, type SphereReading } from '@astro/jyotish';
import { inTurn, minorWording, toneOf, type Tone } from '../findings';
import type { LifeStage } from '../subject';
import type { Words } from '../words';
import { fitsColour } from './choice';

/** Every action rests on one day in four, so none can show for more than three days running. */
const REST_CYCLE = 4;
const MOST_FROM_FINDINGS = 2;
const FEWEST_ACTIONS = 2;

function actionList(sphere: Sphere, tone: Tone, stage: LifeStage, words: Words): string[] {
  const forMinor = minorWording(sphere, stage, words);
  return forMinor?.actions[tone] ?? PLANETS.map((planet) => words.text.actions[sphere][tone][planet]);
}

export function actionFor(finding: Finding, stage: LifeStage, words: Words): string {
  return inTurn(actionList(finding.sphere, toneOf(finding), stage, words), PLANETS.indexOf(finding.planet));
}

/** The actions of the strongest findings that fit the colour, and one more that changes daily. */
export function actionsOf(reading: SphereReading, day: number, stage: LifeStage, words: Words): string[] {
  const { sphere, colour, findings, score } = reading;
  const availableFor = (tone: Tone): string[] =>
    actionList(sphere, tone, stage, words).filter((_, place) => (day + place) % REST_CYCLE !== 0);
  const available = { helps: availableFor('helps'), hinders: availableFor('hinders') };

  const chosen = new Set<string>();
  for (const finding of findings) {
    if (chosen.size === MOST_FROM_FINDINGS) break;
    if (!fitsColour(finding, colour)) continue;
    const action = actionFor(finding, stage, words);
    if (available[toneOf(finding)].includes(action)) chosen.add(action);
  }

  do {
    const others = available[score >= 0 ? 'helps' : 'hinders'].filter((action) => !chosen.has(action));
    chosen.add(inTurn(others, day));
  } while (chosen.size < FEWEST_ACTIONS);
  return [...chosen];
}

/** Two or three things to do about a sphere on a date. */
export function actionsFor(
  forecast: Forecast,
  sphere: Sphere,
  date: LocalDate,
  stage: LifeStage,
  words: Words,
): string[] {
  return actionsOf(readSphere(forecast, sphere, date), dayNumber(date), stage, words);
}
