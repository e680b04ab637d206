import type { LifeStage } from '@astro/contract';
import type { Standing, Theme } from '@astro/jyotish';
import type { Words } from '../words';

/** The chapter's title and paragraph, from the running periods, Jupiter and Saturn. */
export function describeTheme(theme: Theme, stage: LifeStage, words: Words): { title: string; text: string } {
  const { major, sub, subSub, jupiter, saturn, saturnPhase } = theme;
  const { periods } = words.text;
  const slowPlanet = (sentences: typeof periods.jupiter, { sign, favourable }: Standing): string =>
    words.say(favourable ? sentences.helps : sentences.hinders, { sign });

  return {
    title: periods.titles[subSub.lord],
    text: words.paragraph(
      periods.focus[subSub.lord],
      words.say(periods.major[major.lord], { date: major.to }),
      words.say(periods.sub[sub.lord], { date: sub.to }),
      slowPlanet(periods.jupiter, jupiter),
      saturnPhase
        ? words.say(periods.saturnPhases[saturnPhase], { sign: saturn.sign })
        : slowPlanet(periods.saturn, saturn),
      saturnPhase && stage === 'minor' && periods.saturnPhaseForMinor,
    ),
  };
}
