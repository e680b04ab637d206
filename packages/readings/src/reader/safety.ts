import type { Words } from '../words';
import type { ReaderInput, Understanding } from './types';

export function distressReply(words: Words): string {
  return Object.values(words.text.answers.distress).join('\n\n');
}

/** A name as Markdown that shows it unchanged. */
export function literally(name: string): string {
  return name.replace(/[\\`*_[\]<>~&#|]/g, '\\$&');
}

export function requiredLines(
  { forecast, subject, match }: ReaderInput,
  sense: Understanding,
  words: Words,
): string[] {
  const { required } = words.text.answers;
  const charts = [forecast.chart, ...(match ?? []).map(({ chart }) => chart)];
  const lines = [
    subject.relation !== 'self' && words.say(required.theirChart, { name: literally(subject.name) }),
    subject.relation === 'self' && sense.relative && !match && required.ownChart,
    charts.some(({ birth }) => !birth.timeKnown) && required.unknownTime,
    (sense.topic === 'health' || sense.touchesHealth) && required.health,
  ];
  return lines.filter((line) => typeof line === 'string');
}
