import { cleanLine, countCharacters, LIMITS } from '@astro/contract';

/** Longer than this fits no chip. */
const LONGEST = 160;

const essenceOf = (question: string): string => question.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** The first few of the offered questions that fit a chip and have not been asked. */
export function freshFollowUps(offered: string[], asked: string[]): string[] {
  const seen = new Set(asked.map(essenceOf));
  return offered
    .map(cleanLine)
    .filter((question) => {
      const essence = essenceOf(question);
      return countCharacters(question) <= LONGEST && !seen.has(essence) && seen.add(essence);
    })
    .slice(0, LIMITS.followUps);
}
