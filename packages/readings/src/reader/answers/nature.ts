import type { Sphere } from '@astro/contract';
import { describeYoga } from '../../yogas';
import { suitsAge } from '../followUps';
import { alreadySaid, bold, type Asking, type Draft } from './asking';
import { ascendantLine, birthLine, keyPlanet, promiseOf, starLine } from './natal';

const PORTRAITS: Partial<Record<Sphere, 'career' | 'relationships' | 'finance' | 'education'>> = {
  career: 'career',
  relationships: 'relationships',
  finance: 'finance',
  investment: 'finance',
  education: 'education',
};

/** Each fact of the birth chart that describes a person, with its trait. */
export function traitsOf(
  asking: Asking,
): Record<'moon' | 'star', [string, string]> & { ascendant: [string, string] | null } {
  const { ascendant, planets } = asking.forecast.chart;
  const { nature } = asking.words.text.answers;
  return {
    ascendant: ascendant && [ascendantLine(asking), nature.ascendant[ascendant.sign]],
    moon: [birthLine('moon', asking), nature.moon[planets.moon.sign]],
    star: [starLine(asking), nature.nakshatra[planets.moon.nakshatra]],
  };
}

/** "What am I like?", as a whole or in one sphere. */
export function portray(asking: Asking): Draft {
  const {
    forecast: { chart },
    sense: { topic },
    stage,
    words,
  } = asking;
  const { nature, minor } = words.text.answers;
  const { ascendant, moon, star } = traitsOf(asking);
  const traits = [...(ascendant ? [ascendant] : []), moon, star];
  const facts = traits.map(([fact]) => fact);
  const tooYoung = stage === 'minor' && !suitsAge(topic, stage);
  const sphere = tooYoung && topic === 'career' ? 'education' : topic;
  const portrait = sphere !== 'general' && !(tooYoung && sphere === topic) && PORTRAITS[sphere];

  if (!portrait) {
    const [[firstFact, firstTrait] = moon, ...rest] = traits;
    const yoga = chart.yogas.slice(0, 1).map((each) => describeYoga(each, words));
    return {
      evidence: facts,
      write: () => [
        tooYoung && minor.note,
        words.paragraph(bold(firstTrait), firstFact),
        ...rest.map((trait) => words.paragraph(...trait)),
        sphere !== 'general' && !tooYoung && promiseOf(sphere, asking),
        ...yoga.map(({ name, description }) =>
          words.say(words.text.answers.yogas.one, { name, description }),
        ),
      ],
    };
  }
  const planet = keyPlanet(sphere, chart);
  const unheard = traits.filter(([, trait]) => !alreadySaid(asking, trait));
  return {
    evidence: [birthLine(planet, asking), ...facts],
    write: () => [
      tooYoung && minor.note,
      bold(nature[portrait][planet]),
      promiseOf(sphere, asking),
      ...unheard.map((trait) => words.paragraph(...trait)),
    ],
  };
}
