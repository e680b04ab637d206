import { dayNumber, PLANETS, type LifeStage, type LocalDate, type Sphere } from '@astro/contract';
import { readSphere, type Finding, type Forecast, type SphereReading } from '@astro/jyotish';
import { inTurn, minorWording, toneOf, type Tone } from '../findings';
import type { Words } from '../words';
import { fitsColour } from './choice';

/** Every action rests on one day in four, so none can show for more than three days running. */
const REST_CYCLE = 4;
const FEWEST_ACTIONS = 2;

function actionList(sphere: Sphere, tone: Tone, stage: LifeStage, words: Words): string[] {
  const forMinor = minorWording(sphere, stage, words);
  return forMinor?.actions[tone] ?? PLANETS.map((planet) => words.text.actions[sphere][tone][planet]);
}

/** The actions that answer findings of one sphere, in their order and without repeats. */
function actionsAnswering(findings: Finding[], stage: LifeStage, words: Words): string[] {
  const actions = findings.map((finding) =>
    inTurn(actionList(finding.sphere, toneOf(finding), stage, words), PLANETS.indexOf(finding.planet)),
  );
  return [...new Set(actions)];
}

/** Two steps for one finding: its own, and that of the strongest finding on its side. */
export function stepsFor(
  finding: Finding,
  { findings }: SphereReading,
  stage: LifeStage,
  words: Words,
): string[] {
  const tone = toneOf(finding);
  const answers = actionsAnswering(
    [finding, ...findings.filter((other) => toneOf(other) === tone)],
    stage,
    words,
  );
  return [...new Set([...answers, ...actionList(finding.sphere, tone, stage, words)])].slice(
    0,
    FEWEST_ACTIONS,
  );
}

/** The action for what moved the colour or else weighs most, one for another finding, and one that changes daily. */
export function actionsOf(reading: SphereReading, day: number, stage: LifeStage, words: Words): string[] {
  const { sphere, colour, findings, score, shift } = reading;
  const availableFor = (tone: Tone): string[] =>
    actionList(sphere, tone, stage, words).filter((_, place) => (day + place) % REST_CYCLE !== 0);
  const available = { helps: availableFor('helps'), hinders: availableFor('hinders') };

  const fitting = [...(shift?.how === 'began' ? [shift.finding] : []), ...findings].filter((finding) =>
    fitsColour(finding, colour),
  );
  const [first, ...rest] = actionsAnswering(fitting, stage, words).filter(
    (action) => available.helps.includes(action) || available.hinders.includes(action),
  );
  const chosen = first ? [first] : [];
  // A child's lists are short, and three at a time would soon repeat.
  if (rest.length && stage !== 'minor') chosen.push(inTurn(rest, day));
  do {
    const others = available[score >= 0 ? 'helps' : 'hinders'].filter((action) => !chosen.includes(action));
    chosen.push(inTurn(others, day));
  } while (chosen.length < FEWEST_ACTIONS);
  return chosen;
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
