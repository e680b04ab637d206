import { daysBetween, lifeStageOf } from '@astro/contract';
import { wordsFor } from '../words';
import type { Asking, Draft, Paragraph } from './answers/asking';
import { describeChart } from './answers/chartFacts';
import { findWindow, readSpan } from './answers/guidance';
import { evidenceOf, influencesOver, standouts } from './answers/influences';
import { allAdults, readMatch } from './answers/match';
import { birthLine } from './answers/natal';
import { portray } from './answers/nature';
import { notYetAsked, questionsOn } from './followUps';
import { distressReply, requiredLines } from './safety';
import type { Grounds, ReaderInput, Reading, Understanding } from './types';
import { understandThread } from './understand';

const FURTHEST_DAYS = 3660;
const EVIDENCE = { fewest: 2, most: 5 };

function askingOf(input: ReaderInput): Asking {
  const earlier = understandThread(input.question, input);
  const meant = earlier.pop() as Understanding;
  // In a match, whatever names no other sphere is about the relationship.
  const aboutPair = input.match?.length && (meant.topic === 'general' || meant.koota);
  const kind = meant.kind === 'unknown' && (meant.matchAspect ?? meant.koota) ? 'outlook' : meant.kind;
  const sense: Understanding = aboutPair
    ? { ...meant, kind, topic: 'relationships', matter: 'relationships' }
    : meant;
  return {
    ...input,
    sense,
    earlier,
    stage: lifeStageOf(input.subject.age),
    words: wordsFor(input.language, input.today),
  };
}

/** A reply that is no reading. Its evidence is today's sky. */
function remark(asking: Asking, ...paragraphs: Paragraph[]): Draft {
  const influences = influencesOver({ from: asking.today, to: asking.today }, asking);
  return { evidence: evidenceOf(influences, asking), write: () => paragraphs };
}

/** A relative's own affairs are not in this chart, which shows only the tie with them. */
function throughTheTie(asking: Asking): Draft {
  const { sense, words } = asking;
  const topic = sense.relative === 'partner' || sense.relative === 'friend' ? 'relationships' : 'family';
  const kind = sense.kind === 'nature' || sense.kind === 'will' ? 'outlook' : sense.kind;
  const touchesHealth = sense.topic === 'health';
  const { evidence, write } = draftFor(
    { ...asking, sense: { ...sense, topic, matter: topic, kind, touchesHealth } },
    false,
  );
  return { evidence, write: () => [words.text.answers.theirAffairs, ...write()] };
}

function draftFor(
  asking: Asking,
  ofRelative = asking.sense.theirs && asking.subject.relation === 'self',
): Draft {
  const { sense, today, words } = asking;
  const { kind, span, unpredictable } = sense;
  const { answers } = words.text;
  if (kind === 'distress') return { evidence: [], write: () => [distressReply(words)] };
  if (kind === 'never') return remark(asking, answers.never[unpredictable ?? 'death'], answers.never.instead);
  if (kind === 'thanks') return remark(asking, answers.thanks);
  if (kind === 'greeting') {
    return remark(
      asking,
      words.paragraph(answers.greeting, standouts({ from: today, to: today }, asking)),
      answers.abilities,
    );
  }
  if (sense.impossibleDate) return remark(asking, answers.impossibleDate);
  if (span && daysBetween(today, span.to) > FURTHEST_DAYS) return remark(asking, answers.tooFar);

  if (ofRelative && !asking.match) return throughTheTie(asking);
  const aboutMatch = (sense.topic === 'relationships' || sense.matchAspect === 'best') && readMatch(asking);
  if (aboutMatch) return aboutMatch;
  switch (kind) {
    case 'unknown':
      return remark(asking, answers.unknown, answers.abilities);
    case 'chart':
      return describeChart(asking);
    case 'nature':
      return portray(asking);
    case 'when':
    case 'caution':
      // "When will I marry, this year?" has days to choose among; a single day has none.
      return span && span.from === span.to ? readSpan('outlook', asking) : findWindow(kind, asking);
    default:
      return readSpan(kind, asking);
  }
}

function followUpsOf(asking: Asking): string[] {
  const { question, history, match = [], sense, earlier, stage, words } = asking;
  const { questions } = words.text.answers;
  const answered = [...earlier, sense];
  const onMatch = Object.entries(questions.match)
    .filter(
      ([aspect]) =>
        (aspect !== 'best' || match.length > 1) &&
        answered.every(({ matchAspect }) => matchAspect !== aspect),
    )
    .map(([, text]) => text);
  const timing =
    allAdults(asking) && answered.every(({ kind }) => kind !== 'when') ? [questions.matchTiming] : [];
  return notYetAsked(
    [
      ...(match.length > 0 ? [...onMatch.slice(0, 2), ...timing, ...onMatch.slice(2)] : []),
      ...questionsOn(sense.topic, stage, words, answered),
    ],
    [question, ...history.filter(({ role }) => role === 'user').map(({ text }) => text)],
  );
}

function groundsOf(asking: Asking, draft: Draft): Grounds {
  const { topic, kind, relative, relativeGender } = asking.sense;
  const about = { topic, kind, relative, relativeGender };
  if (kind === 'distress') return { ...about, evidence: [], followUps: [], requiredLines: [] };
  const lines = [...new Set(draft.evidence)];
  // Every reading is counted from the birth Moon, so that is always among its grounds.
  if (lines.length < EVIDENCE.fewest) lines.push(birthLine('moon', asking));
  return {
    ...about,
    evidence: lines.slice(0, EVIDENCE.most).map((text) => ({ text })),
    followUps: followUpsOf(asking),
    requiredLines: requiredLines(asking, asking.sense, asking.words),
  };
}

/** What goes with a model's answer: all of a reading but its text. */
export function evidenceFor(input: ReaderInput): Grounds {
  const asking = askingOf(input);
  return groundsOf(asking, draftFor(asking));
}

/** The built-in reader's answer. */
export function readQuestion(input: ReaderInput): Reading {
  const asking = askingOf(input);
  const draft = draftFor(asking);
  return { ...groundsOf(asking, draft), text: draft.write().filter(Boolean).join('\n\n') };
}
