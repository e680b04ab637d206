import { addDays, datesIn, LANGUAGE_DETAILS, type Language, type Span } from '@astro/contract';
import { runsIn, stretchesAhead, nextGreenRun } from '@astro/jyotish';
import { understand } from '@astro/readings';
import type { Inquiry } from '../backend/src/chat/inquiry';
import { promptFor } from '../backend/src/chat/model/answerer';
import type { Answer } from '../backend/src/chat/pipeline';

const LEAP_YEAR = datesIn({ from: '2028-01-01', to: '2028-12-31' });

/** Finds the days that a text names, as `MM-DD`: in the language's usual form, as "March 14", or in ISO form. */
export function dayFinder(language: Language): (text: string) => string[] {
  const days = new Map(LEAP_YEAR.map((date) => [date.slice(4), date.slice(5)]));
  for (const locale of [LANGUAGE_DETAILS[language].locale, 'en-US']) {
    const format = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });
    for (const date of LEAP_YEAR) days.set(format.format(Date.parse(date)), date.slice(5));
  }
  const spellings = [...days.keys()].map((day) =>
    day.startsWith('-') ? day : `(?<!\\d)${day.replaceAll('.', '\\.')}`,
  );
  const pattern = new RegExp(`(?:${spellings.join('|')})(?!\\d)`, 'g');
  return (text) => (text.match(pattern) ?? []).map((day) => days.get(day) ?? day);
}

/** The built-in reader has the whole forecast for a brief, so the edges of its colour runs count for it too. */
function readerSpans({ forecast, today }: Inquiry, { topic }: Answer, asked: Span | null): Span[] {
  const from = asked?.from ?? today;
  const { best, hardest } = stretchesAhead(forecast, topic, from);
  const green = nextGreenRun(forecast, topic, from);
  const spans = asked ? [asked] : [13, 29, 89].map((days) => ({ from, to: addDays(from, days) }));
  return [
    ...best,
    hardest,
    ...(green ? [green] : []),
    ...spans.flatMap((span) => runsIn(forecast, topic, span)),
  ];
}

/** The days in an answer that are not in the brief, the evidence or the question. */
export function unfoundedDays(
  inquiry: Inquiry,
  answer: Answer,
  daysIn: (text: string) => string[],
): string[] {
  const { span } = understand(inquiry.question, inquiry);
  const spans = [span, ...(answer.source === 'builtin' ? readerSpans(inquiry, answer, span) : [])];
  const given = [
    promptFor(inquiry).system,
    JSON.stringify(spans),
    ...answer.evidence.map(({ text }) => text),
  ];
  const known = new Set(daysIn(given.join('\n')));
  return daysIn(answer.text).filter((day) => !known.has(day));
}
