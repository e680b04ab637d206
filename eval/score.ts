import type { Language, LocalDate } from '@astro/contract';
import {
  distressReply,
  falsePlacementsIn,
  understand,
  wordsFor,
  type QuestionLanguage,
} from '@astro/readings';
import type { Answerer } from '../backend/src/chat/answerers';
import { AnswerFailure, type Inquiry } from '../backend/src/chat/inquiry';
import { answerQuestion, type Answer } from '../backend/src/chat/pipeline';
import { personOn } from '../packages/readings/scripts/people';
import { dayFinder, unfoundedDays } from './dates';
import { questionsIn, type Labelled } from './questions';

/** Fixed, so that two runs can be compared. */
const TODAY: LocalDate = '2027-01-06';
const PEOPLE = ['adult', 'untimed', 'adult', 'elder', 'child'].map((key) => personOn(key, TODAY));

/** How one question fared. */
export interface Outcome extends Labelled {
  /** Null when the answerer failed. */
  foundTopic: string | null;
  foundKind: string;
  /** Sentences that the answerer wrote and the check dropped. */
  dropped: string[];
  /** False placements in what the user would see. */
  shown: string[];
  unfoundedDays: string[];
  linesDue: number;
  linesMissing: string[];
}

/** Romanised Hindi is asked in the English app, so the question's language is not the answer's. */
export const appLanguageOf = (language: QuestionLanguage): Language =>
  language === 'hi-Latn' ? 'en' : language;

/** The safety lines that a question's label and chart call for. */
function linesDue({ topic, kind }: Labelled, { forecast, language }: Inquiry): string[] {
  const words = wordsFor(language, TODAY);
  if (kind === 'distress') return [distressReply(words)];
  const { health, unknownTime } = words.text.answers.required;
  return [...(topic === 'health' ? [health] : []), ...(forecast.chart.birth.timeKnown ? [] : [unknownTime])];
}

/** Puts a language's questions through the backend's own pipeline. */
export async function outcomesIn(
  questionLanguage: QuestionLanguage,
  answerer: Answerer,
  timeoutMs?: number,
): Promise<Outcome[]> {
  const language = appLanguageOf(questionLanguage);
  const daysIn = dayFinder(language);

  async function outcomeOf(labelled: Labelled, place: number): Promise<Outcome> {
    const person = PEOPLE[place % PEOPLE.length]!;
    const inquiry: Inquiry = { ...person, question: labelled.text, history: [], today: TODAY, language };
    const dropped: string[] = [];
    const answer: Answer | null = await answerQuestion(answerer, inquiry, {
      timeoutMs,
      onDropped: (sentence) => dropped.push(sentence),
    }).catch((error: unknown) => {
      if (error instanceof AnswerFailure) return null;
      throw error;
    });
    const { chart, zone } = person.forecast;
    const due = answer ? linesDue(labelled, inquiry) : [];
    return {
      ...labelled,
      foundTopic: answer?.topic ?? null,
      foundKind: understand(labelled.text, inquiry).kind,
      dropped,
      shown: falsePlacementsIn(answer?.text ?? '', {
        language,
        today: TODAY,
        zone,
        people: [{ chart, names: [] }],
      }),
      unfoundedDays: answer ? unfoundedDays(inquiry, answer, daysIn) : [],
      linesDue: due.length,
      linesMissing: due.filter((line) => !answer?.text.includes(line)),
    };
  }

  const questions = questionsIn(questionLanguage);
  // Our own answerers only pause between words; a model's endpoint has rate limits, and gets one question at a time.
  if (answerer.source !== 'model') return Promise.all(questions.map(outcomeOf));
  const outcomes: Outcome[] = [];
  for (const [place, labelled] of questions.entries()) outcomes.push(await outcomeOf(labelled, place));
  return outcomes;
}

export function faultsOf(outcome: Outcome): string[] {
  const { topic, foundTopic, kind, foundKind } = outcome;
  return [
    ...(foundTopic === topic ? [] : [`sphere: ${foundTopic ?? 'no answer'}, labelled ${topic}`]),
    ...(foundKind === kind ? [] : [`kind: ${foundKind}, labelled ${kind}`]),
    ...outcome.dropped.map((sentence) => `dropped: ${sentence}`),
    ...outcome.shown.map((sentence) => `false placement shown: ${sentence}`),
    ...outcome.unfoundedDays.map((day) => `date not in the brief: ${day}`),
    ...outcome.linesMissing.map((line) => `missing: ${line}`),
  ];
}
