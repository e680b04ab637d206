import type { Match, MatchResult, Profile } from '@astro/contract';

export const TOTAL_POINTS = 36;

export type Column = MatchResult & { name: string };

/** A match with its people's names. */
export interface Report {
  baseName: string;
  partnerNames: string[];
  /** A partner whose chart is pending has none yet. */
  columns: Column[];
}

export function reportOf({ baseProfileId, partnerIds, results }: Match, profiles: Profile[]): Report {
  const nameOf = (profileId: string): string => profiles.find(({ id }) => id === profileId)?.name ?? '…';
  return {
    baseName: nameOf(baseProfileId),
    partnerNames: partnerIds.map(nameOf),
    columns: results.map((result) => ({ ...result, name: nameOf(result.partnerId) })),
  };
}
