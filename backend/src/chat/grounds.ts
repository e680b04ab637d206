import type { Question } from '@astro/contract';
import { forecastFor } from '@astro/jyotish';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db';
import { charts, messages, profiles, threads } from '../db/schema';
import { ApiError, found, invalidFields } from '../errors';
import { loadMatch } from '../matches';
import { subjectOf } from '../profiles/load';
import type { NewThread } from './exchanges';
import type { Inquiry } from './inquiry';
import type { Asker } from './quota';

export interface Loaded {
  /** As it is stored, or as it will be. */
  thread: NewThread;
  exists: boolean;
  /** Whether any stored message has the question's id. */
  isKnownId: boolean;
  /** Null while the profile's chart is pending. */
  grounds: Omit<Inquiry, 'question' | 'history'> | null;
}

/** Reads what a question is about. Refuses another account's records, and any subject but the thread's own. */
export async function loadGrounds(
  db: Db,
  asker: Asker,
  threadId: string,
  question: Question,
): Promise<Loaded> {
  const { user, today } = asker;
  const { id, name, relation, birthDate, gender } = profiles;
  // One statement with a row for each profile, since each further one delays the answer's first word.
  const rows = await db
    .select({
      profile: { id, name, relation, birthDate, gender },
      chart: charts.chart,
      stored: { userId: threads.userId, profileId: threads.profileId, matchId: threads.matchId },
      knownId: messages.id,
    })
    .from(profiles)
    .leftJoin(charts, and(eq(charts.profileId, id), eq(id, question.profileId)))
    .leftJoin(threads, eq(threads.id, threadId))
    .leftJoin(messages, eq(messages.id, question.id))
    .where(eq(profiles.userId, user.id));

  const { profile, chart, stored, knownId } = found(
    rows.filter((row) => row.profile.id === question.profileId),
  );
  if (stored && stored.userId !== user.id) throw new ApiError('not_found');
  const matchId = question.matchId ?? stored?.matchId ?? null;
  const match = matchId ? await loadMatch(db, asker, matchId) : undefined;
  // A match's thread belongs to its base profile, whichever of its people the client names.
  if (match?.partners.some(({ result }) => result.partnerId === profile.id)) {
    return loadGrounds(db, asker, threadId, { ...question, profileId: match.base.id });
  }
  if ([stored?.profileId, match?.base.id].some((subject) => subject && subject !== profile.id)) {
    throw invalidFields({ profileId: 'invalid' });
  }
  if (stored && stored.matchId !== matchId) throw invalidFields({ matchId: 'invalid' });

  return {
    thread: { id: threadId, userId: user.id, profileId: profile.id, matchId },
    exists: stored !== null,
    isKnownId: knownId !== null,
    grounds: chart && {
      today,
      language: user.language,
      forecast: forecastFor(chart, user.zone),
      subject: { ...subjectOf(profile, today), id: profile.id },
      family: rows.map((row) => ({ ...row.profile, ...subjectOf(row.profile, today) })),
      match: match?.partners,
    },
  };
}
