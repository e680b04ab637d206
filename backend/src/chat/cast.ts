import type { BirthChart } from '@astro/jyotish';
import type { Subject } from '@astro/readings';
import type { Inquiry, MatchPartner } from './inquiry';

/** Someone whom an answer may speak of. */
export interface Member extends Partial<Subject> {
  name: string;
  /** What a model knows them as. */
  label: string;
  /** One private-use character, which stands for them until the check is over: a name like "Leo" would mislead it. */
  mark: string;
  chart?: BirthChart;
  partner?: MatchPartner;
}

const FIRST_MARK = 0xe000;
const MARKS = /[\uE000-\uE0FF]/g;

/** The subject, then the partners of a match, then the rest of the family. */
export function castOf({ subject, forecast, match = [], family = [] }: Inquiry): Member[] {
  const others = family.filter(({ id }) => id !== subject.id);
  const partners = match.map((partner) => ({
    ...others.find(({ id }) => id === partner.result.partnerId),
    name: partner.name,
    chart: partner.chart,
    partner,
  }));
  return [
    { ...subject, chart: forecast.chart },
    ...partners,
    ...others.filter(({ id }) => !partners.some((partner) => partner.id === id)),
  ].map((member, at) => ({ ...member, label: `[P${at + 1}]`, mark: String.fromCharCode(FIRST_MARK + at) }));
}

export function withNames(text: string, cast: Member[], write = (name: string): string => name): string {
  return text.replace(MARKS, (mark) => write(cast[mark.charCodeAt(0) - FIRST_MARK]?.name ?? ''));
}
