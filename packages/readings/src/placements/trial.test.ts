import { LANGUAGES } from '@astro/contract';
import { expect, test } from 'vitest';
import { runPlacementTrial } from '../../test/placements/trial';

test.each(LANGUAGES)('%s: stops at least 98% of false placements and under 1% of true ones', (language) => {
  const { falseStopped, trueStopped, mistakes } = runPlacementTrial(language, { count: 500 });
  const examples = mistakes.toSorted().filter((_, at) => at % Math.ceil(mistakes.length / 20) === 0);

  expect(falseStopped, examples.join('\n')).toBeGreaterThanOrEqual(0.98);
  expect(trueStopped, examples.join('\n')).toBeLessThan(0.01);
});
