import { lifeStageOf, type Span, type Topic } from '@astro/contract';
import type { Watch } from '@astro/jyotish';
import type { Subject } from '../subject';
import type { Words } from '../words';
import type { MailText } from './code-mail';

export interface Announcement extends Watch {
  customText: string | null;
  window: Span;
  subject: Subject;
}

export interface HitText {
  title: string;
  text: string;
}

const FOR_ADULTS: (Topic | null)[] = ['career', 'relationships', 'finance', 'investment'];

function kindOf({ goal, topic }: Watch): 'risk' | 'purchase' | 'run' | 'sphere' {
  if (goal === 'risk' || goal === 'purchase') return goal;
  return goal === 'custom' && topic && topic !== 'general' ? 'sphere' : 'run';
}

/** It names dates, never "today", since it is read on any later day too. */
export function describeHit(announcement: Announcement, words: Words): HitText {
  const { topic, customText, window, subject } = announcement;
  const { say, paragraph } = words;
  const { titles, advice, oneDay, days, whose, watching } = words.text.notices;
  const kind = kindOf(announcement);
  const tooYoung =
    lifeStageOf(subject.age) === 'minor' && (kind === 'sphere' ? FOR_ADULTS.includes(topic) : kind !== 'run');

  return {
    title: say(titles[tooYoung ? 'run' : kind], { sphere: topic ?? '' }),
    text: paragraph(
      subject.relation !== 'self' && say(whose, { name: subject.name }),
      window.from === window.to
        ? say(oneDay, { date: window.from })
        : say(days, { fromDate: window.from, toDate: window.to }),
      advice[tooYoung ? 'minor' : kind],
      customText && say(watching, { wish: customText }),
    ),
  };
}

/** The subject holds nothing that a user typed. */
export function hitMail({ title, text }: HitText, words: Words): MailText {
  return { subject: title, text: `${text}\n\n${words.text.notices.mailClosing}` };
}
