import { addDays, daysBetween, type MindAnswer, type Span } from '@astro/contract';
import { nextGreenRun, runsIn, stretchOf, type Finding, type SphereReading } from '@astro/jyotish';
import { causeOf, describeFinding, inTurn, plainReason, saySpan, toneOf } from '../findings';
import { followUpsFor } from '../reader';
import { actionFor, actionsOf } from './actions';
import { evidenceFrom, firstOfEach, fitsColour } from './choice';
import type { Occasion } from './occasion';
import { questionsAbout } from './questions';

export interface Prepared {
  question: string;
  answer: Omit<MindAnswer, 'threadId'>;
}

/** A transit worth asking about, in the sphere that it touches. */
interface Prompt {
  finding: Finding;
  reading: SphereReading;
}

const QUESTIONS = 4;
/** The catalogs call it "the next two weeks". */
const DAYS_AHEAD = 14;
const KINDS = { helps: ['whether', 'how'], hinders: ['why', 'when'] } as const;
type Kind = (typeof KINDS)[keyof typeof KINDS][number];

/** The strongest transits, each in a sphere of its own and, as far as they go, of a planet of its own. */
function promptsFrom(readings: SphereReading[]): Prompt[] {
  const all = readings
    .flatMap((reading) => reading.findings.map((finding) => ({ finding, reading })))
    .sort((a, b) => Math.abs(b.finding.weight) - Math.abs(a.finding.weight));
  // The Moon is gone too soon to be on anyone's mind, and a question must not quarrel with its sphere's colour.
  const transits = all.filter(
    ({ finding, reading }) =>
      finding.kind !== 'period' && finding.planet !== 'moon' && fitsColour(finding, reading.colour),
  );
  const varied: Prompt[] = [];
  for (const prompt of transits) {
    const { planet, sphere } = prompt.finding;
    if (varied.every(({ finding }) => finding.planet !== planet && finding.sphere !== sphere))
      varied.push(prompt);
  }
  return firstOfEach([...varied, ...transits, ...all], ({ reading }) => reading).slice(0, QUESTIONS);
}

function openingOf(kind: Kind, finding: Finding, ahead: Span, { forecast, words }: Occasion): string {
  const { openings } = words.text.questions;
  if (kind === 'whether') return openings.whether[stretchOf(forecast, finding.sphere, ahead).colour];
  return words.say(openings[kind], { planet: finding.planet, date: finding.to });
}

function timingOf({ sphere }: Finding, ahead: Span, { forecast, words }: Occasion): string {
  const { questions } = words.text;
  const runs = runsIn(forecast, sphere, ahead).sort(
    (a, b) => daysBetween(b.from, b.to) - daysBetween(a.from, a.to),
  );
  const best = runs.find(({ colour }) => colour === 'green') ?? nextGreenRun(forecast, sphere, ahead.to);
  const hardest = runs.find(({ colour }) => colour === 'red');
  return words.paragraph(
    best ? saySpan(questions.best, best, words) : questions.noBest,
    hardest && saySpan(questions.hardest, hardest, words),
  );
}

function prepare({ finding, reading }: Prompt, kind: Kind, occasion: Occasion, closing: string[]): Prepared {
  const { date, day, stage, words } = occasion;
  const { sphere, findings } = reading;
  const question = questionsAbout(sphere, stage, words)[kind];
  const ahead = { from: date, to: addDays(date, DAYS_AHEAD - 1) };
  const against = findings.find(
    (other) =>
      toneOf(other) !== toneOf(finding) && other.planet !== finding.planet && other.planet !== 'moon',
  );
  const why = words.paragraph(
    plainReason(finding, stage, words),
    causeOf(finding, words),
    against &&
      words.say(words.text.outlook.sides[toneOf(against)], { text: plainReason(against, stage, words) }),
  );
  const steps = [...new Set([actionFor(finding, stage, words), ...actionsOf(reading, day, stage, words)])];

  const text = [
    `**${openingOf(kind, finding, ahead, occasion)}**`,
    why,
    timingOf(finding, ahead, occasion),
    words.text.questions.steps,
    steps
      .slice(0, 2)
      .map((step) => `- ${step}`)
      .join('\n'),
    ...closing,
  ].join('\n\n');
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
  return promptsFrom(readings).map((prompt, place) =>
    prepare(prompt, inTurn<Kind>(KINDS[toneOf(prompt.finding)], occasion.day + place), occasion, []),
  );
}
