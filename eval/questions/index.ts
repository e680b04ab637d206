import type { Topic } from '@astro/contract';
import type { Kind, QuestionLanguage } from '@astro/readings';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { hi } from './hi';
import { hiLatn } from './hi-Latn';
import { ja } from './ja';
import { kn } from './kn';
import { ml } from './ml';
import { pt } from './pt';
import { ru } from './ru';
import type { Questions } from './shape';
import { ta } from './ta';
import { te } from './te';
import { zh } from './zh';

// prettier-ignore
const QUESTIONS: Record<QuestionLanguage, Questions> = {
  en, hi, ta, te, kn, ml, es, pt, de, fr, zh, ja, ru, 'hi-Latn': hiLatn,
};

export const QUESTION_LANGUAGES = Object.keys(QUESTIONS) as QuestionLanguage[];

export interface Labelled {
  text: string;
  topic: Topic;
  kind: Kind;
}

export function questionsIn(language: QuestionLanguage): Labelled[] {
  return Object.entries(QUESTIONS[language]).flatMap(([topic, kinds]) =>
    Object.entries(kinds).flatMap(([kind, texts]) =>
      texts.split('|').map((text) => ({ text: text.trim(), topic: topic as Topic, kind: kind as Kind })),
    ),
  );
}
