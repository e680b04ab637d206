import { afterAll, expect, it } from 'vitest';
import { ok, startBackend } from '../../test/harness';

const backend = await startBackend();
const account = await backend.signIn();
afterAll(() => backend.stop());

const search = (query) => account.get(`/places?q=${encodeURIComponent(query)}`);

it('searches places, best first', async () => {
  expect((await ok(search('சென்னை'))).places[0]).toEqual({
    id: '1264527',
    name: 'Chennai, Tamil Nadu, India',
    lat: 13.08784,
    lon: 80.27847,
    tz: 'Asia/Kolkata',
  });
  expect(await ok(search('xqzzyv'))).toEqual({ places: [] });
});

it('refuses a query that is too long, and a caller who is not signed in', async () => {
  expect(await search('a'.repeat(101))).toMatchObject({
    status: 400,
    body: { error: { fields: { q: 'too_long' } } },
  });
  expect((await backend.visitor.get('/places?q=pune')).status).toBe(401);
});

it('gives both offsets of a repeated clock time', async () => {
  const [berlin] = (await ok(search('Berlin'))).places;
  const clock = await ok(
    account.post('/birth-clock', { placeId: berlin.id, birthDate: '1995-09-24', birthTime: '2:30' }),
  );
  expect(clock).toEqual({ kind: 'repeated', offsets: [7200, 3600] });
});

it.each([
  [{ placeId: 'nowhere' }, { placeId: 'unknown_place' }],
  [{ birthDate: '1899-12-31' }, { birthDate: 'too_early' }],
  [{ birthDate: '2001-02-29' }, { birthDate: 'invalid_date' }],
  [{ birthTime: '24:00' }, { birthTime: 'invalid_time' }],
])('names the fault in %o', async (fault, fields) => {
  const birth = { placeId: '1264527', birthDate: '1990-05-17', birthTime: '06:45', ...fault };
  expect(await account.post('/birth-clock', birth)).toMatchObject({
    status: 400,
    body: { error: { fields } },
  });
});
