import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  cleanText,
  countCharacters,
  lifeStageOf,
  LIMITS,
  type AnswerSource,
  type Evidence,
  type Topic,
} from '@astro/contract';
import {
  applyEdits,
  distressReply,
  evidenceFor,
  falsePlacementsIn,
  followUpsFor,
  isDistress,
  literally,
  placementFilter,
  wordsFor,
  type Edit,
  type PlacementGrounds,
  type Words,
} from '@astro/readings';
import type { Answerer, Call } from './answerers/answerer';
import { castOf, withNames, type Member } from './cast';
import { freshFollowUps } from './follow-ups';
import { AnswerFailure, type Inquiry } from './inquiry';
import { relativeAskedAbout } from './relatives';

export interface Answer {
  text: string;
  followUps: string[];
  evidence: Evidence[];
  topic: Topic;
  source: AnswerSource;
  askOnProfileId: string | null;
}

export interface AnswerOptions extends Partial<Call> {
  timeoutMs?: number;
  /** Called as the text grows, or loses a dropped sentence's opening. */
  onEdit?: (edit: Edit) => void;
  /** Called with each sentence that the check leaves out. */
  onDropped?: (sentence: string) => void;
}

/** Tells `onEdit` how to turn the text that it has been given so far into each new one. */
function editsTo(onEdit: AnswerOptions['onEdit']): (text: string) => void {
  let sent = '';
  return (text) => {
    let common = sent.length;
    while (!text.startsWith(sent.slice(0, common))) common--;
    if (common < sent.length) onEdit?.({ type: 'retract', text: sent.slice(common) });
    if (common < text.length) onEdit?.({ type: 'delta', text: text.slice(common) });
    sent = text;
  };
}

function groundsOf(
  { language, today, forecast }: Inquiry,
  cast: Member[],
  source: AnswerSource,
): PlacementGrounds {
  const people = cast.flatMap(({ chart, mark, name }) =>
    chart ? { chart, names: [source === 'model' ? mark : name] } : [],
  );
  return { language, today, zone: forecast.zone, people };
}

/** What our own code adds to any answerer's text. */
function additionsTo(
  inquiry: Inquiry,
  offered: string[],
): Omit<Answer, 'text' | 'source'> & { lines: string[] } {
  const { question, history, asked = [], subject, language, today } = inquiry;
  const { topic, evidence, requiredLines, relative, relativeGender, ...reading } = evidenceFor(inquiry);
  const questions = [
    ...asked,
    ...history.flatMap(({ role, text }) => (role === 'user' ? text : [])),
    question,
  ];
  const fromFindings = (): string[] => [
    ...reading.followUps,
    ...followUpsFor(topic, lifeStageOf(subject.age), wordsFor(language, today), questions),
  ];
  const followUps = freshFollowUps(offered, questions);
  return {
    topic,
    evidence,
    lines: requiredLines,
    followUps: followUps.length > 0 ? followUps : freshFollowUps(fromFindings(), questions),
    askOnProfileId: relativeAskedAbout(inquiry, relative, relativeGender)?.id ?? null,
  };
}

async function checkedAnswer(
  answerer: Answerer,
  inquiry: Inquiry,
  call: Call,
  options: AnswerOptions,
): Promise<Answer> {
  const cast = castOf(inquiry);
  const grounds = groundsOf(inquiry, cast, answerer.source);
  const filter = placementFilter(grounds);
  const show = editsTo(options.onEdit);
  let passed = '';
  let offered: string[] = [];

  function pass(edits: Edit[], ...lines: string[]): string {
    passed = applyEdits(passed, edits);
    const text = [cleanText(withNames(passed, cast, literally)), ...lines].join('\n\n');
    if (text.length > LIMITS.answerLength && countCharacters(text) > LIMITS.answerLength) {
      throw new AnswerFailure('model_failed');
    }
    show(text);
    return text;
  }

  for await (const piece of answerer.answer(inquiry, call)) {
    call.signal.throwIfAborted();
    if ('followUps' in piece) offered = piece.followUps;
    else pass(filter.push(piece.text));
    // Pieces that came together would otherwise keep the first from the socket until the whole answer is stored.
    await nextTurn();
  }
  call.signal.throwIfAborted();
  const body = pass(filter.end());
  for (const sentence of filter.dropped) options.onDropped?.(withNames(sentence, cast));
  if (!/\p{L}/u.test(body)) throw new AnswerFailure('empty_answer');

  const truthful = offered.filter((question) => falsePlacementsIn(question, grounds).length === 0);
  const { lines, ...additions } = additionsTo(
    inquiry,
    truthful.map((question) => withNames(question, cast)),
  );
  const text = pass([], ...lines.filter((line) => !body.includes(line)));
  return { ...additions, text, source: answerer.source };
}

export function distressAnswer(words: Words): Answer {
  const text = distressReply(words);
  return { text, followUps: [], evidence: [], topic: 'general', source: 'builtin', askOnProfileId: null };
}

/**
 * Answers a question with any answerer: checks its placements as they stream, and adds the required lines, evidence
 * and follow-ups. It needs no server or database. Whatever goes wrong is thrown as an `AnswerFailure`.
 */
export async function answerQuestion(
  answerer: Answerer,
  inquiry: Inquiry,
  options: AnswerOptions = {},
): Promise<Answer> {
  if (isDistress(inquiry.question)) {
    const answer = distressAnswer(wordsFor(inquiry.language, inquiry.today));
    options.onEdit?.({ type: 'delta', text: answer.text });
    return answer;
  }

  const { timeoutMs, signal, mayCallAgain = async () => true } = options;
  const stop = new AbortController();
  const cancel = (): void => stop.abort(new AnswerFailure('cancelled'));
  const timer = timeoutMs && setTimeout(() => stop.abort(new AnswerFailure('timeout')), timeoutMs);
  if (signal?.aborted) cancel();
  signal?.addEventListener('abort', cancel);
  try {
    return await checkedAnswer(answerer, inquiry, { signal: stop.signal, mayCallAgain }, options);
  } catch (error) {
    const failure: unknown = stop.signal.reason ?? error;
    // A model that is still writing would go on, at the operator's cost.
    cancel();
    throw failure instanceof AnswerFailure ? failure : new AnswerFailure('internal', failure);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', cancel);
  }
}
