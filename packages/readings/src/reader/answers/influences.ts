import { SPHERES, type Colour, type LocalDate, type Span } from '@astro/contract';
import { findingsOver, stretchOf, type Finding } from '@astro/jyotish';
import { causeOf, describeFinding, plainReason, saySpan, toneOf, type Tone } from '../../findings';
import { actionsFor } from '../../outlook/actions';
import { suitsAge } from '../followUps';
import { alreadySaid, bullets, freshFirst, type Asking, type Paragraph } from './asking';
import { promiseOf } from './natal';

/** A span's colour for the topic, and the findings behind it: `main` point its way, `against` the other. */
export interface Influences {
  span: Span;
  colour: Colour;
  main: Finding[];
  against: Finding[];
}

export function influencesOver(span: Span, { forecast, sense }: Asking, side?: Tone): Influences {
  const { colour, score } = stretchOf(forecast, sense.topic, span);
  const findings = findingsOver(forecast, sense.topic, span);
  const tone = side ?? (score >= 0 ? 'helps' : 'hinders');
  const main = findings.filter((finding) => toneOf(finding) === tone);
  if (main.length === 0) return { span, colour, main: findings, against: [] };
  return { span, colour, main, against: findings.filter((finding) => toneOf(finding) !== tone) };
}

/** The findings that an answer names: the strongest not yet told, each of another planet, and one from the other side. */
export function chosen(
  { main, against }: Influences,
  count: number,
  asking: Asking,
): { told: Finding[]; contrary?: Finding } {
  const told: Finding[] = [];
  const isNew = ({ planet }: Finding): boolean => told.every((other) => other.planet !== planet);
  const fresh = (findings: Finding[]): Finding[] =>
    freshFirst(asking, findings, (finding) => causeOf(finding, asking.words));
  // "Why?" is owed the strongest cause, even if it has been told.
  const ranked =
    asking.sense.kind === 'why' ? [...main.slice(0, 1), ...fresh(main)] : fresh(main.slice(0, 4));
  for (const finding of ranked) if (told.length < count && isNew(finding)) told.push(finding);
  return { told, contrary: fresh(against.slice(0, 3)).find(isNew) };
}

export function evidenceOf(influences: Influences, asking: Asking): string[] {
  const { told, contrary } = chosen(influences, 2, asking);
  const findings = new Set([
    ...told,
    ...(contrary ? [contrary] : []),
    ...influences.main,
    ...influences.against,
  ]);
  return [...findings].slice(0, 4).map((finding) => describeFinding(finding, asking.words));
}

// The dot of a German ordinal ("7. Haus") ends no sentence.
const FIRST_STOP = /[.।](?! Haus\b| Zeichen\b)(?=\s+\D|$)|。|$/;

/** The astrology of a finding, with its dates inside its first sentence, then what it means in daily life. */
export function explain(finding: Finding, { stage, today, words }: Asking): string {
  const { dated } = words.text.answers;
  const cause = causeOf(finding, words);
  const stop = cause.search(FIRST_STOP);
  const text = cause.slice(0, stop);
  const first =
    finding.from < today && today <= finding.to
      ? words.say(dated.running, { text, date: finding.to })
      : saySpan(dated, finding, words, { text });
  return words.paragraph(first + cause.slice(stop), plainReason(finding, stage, words));
}

export function contraryLine(finding: Finding | undefined, asking: Asking): string | undefined {
  const { say, text } = asking.words;
  return finding && say(text.answers.against[toneOf(finding)], { text: explain(finding, asking) });
}

/** The birth chart's promise, once in a thread. */
export function promiseOnce(asking: Asking): Paragraph {
  const { topic } = asking.sense;
  if (topic === 'general' || !suitsAge(topic, asking.stage)) return null;
  const promise = promiseOf(topic, asking);
  return !alreadySaid(asking, promise) && promise;
}

/** For a question about life in general, the spheres that stand out. */
export function standouts(span: Span, { forecast, sense, stage, words }: Asking): Paragraph {
  if (sense.matter !== 'general') return null;
  const ranked = SPHERES.filter((sphere) => sphere !== 'sudden_events' && suitsAge(sphere, stage))
    .map((sphere) => ({ sphere, ...stretchOf(forecast, sphere, span) }))
    .sort((a, b) => Math.abs(b.score) - Math.abs(a.score));
  return words.paragraph(
    ...(['green', 'red'] as const).map((colour) => {
      const spheres = ranked.filter((each) => each.colour === colour).map(({ sphere }) => sphere);
      return (
        spheres.length > 0 &&
        words.say(words.text.answers.standouts[colour], { spheres: spheres.slice(0, 2) })
      );
    }),
  );
}

/** A heading and its steps: the matter's own advice first, then what answers the sky of that date. */
export function steps({ main }: Influences, date: LocalDate, count: number, asking: Asking): Paragraph[] {
  const { forecast, sense, stage, today, words } = asking;
  const { answers } = words.text;
  const advice: Partial<Record<string, string>> = answers.advice;
  const spheres = new Set(sense.topic === 'general' ? main.map(({ sphere }) => sphere) : [sense.topic]);
  const [first = [], ...others] = [...spheres]
    .slice(0, count)
    .map((sphere) => actionsFor(forecast, sphere, date, stage, words));
  const actions = [...first.slice(0, 1), ...others.flatMap((each) => each.slice(0, 1)), ...first.slice(1)];
  const own =
    stage === 'minor' && !['exam', 'treatment'].includes(sense.matter) ? undefined : advice[sense.matter];
  const lines = freshFirst(asking, own ? [own, ...actions] : actions, (line) => line).slice(0, count);
  return [date > today && !own ? answers.steps.then : answers.steps.now, bullets(lines)];
}
