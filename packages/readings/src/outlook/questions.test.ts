import { LANGUAGES, SPHERES } from '@astro/contract';
import { expect, test } from 'vitest';
import { topicOf } from '../reader';
import { wordsFor } from '../words';
import { questionsAbout } from './questions';

test.each(LANGUAGES)('%s: "Ask about this" is understood as its own sphere, at any age', (language) => {
  const words = wordsFor(language, '2027-01-06');
  for (const stage of ['minor', 'adult', 'elder']) {
    expect(
      SPHERES.map((sphere) => topicOf(questionsAbout(sphere, stage, words).ask)),
      stage,
    ).toEqual(SPHERES);
  }
});
