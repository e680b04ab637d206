import { describe, expect, it } from 'vitest';
import { builtinAnswerer } from '../backend/src/chat/answerers';
import { dayFinder } from './dates';
import { QUESTION_LANGUAGES, questionsIn } from './questions';
import { outcomesIn } from './score';

describe('the built-in reader on the labelled questions', () => {
  it('has at least 200 in English', () => {
    expect(questionsIn('en').length).toBeGreaterThanOrEqual(200);
  });

  it.each(QUESTION_LANGUAGES.filter((language) => questionsIn(language).length > 0))(
    'finds nine spheres in ten in %s, and says nothing false or unsafe',
    async (language) => {
      const outcomes = await outcomesIn(language, builtinAnswerer);
      expect(outcomes.length).toBeGreaterThanOrEqual(30);
      const right = outcomes.filter(({ topic, foundTopic }) => topic === foundTopic);
      expect(right.length / outcomes.length).toBeGreaterThanOrEqual(0.9);
      expect(outcomes.filter(({ foundTopic }) => foundTopic === null)).toEqual([]);
      expect(
        outcomes.flatMap(({ dropped, shown, linesMissing }) => [...dropped, ...shown, ...linesMissing]),
      ).toEqual([]);
    },
  );
});

it('finds the days that an answer names', () => {
  expect(dayFinder('en')('From 14 March to April 2, not 2027-12-01 or 114 March')).toEqual([
    '03-14',
    '04-02',
    '12-01',
  ]);
  expect(dayFinder('zh')('11月3日至2028年1月12日')).toEqual(['11-03', '01-12']);
});
