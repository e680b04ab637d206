import {
  ageOn,
  lifeStageOf,
  type Language,
  type LocalDate,
  type Match,
  type MatchInput,
  type MatchResult,
} from '@astro/contract';
import { compareCharts, type BirthChart, type Comparison } from '@astro/jyotish';
import { describeComparison, wordsFor } from '@astro/readings';
import type { Db } from '../db';
import { chartedProfiles, type ChartedProfile } from '../profiles/load';
import { ownedMatch, type StoredMatch } from './store';

/** Who is looking at a match, and on which day of theirs. A signed-in request has this shape. */
export interface Viewer {
  user: { id: string; language: Language };
  today: LocalDate;
}

export interface ComparedPartner {
  name: string;
  chart: BirthChart;
  comparison: Comparison;
  result: MatchResult;
}

export const profileIdsOf = ({ baseProfileId, partnerIds }: MatchInput): string[] => [
  baseProfileId,
  ...partnerIds,
];

function comparePartner(
  base: ChartedProfile,
  partner: ChartedProfile,
  { user, today }: Viewer,
): ComparedPartner {
  const adults = [base, partner].every(({ birthDate }) => lifeStageOf(ageOn(birthDate, today)) !== 'minor');
  const comparison = compareCharts(base, partner, { adults });
  const names = { baseName: base.name, partnerName: partner.name };
  const result = {
    partnerId: partner.id,
    ...describeComparison(comparison, names, wordsFor(user.language, today)),
  };
  return { name: partner.name, chart: partner.chart, comparison, result };
}

/** Leaves out the results of a partner whose chart is not among `profiles`, and all of them if the base's is not. */
export function toMatch(
  { seq: _seq, createdAt, ...match }: StoredMatch,
  profiles: ChartedProfile[],
  viewer: Viewer,
): Match {
  const [base, ...partners] = profileIdsOf(match).map((id) => profiles.find((profile) => profile.id === id));
  return {
    ...match,
    results: partners.flatMap((partner) =>
      base && partner ? comparePartner(base, partner, viewer).result : [],
    ),
    language: viewer.user.language,
    createdAt: createdAt.toISOString(),
  };
}

/** What an answer about a match rests on. Refuses with 404 unless it is the viewer's, and 409 while a chart is pending. */
export async function loadMatch(
  db: Db,
  viewer: Viewer,
  id: string,
): Promise<{ base: ChartedProfile; partners: ComparedPartner[] }> {
  const match = await ownedMatch(db, viewer.user.id, id);
  const [base, ...partners] = await chartedProfiles(db, viewer.user.id, profileIdsOf(match));
  return { base: base!, partners: partners.map((partner) => comparePartner(base!, partner, viewer)) };
}
