import type { Koota } from '@astro/contract';
import { forecastFor, stretchOf } from '@astro/jyotish';
import { literally } from '../safety';
import type { MatchAspect, MatchPartner } from '../types';
import { fingerprint, tokensOf } from '../understanding/tokens';
import { bold, bullets, freshFirst, type Asking, type Draft, type Paragraph } from './asking';
import { describeChart, manglikState } from './chartFacts';
import { findWindow, readSpan, windowAsked } from './guidance';

type Factor = MatchPartner['result']['factors'][number];

/** The partners whom a text names, by their whole name or else its first word. */
function namedIn(text: string, partners: readonly MatchPartner[]): MatchPartner[] {
  const padded = ` ${fingerprint(text)} `;
  const by = (part: (name: string) => string | undefined): MatchPartner[] =>
    partners.filter(({ name }) => padded.includes(` ${part(name)} `));
  const whole = by(fingerprint);
  return whole.length > 0 ? whole : by((name) => tokensOf(name)[0]);
}

/** Those whom the question names, or else the last question that named any, best first. A comparison needs at least two. */
function partnersMeant(
  { question, history, sense }: Asking,
  partners: readonly MatchPartner[],
): MatchPartner[] {
  const before =
    history.findLast(({ role, text }) => role === 'user' && namedIn(text, partners).length > 0)?.text ?? '';
  const choices =
    sense.matchAspect === 'best'
      ? [namedIn(question, partners)].filter(({ length }) => length > 1)
      : [namedIn(question, partners), namedIn(before, partners)];
  return (choices.find(({ length }) => length > 0) ?? partners).toSorted(
    (a, b) => b.result.points - a.result.points,
  );
}

/** Evidence is plain text, so it takes names as they are; the answer is Markdown. */
type Naming = (name: string) => string;
const plain: Naming = (name) => name;

function scoreLine({ name, result }: MatchPartner, { words }: Asking, show: Naming = literally): string {
  return words.say(words.text.answers.match.score, {
    name: show(name),
    points: result.points,
    verdict: result.verdict,
  });
}

function factorLine(
  partner: MatchPartner,
  { name: factor, plainName, points, maxPoints }: Factor,
  { words }: Asking,
  show: Naming = literally,
): string {
  return words.say(words.text.answers.match.factor, {
    name: show(partner.name),
    factor,
    plainName,
    points,
    maxPoints,
  });
}

/** Best first; of equal scores, the weightier factor is the more telling at either end. */
function rankedFactors({ result }: MatchPartner): Factor[] {
  const telling = ({ score, maxPoints }: Factor): number => (score - 50) * (100 + maxPoints);
  return result.factors.toSorted((a, b) => telling(b) - telling(a));
}

function overall(partners: MatchPartner[], asking: Asking): Paragraph[] {
  const { words } = asking;
  const { match } = words.text.answers;
  const [first, ...others] = partners as [MatchPartner, ...MatchPartner[]];
  const factors = rankedFactors(first);
  const remark = (sentence: string, factor: Factor | undefined): string | undefined =>
    factor && words.say(sentence, { factor: factor.name, plainName: factor.plainName });
  const level = partners
    .filter(({ result }) => result.points === first.result.points)
    .map(({ name }) => literally(name));
  const lead =
    level.length > 1
      ? words.say(match.tie, { names: level })
      : words.say(match.best, { name: literally(first.name) });
  return [
    others.length > 0 ? bold(lead) : bold(scoreLine(first, asking)),
    others.length > 0 && bullets(partners.map((partner) => scoreLine(partner, asking))),
    words.paragraph(
      others.length > 0 && words.say(match.closer, { name: literally(first.name) }),
      remark(match.strongest, factors[0]),
      remark(
        match.weakest,
        factors.findLast(({ score }) => score < 100),
      ),
    ),
    bullets([...first.result.alignments.slice(0, 1), ...first.result.cautions.slice(0, 1)].map(literally)),
    match.closing,
  ];
}

function oneSide(side: 'strengths' | 'cautions', partners: MatchPartner[], asking: Asking): Paragraph[] {
  const { say, paragraph, text } = asking.words;
  const each = Math.ceil(3 / partners.length);
  return partners.flatMap((partner) => {
    const { alignments, cautions } = partner.result;
    const factors = rankedFactors(partner);
    const telling =
      side === 'strengths'
        ? factors.filter(({ score }) => score >= 50)
        : factors.filter(({ score }) => score < 50).reverse();
    const lines = [
      ...(side === 'strengths' ? alignments : cautions).map(literally),
      ...telling.map((factor) => paragraph(factorLine(partner, factor, asking), factor.meaning)),
    ];
    const lead =
      side === 'cautions' && lines.length === 0 ? text.answers.match.noCautions : text.answers.match[side];
    return [
      bold(say(lead, { name: literally(partner.name) })),
      bullets(freshFirst(asking, lines, plain).slice(0, each)),
    ];
  });
}

function oneFactor(koota: Koota, partners: MatchPartner[], asking: Asking): Paragraph[] {
  const { match, answers } = asking.words.text;
  const { name, meaning } = match.factors[koota];
  return [
    ...partners.flatMap((partner) => {
      const { factors, alignments, cautions } = partner.result;
      const remarks = [...alignments, ...cautions].filter((line) =>
        line.toLowerCase().includes(name.toLowerCase()),
      );
      return factors
        .filter(({ key }) => key === koota)
        .map((factor) =>
          asking.words.paragraph(bold(factorLine(partner, factor, asking)), ...remarks.map(literally)),
        );
    }),
    meaning,
    answers.match.closing,
  ];
}

function timing(partners: MatchPartner[], asking: Asking): Draft {
  const { forecast, sense, words } = asking;
  const seeksWindow = sense.kind === 'when' || !sense.span;
  const own = seeksWindow
    ? findWindow('when', asking)
    : readSpan(sense.kind === 'should' ? 'should' : 'outlook', asking);
  const write = (): Paragraph[] => {
    const span = (!seeksWindow && sense.span) || windowAsked('when', asking);
    const theirs = partners.map(({ name, chart }) => {
      const { colour } = stretchOf(forecastFor(chart, forecast.zone), sense.topic, span);
      return words.say(words.text.answers.match.timing[colour], { name: literally(name) });
    });
    const [lead, ...rest] = own.write().filter(Boolean);
    return [words.paragraph(lead, ...theirs), ...rest];
  };
  return { evidence: own.evidence, write };
}

function aspectOf({ sense }: Asking): MatchAspect {
  if (sense.matchAspect && sense.matchAspect !== 'overall') return sense.matchAspect;
  return ['caution', 'worry', 'what_to_do'].includes(sense.kind) ? 'cautions' : 'overall';
}

/** Whether everyone in the match is of an age for the timing of a commitment. */
export function allAdults({ match = [], stage, words }: Asking): boolean {
  return (
    stage !== 'minor' && match.every(({ result }) => !result.notes.includes(words.text.match.notes.minor))
  );
}

/** Null when the question is not about the match. */
export function readMatch(asking: Asking): Draft | null {
  const { match = [], question, sense, words } = asking;
  const partners = partnersMeant(asking, match);
  const [first] = partners;
  const pointed = sense.matchAspect ?? sense.koota ?? namedIn(question, match)[0];
  if (!first || (sense.kind === 'unknown' && !pointed)) return null;
  const scores = partners.map((partner) => scoreLine(partner, asking, plain));

  if (sense.kind === 'chart' && !sense.koota) {
    if (sense.chartPoint !== 'manglik' && !pointed) return null;
    if (sense.chartPoint === 'manglik' && sense.matchAspect !== 'cautions') {
      const own = describeChart(asking);
      const theirs = partners.map(({ name, chart }) =>
        words.say(words.text.answers.match.manglik[manglikState(chart)], { name: literally(name) }),
      );
      return {
        evidence: [...own.evidence, ...scores],
        write: () => [bold(words.paragraph(...theirs)), ...own.write()],
      };
    }
  }
  if (!sense.koota && (sense.kind === 'when' || sense.span) && allAdults(asking)) {
    const timed = timing(partners, asking);
    return { ...timed, evidence: [...scores.slice(0, 2), ...timed.evidence] };
  }

  const aspect = aspectOf(asking);
  const factors = rankedFactors(first);
  const telling = sense.koota
    ? factors.filter(({ key }) => key === sense.koota)
    : [...factors.slice(0, 1), ...factors.slice(-1)];
  const lines = aspect === 'cautions' ? first.result.cautions : first.result.alignments;
  return {
    evidence: [...scores, ...telling.map((factor) => factorLine(first, factor, asking, plain)), ...lines],
    write: () => {
      if (sense.koota) return oneFactor(sense.koota, partners, asking);
      return aspect === 'strengths' || aspect === 'cautions'
        ? oneSide(aspect, partners, asking)
        : overall(partners, asking);
    },
  };
}
