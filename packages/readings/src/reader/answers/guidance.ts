import { addDays, daysBetween, type Span } from '@astro/contract';
import { nextGreenRun, runsIn, stretchesAhead, stretchOf, type Stretch } from '@astro/jyotish';
import { saySpan } from '../../findings';
import type { AskedKind, Matter } from '../types';
import { alreadySaid, bold, bullets, type Asking, type Draft, type Paragraph } from './asking';
import {
  chosen,
  contraryLine,
  evidenceOf,
  explain,
  influencesOver,
  promiseOnce,
  standouts,
  steps,
  type Influences,
} from './influences';

/** How far a question that names no time looks: a decision is about these days, a hope about the season. */
const DAYS_MEANT: Partial<Record<AskedKind, number>> = { will: 90, worry: 90, outlook: 30 };
const USUAL_DAYS = 14;
/** In a span this long, a few good days mean less than its best stretch. */
const SEASON_DAYS = 120;

/** Decisions on which we give no lean. */
const NOT_FOR_A_CHART: readonly Matter[] = ['separation', 'legal', 'windfall', 'children'];

const lengthOf = ({ from, to }: Span): number => daysBetween(from, to) + 1;
const overlap = (a: Span, b: Span): boolean => a.from <= b.to && b.from <= a.to;

function minorMatter({ sense, stage, words }: Asking): string | undefined {
  const matters: Partial<Record<string, string>> = words.text.answers.minor.matters;
  return stage === 'minor' ? matters[sense.topic] : undefined;
}

function matterOf(asking: Asking): string {
  const { sense, stage, words } = asking;
  const grownUp = stage === 'minor' && sense.matter === 'children';
  return minorMatter(asking) ?? words.text.answers.matters[grownUp ? 'family' : sense.matter];
}

function noLean({ sense, words }: Asking): string | false {
  const { leads } = words.text.answers;
  return sense.topic === 'health' || (sense.theirs && sense.touchesHealth)
    ? leads.health
    : NOT_FOR_A_CHART.includes(sense.matter) && leads.notForChart;
}

/** The lead in bold, and the time that was understood. */
function opening(lead: string, asking: Asking, after?: Paragraph): Paragraph[] {
  const { sense, today, words } = asking;
  const { answers } = words.text;
  const isToday = sense.span?.from === today && sense.span.to === today;
  return [
    minorMatter(asking) &&
      (sense.matter !== sense.topic || sense.kind !== 'outlook') &&
      !alreadySaid(asking, answers.minor.note) &&
      answers.minor.note,
    words.paragraph(
      bold(lead),
      sense.span && !isToday && saySpan(answers.reading, sense.span, words),
      sense.ambiguousDate && answers.ambiguousDate,
      after,
    ),
  ];
}

/** The run of a colour that counts most in the span, by its depth and its length. */
function foremostRun(colour: 'green' | 'red', span: Span, { forecast, sense }: Asking): Stretch | undefined {
  if (lengthOf(span) >= SEASON_DAYS) {
    const { best, hardest } = stretchesAhead(forecast, sense.topic, span.from);
    const stretch = (colour === 'green' ? best : [hardest]).find(({ to }) => to <= span.to);
    if (stretch) return stretch;
  }
  const force = (run: Stretch): number => Math.abs(run.score) * lengthOf(run);
  return runsIn(forecast, sense.topic, span)
    .filter((run) => run.colour === colour)
    .sort((a, b) => force(b) - force(a))[0];
}

function windowsAround({ span, colour }: Influences, asking: Asking): string {
  const { forecast, sense, words } = asking;
  const { windows } = words.text.answers;
  const next = nextGreenRun(forecast, sense.topic, span.from);
  const good = foremostRun('green', span, asking);
  const hard = foremostRun('red', span, asking);
  const isPart = (run: Span | undefined): run is Span => run !== undefined && lengthOf(run) < lengthOf(span);
  return words.paragraph(
    isPart(good) && saySpan(windows.good, good, words),
    isPart(hard) && saySpan(windows.hard, hard, words),
    next && !good && saySpan(windows.next, next, words),
    next &&
      good &&
      !isPart(good) &&
      colour === 'green' &&
      next.to > span.from &&
      words.say(windows.holds, { date: next.to }),
  );
}

/** Should I, will I, how is it going, why and what to do: each reads one span, and orders its answer its own way. */
export function readSpan(kind: Exclude<AskedKind, 'when' | 'caution' | 'nature'>, asking: Asking): Draft {
  const { forecast, sense, today, words } = asking;
  const usual = { from: today, to: addDays(today, (DAYS_MEANT[kind] ?? USUAL_DAYS) - 1) };
  const span = sense.explains ? windowAsked(sense.explains, asking) : (sense.span ?? usual);
  // Whoever asks why, or fears something, wants to know what weighs on them.
  const seeksStrain =
    (kind === 'why' || kind === 'worry') && stretchOf(forecast, sense.topic, span).colour !== 'green';
  const influences = influencesOver(span, asking, seeksStrain ? 'hinders' : undefined);

  function write(): Paragraph[] {
    const { leads, remedies } = words.text.answers;
    const isPast = span.to < today;
    const { told, contrary } = chosen(influences, 2, asking);
    const planet = told[0]?.planet ?? 'moon';
    const declined = kind === 'should' && noLean(asking);
    const leaning = isPast ? 'past' : kind === 'should' && minorMatter(asking) ? 'outlook' : kind;
    const lead =
      declined || words.say(leads[leaning][influences.colour], { matter: matterOf(asking), planet });
    const named = sense.explains ? { ...asking, sense: { ...sense, span } } : asking;
    const start = opening(lead, named, !isPast && kind !== 'should' && standouts(span, asking));
    const causes = told.map((finding) => explain(finding, asking));
    const otherSide = contraryLine(contrary, asking);
    if (isPast) return [...start, bullets(causes), otherSide];

    // Dates beside a decision that we leave alone would be a lean after all.
    const windows = !declined && !sense.explains && windowsAround(influences, asking);
    if (kind === 'why') return [...start, bullets(causes), otherSide, promiseOnce(asking), windows];
    if (kind === 'what_to_do') {
      const firstTime = asking.earlier.every((before) => before.kind !== kind);
      return [
        ...start,
        ...steps(influences, span.from, 4, asking),
        causes[0],
        windows,
        firstTime && sense.wantsRemedy && remedies,
      ];
    }
    // A day's answer rests on the day's sky; a longer one begins from the birth chart.
    const promise = lengthOf(span) > 7 && promiseOnce(asking);
    const second =
      influences.colour === 'amber' ? (otherSide ?? causes[1]) : !promise && (causes[1] ?? otherSide);
    return [
      ...start,
      words.paragraph(causes[0], second),
      promise,
      windows,
      ...steps(influences, span.from, 2, asking),
    ];
  }

  return { evidence: evidenceOf(influences, asking), write };
}

/** The best or hardest time within the span that was named, or else in the year ahead. */
export function windowAsked(kind: 'when' | 'caution', asking: Asking): Span {
  const { forecast, sense, today } = asking;
  if (sense.span) {
    const runs = runsIn(forecast, sense.topic, sense.span).sort((a, b) => b.score - a.score);
    const extreme = kind === 'when' ? runs[0] : runs.at(-1);
    return foremostRun(kind === 'when' ? 'green' : 'red', sense.span, asking) ?? extreme ?? sense.span;
  }
  const { best, hardest } = stretchesAhead(forecast, sense.topic, today);
  return (kind === 'when' && best[0]) || hardest;
}

export function findWindow(kind: 'when' | 'caution', asking: Asking): Draft {
  const { forecast, sense, today, words } = asking;
  const span = windowAsked(kind, asking);
  const influences = influencesOver(span, asking, kind === 'when' ? 'helps' : 'hinders');

  function otherWindows(): Paragraph[] {
    const { windows } = words.text.answers;
    if (sense.span) return [];
    const { best } = stretchesAhead(forecast, sense.topic, today);
    if (kind === 'caution') return best.slice(0, 1).map((stretch) => saySpan(windows.good, stretch, words));
    const next = nextGreenRun(forecast, sense.topic, today);
    const sooner = next && next.to < span.from ? next : null;
    const second = best
      .slice(1)
      .find((stretch) => stretch.colour === 'green' && !(sooner && overlap(stretch, sooner)));
    return [
      sooner &&
        (sooner.from === today
          ? words.say(windows.already, { date: sooner.to })
          : saySpan(windows.next, sooner, words)),
      second && saySpan(windows.also, second, words),
      asking.earlier.every((before) => before.kind !== 'when') && windows.yearAhead,
    ];
  }

  function write(): Paragraph[] {
    const { windows } = words.text.answers;
    const lead = saySpan(kind === 'when' ? windows.best : windows.hardest, span, words, {
      matter: matterOf(asking),
    });
    const tempered =
      kind === 'when'
        ? influences.colour !== 'green' && windows.modest
        : influences.colour !== 'red' && windows.mild;
    const promise = kind === 'when' && promiseOnce(asking);
    const { told } = chosen(influences, promise ? 1 : 2, asking);
    return [
      ...opening(lead, asking, tempered),
      words.paragraph(...told.map((finding) => explain(finding, asking))),
      promise,
      words.paragraph(...otherWindows()),
      ...steps(influences, span.from, promise ? 1 : 2, asking),
    ];
  }

  return { evidence: evidenceOf(influences, asking), write };
}
