import { LIMITS, type HistoryMessage, type Language, type LocalDate, type Topic } from '@astro/contract';
import { LEXICONS } from './lexicons';
import { MATTERS, type Kind, type Understanding } from './types';
import { interpret, matterIn } from './understanding/interpret';
import { offeredSense } from './understanding/offered';
import { scannerFor } from './understanding/scan';

const scan = scannerFor(LEXICONS);

/** Messages that leave the thread's subject as it was. */
const ASIDES: readonly Kind[] = ['greeting', 'thanks', 'unknown', 'distress'];

export interface Setting {
  today: LocalDate;
  /** The app's language, which only settles words that several languages share. */
  language: Language;
  history?: readonly HistoryMessage[];
}

/** What each of the thread's recent questions meant, oldest first, and last of all this one. */
export function understandThread(text: string, { today, language, history = [] }: Setting): Understanding[] {
  const earlier = history.slice(-LIMITS.historyMessages).filter(({ role }) => role === 'user');
  let before: Understanding | null = null;
  return [...earlier.map((message) => message.text), text].map((question) => {
    const sense =
      offeredSense(question, today, before) ?? interpret(question, scan(question, language), today, before);
    if (!ASIDES.includes(sense.kind)) before = sense;
    return sense;
  });
}

export function understand(text: string, setting: Setting): Understanding {
  return understandThread(text, setting).at(-1) as Understanding;
}

/** The sphere that a text in any language is about. */
export function topicOf(text: string): Topic {
  return MATTERS[matterIn(scan(text)) ?? 'general'];
}

/** Whether a text in any language speaks of suicide or self-harm. */
export function isDistress(text: string): boolean {
  return scan(text).distress;
}
