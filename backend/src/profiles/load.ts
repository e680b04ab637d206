import { ageOn, type LocalDate } from '@astro/contract';
import type { BirthChart } from '@astro/jyotish';
import type { Subject } from '@astro/readings';
import { and, eq, getTableColumns, inArray, ne } from 'drizzle-orm';
import type { Db } from '../db';
import { charts, profiles, type ProfileRow } from '../db/schema';
import { ApiError, found } from '../errors';

export type ChartedProfile = ProfileRow & { chart: BirthChart; computedAt: Date };

const WITH_CHART = { ...getTableColumns(profiles), chart: charts.chart, computedAt: charts.computedAt };

/** The user's own first, then in the order in which they were made. */
export function listProfiles(db: Db, userId: string): Promise<ProfileRow[]> {
  return db
    .select()
    .from(profiles)
    .where(eq(profiles.userId, userId))
    .orderBy(ne(profiles.relation, 'self'), profiles.seq);
}

/** Refuses with 404 unless the profile is the user's. */
export async function ownedProfile(db: Db, userId: string, id: string): Promise<ProfileRow> {
  return found(
    await db
      .select()
      .from(profiles)
      .where(and(eq(profiles.id, id), eq(profiles.userId, userId))),
  );
}

/** In the order of `ids`. Refuses with 404 unless all are the user's, and with 409 while a chart is pending. */
export async function chartedProfiles(db: Db, userId: string, ids: string[]): Promise<ChartedProfile[]> {
  const rows = await db
    .select(WITH_CHART)
    .from(profiles)
    .leftJoin(charts, eq(charts.profileId, profiles.id))
    .where(and(inArray(profiles.id, ids), eq(profiles.userId, userId)));

  return ids
    .map((id) => found(rows.filter((row) => row.id === id)))
    .map(({ chart, computedAt, ...profile }) => {
      if (!chart || !computedAt) throw new ApiError('chart_pending');
      return { ...profile, chart, computedAt };
    });
}

/** Those of the user's profiles whose chart is not pending. */
export function readyProfiles(db: Db, userId: string): Promise<ChartedProfile[]> {
  return db
    .select(WITH_CHART)
    .from(profiles)
    .innerJoin(charts, eq(charts.profileId, profiles.id))
    .where(eq(profiles.userId, userId));
}

export async function chartedProfile(db: Db, userId: string, id: string): Promise<ChartedProfile> {
  return found(await chartedProfiles(db, userId, [id]));
}

export function subjectOf(
  { name, relation, birthDate }: Pick<ProfileRow, 'name' | 'relation' | 'birthDate'>,
  date: LocalDate,
): Subject {
  return { name, relation, age: ageOn(birthDate, date) };
}
