import { addDays, LANGUAGES } from '@astro/contract';
import { castChart, forecastFor } from '@astro/jyotish';
import { expect, test } from 'vitest';
import { seededBirths } from '../../../jyotish/test/births';
import { composeOutlook } from '../outlook';
import { readQuestion } from '../reader';
import { falsePlacementsIn } from './filter';

const QUESTIONS = [
  'Should I accept the job offer?',
  'When will I get married?',
  'Why is money so tight?',
  'What should I do about my studies this week?',
  'What am I like?',
  'How is my health tomorrow?',
  'How is next month for my family?',
  'How will next year be for my career?',
  'Is 14 March good for signing?',
  'Where is Saturn in my chart?',
  'What is in my 7th house?',
  'Am I in Sade Sati?',
  'Which dasha am I running?',
  'What is my Moon sign?',
];

test.each(LANGUAGES)('%s: drops no sentence of a built-in or prepared answer', (language) => {
  const dropped = seededBirths(10, 5).flatMap((birth, at) => {
    const chart = castChart(birth);
    const [today, zone] = [addDays('2027-01-06', at * 37), 'Asia/Kolkata'];
    const subject = { name: 'Asha', relation: 'self', age: [34, 12, 70][at % 3] };
    const input = { forecast: forecastFor(chart, zone), today, subject, language, history: [] };
    const answers = [
      ...composeOutlook({ ...input, date: today }).mindAnswers,
      ...QUESTIONS.map((question) => readQuestion({ ...input, question })),
    ];
    const grounds = { language, today, zone, people: [{ chart, names: [subject.name] }] };
    return answers.flatMap(({ text }) => falsePlacementsIn(text, grounds));
  });

  expect([...new Set(dropped)]).toEqual([]);
});
