import { randomUUID } from 'node:crypto';
import { LIMITS } from '@astro/contract';
import { wordsFor } from '@astro/readings';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { ok, startBackend } from '../../test/harness';
import { charts, matches, threads } from '../db/schema';
import { loadMatch } from './report';

const TODAY = '2027-01-06';
const backend = await startBackend({ now: `${TODAY}T08:00:00Z` });
const { db } = backend.context;
afterAll(() => backend.stop());

async function family() {
  const account = await backend.signIn();
  const base = await account.addProfile({ gender: 'female' });
  const add = (fields) => account.addProfile({ relation: 'partner', ...fields });
  const ravi = await add({ name: 'Ravi', gender: 'male', birthDate: '1988-11-02', place: 'Nagpur' });
  const sam = await add({ name: 'Sam', birthDate: '1991-02-14', birthTime: null, timeUnknown: true });
  const post = (...partners) =>
    account.post('/matches', { baseProfileId: base.id, partnerIds: partners.map(({ id }) => id) });
  const listed = async (query = '') =>
    (await ok(account.get(`/matches${query}`))).matches.map(({ id }) => id);
  return { account, base, ravi, sam, add, post, listed };
}

async function addThread(match) {
  const id = randomUUID();
  const { userId, baseProfileId: profileId } = match;
  await db
    .insert(threads)
    .values({ id, userId, profileId, matchId: match.id, title: 'Us', updatedAt: new Date() });
  return id;
}

describe('a match', () => {
  it('has a result for each partner, in the order given', async () => {
    const { account, ravi, sam, post } = await family();
    const { status, body: match } = await post(sam, ravi);
    expect(status).toBe(201);
    expect(match.results.map(({ partnerId }) => partnerId)).toEqual([sam.id, ravi.id]);
    for (const { score, points, factors } of match.results) {
      expect(factors).toHaveLength(8);
      expect(factors.reduce((sum, factor) => sum + factor.points, 0)).toBe(points);
      expect(score).toBe(Math.round((points / 36) * 100));
    }
    expect(
      match.results.map(({ notes }) => /averaged.*Sam's chart is cast for noon/.test(notes.join())),
    ).toEqual([true, false]);
    expect(await ok(account.get(`/matches/${match.id}`))).toEqual(match);
    expect(await ok(account.get('/matches'))).toEqual({ matches: [match], next: null });

    const { partners } = await loadMatch(db, { user: account.user, today: TODAY }, match.id);
    expect(partners).toMatchObject([
      { name: 'Sam', result: match.results[0] },
      { name: 'Ravi', result: match.results[1] },
    ]);
  });

  it('follows an edit of birth data and a change of language', async () => {
    const { account, base, ravi, post } = await family();
    const { id, results } = await ok(post(ravi));
    const { birthDate, birthTime, placeId } = base;
    await ok(account.patch(`/profiles/${ravi.id}`, { birthDate, birthTime, placeId }));
    await ok(account.patch('/me', { language: 'hi' }));

    const after = await ok(account.get(`/matches/${id}`));
    // Two like Moons earn all but nadi's eight points.
    expect(results[0].points).not.toBe(28);
    expect(after).toMatchObject({ language: 'hi', results: [{ points: 28, score: 78 }] });
    expect(after.results[0].verdict).toBe(wordsFor('hi', TODAY).text.match.verdicts.good);
  });

  it('is worded for a child until the eighteenth birthday', async () => {
    const { add, post } = await family();
    const { results } = await ok(
      post(await add({ birthDate: '2009-01-07' }), await add({ birthDate: '2009-01-06' })),
    );
    expect(results.map(({ notes }) => notes.join().includes('A child'))).toEqual([true, false]);
  });

  it('needs one to four distinct partners', async () => {
    const { base, ravi, post, listed } = await family();
    const five = Array.from({ length: 5 }, () => ({ id: randomUUID() }));
    for (const [partners, fault] of [
      [[], 'required'],
      [five, 'too_many'],
      [[base], 'not_distinct'],
      [[ravi, { id: ravi.id.toUpperCase() }], 'not_distinct'],
    ]) {
      expect(await post(...partners)).toMatchObject({
        status: 400,
        body: { error: { fields: { partnerIds: fault } } },
      });
    }
    expect(await listed()).toEqual([]);
  });

  it("is out of another account's reach", async () => {
    const [mine, theirs] = [await family(), await family()];
    const { id } = await ok(mine.post(mine.ravi));
    const answers = await Promise.all([
      theirs.account.get(`/matches/${id}`),
      theirs.account.delete(`/matches/${id}`),
      theirs.post(theirs.ravi, mine.ravi),
      theirs.account.post('/matches', { baseProfileId: mine.base.id, partnerIds: [theirs.ravi.id] }),
    ]);
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect([await mine.listed(), await theirs.listed()]).toEqual([[id], []]);
  });

  it('takes its threads along when it, a partner or its base is deleted', async () => {
    const { account, base, ravi, sam, add, post, listed } = await family();
    const other = await add({ name: 'Noor' });
    const kept = await ok(post(other));
    const doomed = [
      await ok(post(other)),
      await ok(post(other, ravi)),
      await ok(account.post('/matches', { baseProfileId: sam.id, partnerIds: [base.id] })),
    ];
    const threadIds = await Promise.all(doomed.map(addThread));
    for (const path of [`/matches/${doomed[0].id}`, `/profiles/${ravi.id}`, `/profiles/${sam.id}`]) {
      expect((await account.delete(path)).status).toBe(204);
    }
    expect(await listed()).toEqual([kept.id]);
    for (const id of [...threadIds, ...doomed.map(({ id }) => id)])
      expect(await backend.tablesHolding(id)).toEqual([]);
  });

  it('waits for a pending chart, without hiding the list', async () => {
    const { account, ravi, sam, post } = await family();
    const { id } = await ok(post(ravi, sam));
    await db.delete(charts).where(eq(charts.profileId, ravi.id));
    for (const { body } of [await post(ravi), await account.get(`/matches/${id}`)])
      expect(body.error.code).toBe('chart_pending');
    expect((await ok(account.get('/matches'))).matches).toMatchObject([
      { id, results: [{ partnerId: sam.id }] },
    ]);
  });
});

describe('the list', () => {
  it('pages from the newest', async () => {
    const { account, ravi, post, listed } = await family();
    const [first, second, third] = [await ok(post(ravi)), await ok(post(ravi)), await ok(post(ravi))];
    const { next } = await ok(account.get('/matches?limit=2'));
    expect(await listed('?limit=2')).toEqual([third.id, second.id]);
    expect(await listed(`?limit=2&cursor=${next}`)).toEqual([first.id]);
    expect((await account.get('/matches?cursor=nonsense')).status).toBe(400);
  });

  it('holds its limit under parallel requests', async () => {
    const { account, base, ravi, post } = await family();
    const row = { userId: account.user.id, baseProfileId: base.id, createdAt: new Date() };
    await db.insert(matches).values(Array.from({ length: LIMITS.matches - 2 }, () => row));
    const answers = await Promise.all(Array.from({ length: 4 }, () => post(ravi)));
    expect(answers.map(({ status, body }) => body.error?.code ?? status).sort()).toEqual([
      201,
      201,
      'match_limit',
      'match_limit',
    ]);
  });
});
