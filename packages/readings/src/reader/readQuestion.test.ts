import { LANGUAGES, type HistoryMessage } from '@astro/contract';
import { castChart, colourOn, forecastFor } from '@astro/jyotish';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyBirth } from '../../../jyotish/test/births';
import { partnersFor, personOn, ZONE } from '../../scripts/people';
import { falsePlacementsIn } from '../placements';
import { wordsFor } from '../words';
import { evidenceFor, readQuestion } from './readQuestion';
import type { ReaderInput } from './types';

const today = '2027-01-06';
const words = wordsFor('en', today);
const { answers } = words.text;
const adult = personOn('adult', today);
const ask = (question: string, more: Partial<ReaderInput> = {}) =>
  readQuestion({ ...adult, question, history: [], today, language: 'en', ...more });

const EVERY_SHAPE = [
  'Should I change jobs in March?',
  'When will I marry?',
  'Why is money tight?',
  'What should I do about my exam?',
  'How is tomorrow?',
  'Will I lose my job this year?',
  'When should I be careful?',
  'Why was last month hard?',
  'What am I like?',
  'Which career suits me?',
  'What is my moon sign?',
  'Where is my Venus?',
  'What is in my 7th house?',
  'Which dasha am I in?',
  'Am I in Sade Sati?',
  'Am I manglik?',
  'Any yogas?',
  'My transits',
  "How is my son's health?",
];

function expectSound(input: ReaderInput) {
  const { text, evidence, followUps } = readQuestion(input);
  const people = [{ chart: input.forecast.chart, names: [] }];
  expect(
    falsePlacementsIn(text, { language: input.language, today, zone: ZONE, people }),
    input.question,
  ).toEqual([]);
  expect(text).not.toMatch(/[{}]|undefined|NaN/);
  expect(evidence.length, input.question).toBeGreaterThanOrEqual(2);
  expect(evidence.length).toBeLessThanOrEqual(5);
  expect([1, 2, 3]).toContain(followUps.length);
}

it('states only true placements, with evidence and follow-ups, for any chart', () => {
  fc.assert(
    fc.property(anyBirth, fc.integer({ min: 0, max: 95 }), (birth, age) => {
      const forecast = forecastFor(
        castChart({ ...birth, instant: Math.min(birth.instant, Date.parse('2025-01-01')) }),
        ZONE,
      );
      const subject = { name: 'Asha', relation: 'self' as const, age };
      for (const question of EVERY_SHAPE)
        expectSound({ question, forecast, subject, history: [], today, language: 'en' });
    }),
    { numRuns: 15 },
  );
});

const WRITTEN = LANGUAGES.filter(
  (language) => language === 'en' || wordsFor(language, today).text !== words.text,
);

it.each(WRITTEN)('words every shape of answer in %s', (language) => {
  for (const person of [adult, personOn('untimed', today)]) {
    for (const question of EVERY_SHAPE) expectSound({ ...person, question, history: [], today, language });
  }
});

it("leans the way of that day's colour", () => {
  for (let day = 10; day <= 28; day++) {
    const colour = colourOn(adult.forecast, 'finance', `2027-03-${day}`);
    const lead = words.say(answers.leads.should[colour], { matter: answers.matters.debt });
    expect(ask(`Should I take a loan on ${day} March?`).text).toContain(
      `**${lead}** I am reading ${day} March.`,
    );
  }
});

it('answers each follow-up that it offers with something new, and offers none twice', () => {
  const history: HistoryMessage[] = [];
  let question = 'Should I accept the job offer?';
  for (let turn = 0; turn < 12; turn++) {
    const { text, kind, followUps } = ask(question, { history });
    const earlier = history.map((message) => message.text);
    expect(kind).not.toBe('unknown');
    expect(earlier).not.toContain(text);
    expect(earlier).not.toContain(question);
    history.push({ role: 'user', text: question }, { role: 'assistant', text });
    question = followUps[0]!;
  }
});

it('gives a model the same grounds', () => {
  const input = { ...adult, question: 'When will I marry?', history: [], today, language: 'en' as const };
  const { text, ...grounds } = readQuestion(input);
  expect(text).toContain('marriage');
  expect(evidenceFor(input)).toEqual(grounds);
});

describe('care', () => {
  it('requires the lines on health, an unknown time and whose chart it is', () => {
    const { health, ownChart, unknownTime } = answers.required;
    expect(ask('How is my career?').requiredLines).toEqual([]);
    expect(ask("How is my mother's health?").requiredLines).toEqual([ownChart, health]);
    expect(ask('How is my career?', personOn('untimed', today)).requiredLines).toEqual([unknownTime]);
    const subject = { name: '*Zoë*', relation: 'parent' as const, age: 60 };
    expect(ask('How is today?', { subject }).requiredLines[0]).toContain('\\*Zoë\\*');
  });

  it('gives no lean or dates on treatment, and predicts no death', () => {
    const { text } = ask('Should I stop my medication?');
    expect(text).toContain(answers.leads.health);
    expect(text).not.toMatch(/best day|favourable day/);
    expect(ask('When will my father die?').text).toContain(answers.never.death);
  });

  it.each(['When will I get married?', 'Should I quit my job?', 'Should I buy bitcoin?'])(
    'gives a child no advice on "%s"',
    (question) => {
      const { text, followUps } = ask(question, personOn('child', today));
      expect(text).toContain(answers.minor.note);
      expect([text.replace(answers.minor.note, ''), ...followUps].join(' ')).not.toMatch(
        /marri|\bjob|invest|romance/i,
      );
    },
  );

  it('says when it does not understand, or cannot read a date', () => {
    expect(ask('What is the capital of Peru?').text).toContain(answers.unknown);
    expect(ask('Is 31 February good?').text).toBe(answers.impossibleDate);
    expect(ask('How is 2150?').text).toBe(answers.tooFar);
  });
});

describe('a match', () => {
  const match = partnersFor(adult, words).map((partner, place) => ({
    ...partner,
    result: { ...partner.result, points: 20 + place },
  }));

  it('names the partner with more points', () => {
    const { text, evidence, topic } = ask('Is Rahul better than Amit?', { match });
    expect(text).toMatch(/^\*\*On points, Amit fits you best/);
    expect(evidence[0]?.text).toContain('21 of 36');
    expect(topic).toBe('relationships');
  });

  it('keeps to the partner who was named', () => {
    const history: HistoryMessage[] = [{ role: 'user', text: 'Tell me about rahul' }];
    const { text } = ask('and nadi?', { match, history });
    expect(text).toMatch(/Nadi .* with Rahul: \d of 8/);
    expect(text).not.toContain('Amit');
  });

  it('answers each of its questions differently', () => {
    const { strengths, cautions, overall } = answers.questions.match;
    const texts = [strengths, cautions, overall, answers.questions.matchTiming].map(
      (question) => ask(question, { match }).text,
    );
    expect(new Set(texts).size).toBe(4);
    for (const text of texts) expect(text).toContain('Rahul');
  });
});
