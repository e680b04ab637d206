import type { Chart } from '@astro/contract';
import type { Yoga } from '@astro/jyotish';
import type { Words } from './words';

export function describeYoga({ key, planets }: Yoga, words: Words): Chart['yogas'][number] {
  const { name, description } = words.text.yogas[key];
  return { key, name, description, planets };
}
