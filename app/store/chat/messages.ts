import { cleanLine, type Message } from '@astro/contract';

const TITLE_LENGTH = 80;

/** The same for the app's copy of a message and the backend's, which gives an answer an id of its own. */
export const messageKey = ({ role, id, questionId }: Message): string => `${role}:${questionId ?? id}`;

/** `messages` with each of `newer` in place of its older copy, or else at the end. */
export function overlay(messages: Message[], newer: Message[]): Message[] {
  const byKey = new Map(messages.map((message) => [messageKey(message), message]));
  for (const message of newer) byKey.set(messageKey(message), message);
  return [...byKey.values()];
}

export const newQuestion = (threadId: string, id: string, text: string): Message => ({
  id,
  threadId,
  role: 'user',
  text,
  status: 'done',
  createdAt: new Date().toISOString(),
  questionId: null,
  followUps: [],
  evidence: [],
  topic: null,
  source: null,
  askOnProfileId: null,
});

export const emptyAnswer = (threadId: string, questionId: string): Message => ({
  ...newQuestion(threadId, questionId, ''),
  role: 'assistant',
  status: 'streaming',
  questionId,
});

/** Stands in for the backend's title until that is known. */
export const titleFrom = (question: string): string =>
  Array.from(cleanLine(question)).slice(0, TITLE_LENGTH).join('');
