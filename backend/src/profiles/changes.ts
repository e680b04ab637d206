import { isDeepStrictEqual } from 'node:util';
import { LIMITS, type LocalDate, type ProfileInput, type ProfilePatch } from '@astro/contract';
import { eq, inArray } from 'drizzle-orm';
import { withAccountLock } from '../auth/users';
import type { Context } from '../context';
import type { Db } from '../db';
import { charts, matches, matchPartners, outlooks, profiles, type ProfileRow } from '../db/schema';
import { ApiError, found } from '../errors';
import { sendJob } from '../jobs/queues';
import { birthOf, resolveBirth } from './birth';
import { completeChart } from './charts';
import { listProfiles, ownedProfile } from './load';

const isSelf = ({ relation }: Pick<ProfileRow, 'relation'>): boolean => relation === 'self';

/** Writes a profile under its account's lock, with its chart if it needs one. */
async function saveProfile(
  context: Context,
  userId: string,
  write: (tx: Db) => Promise<ProfileRow>,
): Promise<ProfileRow> {
  const saved = await withAccountLock(context.db, userId, async (tx) => {
    const profile = await write(tx);
    return profile.chartPending ? completeChart(context, tx, profile) : profile;
  });
  if (saved.chartPending) await sendJob(context, 'pending-charts');
  return saved;
}

export function createProfile(
  context: Context,
  userId: string,
  input: ProfileInput,
  today: LocalDate,
): Promise<ProfileRow> {
  const { name, relation, gender } = input;
  const birth = resolveBirth(input, today);
  const createdAt = new Date(context.clock());

  return saveProfile(context, userId, async (tx) => {
    const others = await listProfiles(tx, userId);
    if (isSelf(input) && others.some(isSelf)) throw new ApiError('self_profile_exists');
    // One place is always kept for the user's own.
    if ([...others, input].filter((each) => !isSelf(each)).length >= LIMITS.profiles) {
      throw new ApiError('profile_limit');
    }
    const row = { userId, name, relation, gender, ...birth, chartPending: true, createdAt };
    return found(await tx.insert(profiles).values(row).returning());
  });
}

export function editProfile(
  context: Context,
  { userId, id }: Pick<ProfileRow, 'userId' | 'id'>,
  patch: ProfilePatch,
  today: LocalDate,
): Promise<ProfileRow> {
  return saveProfile(context, userId, async (tx) => {
    const all = await listProfiles(tx, userId);
    const stored = found(all.filter((profile) => profile.id === id));
    const { name = stored.name, relation = stored.relation, gender = stored.gender } = patch;
    if (isSelf(stored) && relation !== 'self') throw new ApiError('self_profile_required');
    if (!isSelf(stored) && relation === 'self' && all.some(isSelf)) throw new ApiError('self_profile_exists');

    const edits = { name, relation, gender, ...resolveBirth(patch, today, stored) };
    if (isDeepStrictEqual({ ...stored, ...edits }, stored)) return stored;

    const chartPending = stored.chartPending || !isDeepStrictEqual(birthOf(edits), birthOf(stored));
    const edited = await tx
      .update(profiles)
      .set({ ...edits, chartPending, revision: stored.revision + 1 })
      .where(eq(profiles.id, id))
      .returning();
    if (chartPending) await tx.delete(charts).where(eq(charts.profileId, id));
    // Outlooks also hold the name.
    await tx.delete(outlooks).where(eq(outlooks.profileId, id));
    return found(edited);
  });
}

export async function deleteProfile({ db, events }: Context, userId: string, id: string): Promise<void> {
  const endedMatches = await withAccountLock(db, userId, async (tx) => {
    if (isSelf(await ownedProfile(tx, userId, id))) throw new ApiError('self_profile_required');
    const asPartner = tx
      .select({ id: matchPartners.matchId })
      .from(matchPartners)
      .where(eq(matchPartners.profileId, id));
    const deleted = await tx
      .delete(matches)
      .where(inArray(matches.id, asPartner))
      .returning({ id: matches.id });
    await tx.delete(profiles).where(eq(profiles.id, id));
    return deleted;
  });
  events.emit('ended', { userId, profileId: id });
  for (const match of endedMatches) events.emit('ended', { userId, matchId: match.id });
}
