import type { DailyOutlook, LocalDate } from '@astro/contract';
import { forecastFor } from '@astro/jyotish';
import { composeOutlook } from '@astro/readings';
import { and, eq, sql } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import type { Db } from '../db';
import { outlooks, profiles, type UserRow } from '../db/schema';
import { chartedProfile, subjectOf, type ChartedProfile } from '../profiles/load';

function compose(profile: ChartedProfile, date: LocalDate, { language, zone }: UserRow): DailyOutlook {
  const { id: profileId, revision, chart } = profile;
  const forecast = forecastFor(chart, zone);
  const composed = composeOutlook({ forecast, date, subject: subjectOf(profile, date), language });
  const mindAnswers = composed.mindAnswers.map((answer, index) => ({
    ...answer,
    threadId: uuidFromName([date, composed.mindQuestions[index], answer.text].join('\n'), profileId),
  }));
  return { profileId, revision, ...composed, mindAnswers };
}

/** Stores nothing if the profile has been edited since it was read. `for share` waits for an edit under way. */
async function store(db: Db, outlook: DailyOutlook, zone: string): Promise<void> {
  const { profileId, date, revision, language } = outlook;
  await db
    .insert(outlooks)
    .select(
      sql`select id, ${date}::date, user_id, ${language}, ${zone}, ${JSON.stringify(outlook)}::text::json
          from ${profiles} where id = ${profileId} and revision = ${revision} for share`,
    )
    .onConflictDoUpdate({
      target: [outlooks.profileId, outlooks.date],
      set: { language, zone, outlook: sql`excluded.outlook` },
    });
}

export type OutlookReader = (user: UserRow, profileId: string, date: LocalDate) => Promise<DailyOutlook>;

/** Reads the stored outlook of one of the user's profiles, and makes it first if it is missing or out of date. */
export function outlookReader(db: Db): OutlookReader {
  const stored = db
    .select({ outlook: outlooks.outlook })
    .from(outlooks)
    .where(
      and(
        eq(outlooks.profileId, sql.placeholder('profileId')),
        eq(outlooks.userId, sql.placeholder('id')),
        eq(outlooks.date, sql.placeholder('date')),
        eq(outlooks.language, sql.placeholder('language')),
        eq(outlooks.zone, sql.placeholder('zone')),
      ),
    )
    .prepare('stored_outlook');

  return async (user, profileId, date) => {
    const [row] = await stored.execute({ ...user, profileId, date });
    if (row) return row.outlook;
    const outlook = compose(await chartedProfile(db, user.id, profileId), date, user);
    await store(db, outlook, user.zone);
    return outlook;
  };
}
