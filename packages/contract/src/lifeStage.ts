export type LifeStage = 'minor' | 'adult' | 'elder';

/** Advice goes by age, not relation: none on jobs, romance or investing for a minor, and no job assumed for an elder. */
export function lifeStageOf(age: number): LifeStage {
  if (age < 18) return 'minor';
  return age < 65 ? 'adult' : 'elder';
}
