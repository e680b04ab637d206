import { addDays, daysBetween, type Colour, type MindAnswer, type Span, type Sphere } from '@astro/contract';
import {
  colourHoldsUntil,
  nextGreenRun,
  runsIn,
  stretchOf,
  type Finding,
  type SphereReading,
} from '@astro/jyotish';
import { causeOf, describeFinding, inTurn, plainReason, saySpan, toneOf } from '../findings';
import { followUpsFor } from '../reader/followUps';
import type { Words } from '../words';
import { stepsFor } from './actions';
import { evidenceFrom } from './choice';
import type { Occasion } from './occasion';
import { promptsFrom, type Prompt } from './prompts';
import { questionsAbout } from './questions';

export interface Prepared {
  question: string;
  answer: Omit<MindAnswer, 'threadId'>;
}

/** The catalogs call it "the next two weeks". */
const DAYS_AHEAD = 14;
const LASTING_DAYS = 3;
const FURTHEST_DAYS = 180;
const KINDS = { helps: ['whether', 'how'], hinders: ['why', 'when'] } as const;
type Kind = (typeof KINDS)[keyof typeof KINDS][number];

/** What the days ahead hold for a sphere. */
interface Ahead {
  colour: Colour;
  best: Span | null;
  hardest: Span | null;
}

function lookAhead(sphere: Sphere, { forecast, date }: Occasion): Ahead {
  const span = { from: date, to: addDays(date, DAYS_AHEAD - 1) };
  const red = runsIn(forecast, sphere, span).find(({ colour }) => colour === 'red');
  return {
    colour: stretchOf(forecast, sphere, span).colour,
    best: nextGreenRun(forecast, sphere, date),
    hardest: red ? { from: red.from, to: colourHoldsUntil(forecast, sphere, red.to) } : null,
  };
}

/** The first green run that lasts: one good day among many mixed ones is no turn for the better. */
function lastingRun(next: Span | null, sphere: Sphere, { forecast, date }: Occasion): Span | null {
  let run = next;
  while (run && daysBetween(run.from, run.to) + 1 < LASTING_DAYS) {
    if (daysBetween(date, run.to) > FURTHEST_DAYS) return null;
    run = nextGreenRun(forecast, sphere, addDays(run.to, 1));
  }
  return run;
}

function openingOf(kind: Kind, finding: Finding, { colour, best }: Ahead, occasion: Occasion): string {
  const { say, text } = occasion.words;
  const { openings } = text.questions;
  if (kind === 'whether') return openings.whether[colour];
  if (kind !== 'when') return say(openings[kind], { planet: finding.planet, date: finding.to });
  const turn = lastingRun(best, finding.sphere, occasion);
  return turn ? say(openings.when, { date: turn.from }) : openings.whenFar;
}

function bestDaysOf(best: Span | null, words: Words): string {
  const { questions } = words.text;
  if (!best) return questions.noBest;
  if (best.from > words.today) return saySpan(questions.best, best, words);
  return best.to === words.today ? questions.best.today : words.say(questions.best.now, { date: best.to });
}

function prepare({ finding, reading }: Prompt, kind: Kind, occasion: Occasion): Prepared {
  const { forecast, stage, words } = occasion;
  const { sphere, findings } = reading;
  const question = questionsAbout(sphere, stage, words)[kind];
  const { questions, answers } = words.text;
  const ahead = lookAhead(sphere, occasion);
  const against = findings.find(
    (other) =>
      toneOf(other) !== toneOf(finding) && other.planet !== finding.planet && other.planet !== 'moon',
  );
  const why = words.paragraph(
    plainReason(finding, stage, words),
    causeOf(finding, words),
    // The other openings have already given this date.
    (kind === 'whether' || kind === 'when') && words.say(questions.lasts, { date: finding.to }),
    against &&
      words.say(words.text.outlook.sides[toneOf(against)], { text: plainReason(against, stage, words) }),
  );

  const text = [
    `**${openingOf(kind, finding, ahead, occasion)}**`,
    why,
    words.paragraph(
      bestDaysOf(ahead.best, words),
      ahead.hardest && saySpan(questions.hardest, ahead.hardest, words),
    ),
    questions.steps,
    stepsFor(finding, reading, stage, words)
      .map((step) => `- ${step}`)
      .join('\n'),
    !forecast.chart.birth.timeKnown && answers.required.unknownTime,
    sphere === 'health' && answers.required.health,
  ]
    .filter(Boolean)
    .join('\n\n');
  const evidence = evidenceFrom([finding, ...(against ? [against] : []), ...findings]);
  return {
    question,
    answer: {
      text,
      followUps: followUpsFor(sphere, stage, words, [question]),
      evidence: evidence.map((each) => ({ text: describeFinding(each, words) })),
      topic: sphere,
    },
  };
}

/** "On your mind": four questions, each with its answer. */
export function prepareQuestions(readings: SphereReading[], occasion: Occasion): Prepared[] {
  return promptsFrom(readings, occasion.day).map((prompt, place) =>
    prepare(prompt, inTurn<Kind>(KINDS[toneOf(prompt.finding)], occasion.day + place), occasion),
  );
}
