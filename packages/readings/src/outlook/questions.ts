import type { LifeStage, Sphere } from '@astro/contract';
import type { Catalog } from '../catalogs';
import { minorWording } from '../findings';
import type { Words } from '../words';

type SphereQuestions = Catalog['questions']['about'][Sphere];

export function questionsAbout(sphere: Sphere, stage: LifeStage, words: Words): SphereQuestions {
  const { about, elderCareer } = words.text.questions;
  if (stage === 'elder' && sphere === 'career') return elderCareer;
  return minorWording(sphere, stage, words)?.questions ?? about[sphere];
}
