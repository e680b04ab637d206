import { daysBetween, LIMITS, type PreparedThread } from '@astro/contract';
import type { OutlookReader } from '../outlook/store';
import type { Answer } from './pipeline';
import type { Asker } from './quota';

/** The outlook's prepared answer that becomes this thread. A phone that was offline may still show last week's. */
export async function preparedAnswer(
  readOutlook: OutlookReader,
  { user, today }: Asker,
  threadId: string,
  { profileId, date }: PreparedThread,
): Promise<{ question: string; answer: Answer } | undefined> {
  if (Math.abs(daysBetween(today, date)) > LIMITS.outlookDays) return undefined;
  const { mindQuestions, mindAnswers } = await readOutlook(user, profileId, date);
  const at = mindAnswers.findIndex((answer) => answer.threadId === threadId);
  const [question, prepared] = [mindQuestions[at], mindAnswers[at]];
  if (!question || !prepared) return undefined;
  const { threadId: _threadId, ...answer } = prepared;
  return { question, answer: { ...answer, source: 'builtin', askOnProfileId: null } };
}
