import { GOALS, LANGUAGES, TOPICS } from '@astro/contract';
import { expect, test } from 'vitest';
import { wordsFor } from '../words';
import { codeMail, describeHit } from '.';

const english = wordsFor('en', '2027-01-06');
const purchase = {
  goal: 'purchase',
  topic: null,
  customText: null,
  window: { from: '2027-01-08', to: '2027-01-10' },
  subject: { name: 'Asha', relation: 'self', age: 36 },
};
const child = { name: 'Mira', relation: 'child', age: 17 };

test('a hit gives its dates, and names only a relative', () => {
  const oneDay = { ...purchase, window: { from: '2028-01-08', to: '2028-01-08' }, subject: child };

  expect(describeHit(purchase, english).text).toMatch(
    /^The timing is favourable from 8 January to 10 January\./,
  );
  expect(describeHit(oneDay, english).text).toMatch(/Mira\. The timing is favourable on 8 January 2028\./);
});

test.each([
  { goal: 'risk' },
  { goal: 'purchase' },
  ...['career', 'relationships', 'finance', 'investment'].map((topic) => ({ goal: 'custom', topic })),
])('a minor gets no advice on %j', (watch) => {
  const { title, text } = describeHit({ ...purchase, ...watch, subject: child }, english);
  expect(`${title} ${text}`).not.toMatch(/risk|purchase|money|career|relationship|invest/i);
});

test('a minor still hears of good days for learning', () => {
  const exam = { ...purchase, goal: 'custom', topic: 'education', subject: child };
  expect(describeHit(exam, english).title).toBe('Good days for learning');
});

test.each(LANGUAGES)('in %s every notice is whole, and a code is in subject and text', (language) => {
  const words = wordsFor(language, '2027-01-06');
  for (const purpose of ['signIn', 'alertAddress']) {
    const withCode = expect.stringContaining('004217');
    expect(codeMail(purpose, '004217', words)).toEqual({ subject: withCode, text: withCode });
  }
  for (const goal of GOALS) {
    for (const topic of TOPICS) {
      const subject = { ...child, age: 30 };
      const { title, text } = describeHit(
        { ...purchase, goal, topic, customText: 'my wish', subject },
        words,
      );
      expect(title + text).not.toMatch(/[{}]|undefined/);
      expect(text).toMatch(/Mira.*my wish/);
    }
  }
});
