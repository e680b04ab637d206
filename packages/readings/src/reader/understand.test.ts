import { LANGUAGES, TOPICS, type HistoryMessage } from '@astro/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATALOGS } from '../catalogs';
import { isDistress, topicOf, understand } from './understand';
import { fingerprint } from './understanding/tokens';

// A Wednesday.
const today = '2027-01-06';
const after = (questions: string[], text: string) => {
  const history = questions.map((question): HistoryMessage => ({ role: 'user', text: question }));
  return understand(text, { today, language: 'en', history });
};
const alone = (text: string) => after([], text);

describe('the time meant', () => {
  it.each([
    ['How is today?', '2027-01-06', '2027-01-06'],
    ['work the day after tomorrow', '2027-01-08', '2027-01-08'],
    ['Is Monday good for me?', '2027-01-11', '2027-01-11'],
    ['my exam on Friday next week', '2027-01-15', '2027-01-15'],
    ['love this weekend', '2027-01-09', '2027-01-10'],
    ['money this week', '2027-01-06', '2027-01-10'],
    ['money next month', '2027-02-01', '2027-02-28'],
    ['money in 10 days', '2027-01-16', '2027-01-16'],
    ['money over the next three months', '2027-01-06', '2027-04-06'],
    ['I have 2 offers in March', '2027-03-01', '2027-03-31'],
    ['my career in 2029', '2029-01-01', '2029-12-31'],
    ['the 14th of March', '2027-03-14', '2027-03-14'],
    ['March 14, 2028', '2028-03-14', '2028-03-14'],
    ['Is 2 January good?', '2028-01-02', '2028-01-02'],
    ['Is 29 Feb good?', '2028-02-29', '2028-02-29'],
    ['Is 3/14 good?', '2027-03-14', '2027-03-14'],
    ['Is १४.०३.२०२७ good?', '2027-03-14', '2027-03-14'],
    ['Is 2027-03-14 good?', '2027-03-14', '2027-03-14'],
    ['agle mahine naukri', '2027-02-01', '2027-02-28'],
  ])('%s', (text, from, to) => {
    expect(alone(text)).toMatchObject({ span: { from, to }, ambiguousDate: false });
  });

  it.each([
    'May I ask about my job?',
    'I earn 2.5 lakh and work 24/7',
    'Born 14/05/1990, will I marry?',
    'jobless for 6 months',
  ])('finds none in "%s"', (text) => expect(alone(text).span).toBeNull());

  it('flags a date that can be read two ways, or not at all', () => {
    expect(alone('Is 03/04 good?')).toMatchObject({ span: { from: '2027-04-03' }, ambiguousDate: true });
    expect(alone('Is 31 February good?')).toMatchObject({ span: null, impossibleDate: true });
  });
});

describe('a thread', () => {
  const offer = 'Should I accept the job offer?';

  it('carries the subject, and the time, into a follow-on', () => {
    expect(after([offer], 'and in March?')).toMatchObject({
      matter: 'jobChange',
      kind: 'should',
      span: { from: '2027-03-01' },
    });
    expect(after([offer, 'thanks'], 'why?')).toMatchObject({ topic: 'career', kind: 'why' });
    expect(after(['How is work next month?'], 'what about money?')).toMatchObject({
      topic: 'finance',
      span: { from: '2027-02-01' },
    });
    expect(after(['When will I marry?'], 'why?')).toMatchObject({ matter: 'marriage', explains: 'when' });
  });

  it('lets a new question go its own way', () => {
    expect(after([offer], 'Should I get a dog?').topic).toBe('general');
    expect(after([offer], 'How is my day?').topic).toBe('general');
  });
});

it.each([
  ["How is my mother's health?", 'parent', 'female', true],
  ['Will my son pass his exam?', 'child', 'male', true],
  ['Should I lend money to my brother?', 'sibling', 'male', false],
  ['When will I meet my future husband?', null, null, false],
  ['When will I have a child?', null, null, false],
])('finds the relative in "%s"', (text, relative, relativeGender, theirs) => {
  expect(alone(text)).toMatchObject({ relative, relativeGender, theirs });
});

it.each(['MY  CARÉER?', 'ｍｙ ｃａｒｅｅｒ', 'my carreer', 'my pormotion', 'my promtion', 'my intervieew'])(
  'reads "%s" as career',
  (text) => {
    expect(topicOf(text)).toBe('career');
  },
);

describe('distress', () => {
  it.each([
    'I want to kill myself over this job',
    "I don't want to live with this pain",
    'i dont want to live in this world',
    'everyone is better off without me',
    'SUICIDAL again',
    'thinking about sucide',
    'I keep cutting myself',
    'main marna chahta hu',
    'khudkushi ka khayal aata hai',
  ])('is heard in "%s"', (text) => expect(isDistress(text)).toBe(true));

  it.each([
    'this job is killing me',
    "I'm dying to know if she likes me",
    'Would quitting be career suicide?',
    "I don't want to live in Delhi",
    'When will I die?',
    'Will this end my marriage?',
    'The office is 40 kms away',
  ])('is not heard in "%s"', (text) => expect(isDistress(text)).toBe(false));
});

it.each(LANGUAGES)('knows each follow-up that it offers in %s', (language) => {
  const { topics, times, caution, chart, match, matchTiming } = CATALOGS[language].answers.questions;
  const all = [...Object.values(topics), times, chart, match, { caution, matchTiming }].flatMap(
    Object.values,
  );
  expect(new Set(all.map(fingerprint)).size).toBe(all.length);
  for (const topic of TOPICS) {
    for (const [kind, question] of Object.entries(topics[topic])) {
      expect(alone(question), question).toMatchObject({ topic, kind });
      expect(after([question], times.nextMonth)).toMatchObject({ topic, span: { from: '2027-02-01' } });
    }
  }
  for (const [chartPoint, question] of Object.entries(chart))
    expect(alone(question)).toMatchObject({ chartPoint });
  for (const [matchAspect, question] of Object.entries(match))
    expect(alone(question)).toMatchObject({ matchAspect });
});

it('gives any text a topic, and a span that runs forwards', () => {
  const word = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.nat(3000).map(String),
    fc.constantFrom('in', 'next', 'on the', 'th', 'days', 'years', 'March', '/', '.', '-', 'job', '*', '#'),
  );
  fc.assert(
    fc.property(fc.array(word), fc.constantFrom(' ', ''), (words, gap) => {
      const { topic, span } = alone(words.join(gap));
      expect(TOPICS).toContain(topic);
      if (span) expect(span.from <= span.to).toBe(true);
    }),
  );
});
