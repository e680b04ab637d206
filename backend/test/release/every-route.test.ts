import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok } from '../client';
import { furnishedAccount, type Furnished } from '../seed';
import { backendForFile } from '../suite';
import { callsOn, pathOf, type Call } from './calls';
import { readEverything } from './everything';

const backend = await backendForFile({
  now: '2027-01-06T09:00:00Z',
  env: { RATE_LIMIT_PER_MINUTE: '100000', LOG_LEVEL: 'debug' },
});

const make = ({ account }: Furnished, call: Call) => account[call.method](pathOf(call), call.body);
const nameOf = ({ method, route }: Call) => `${method} ${route}`;

test('the calls here cover every route of the OpenAPI document', async () => {
  const { paths } = await ok(backend.visitor.get('/openapi.json'));
  const documented = Object.entries(paths).flatMap(([route, methods]) =>
    Object.keys(methods).map((method) => `${method} ${route.replace('/api', '')}`),
  );
  const called = callsOn(await furnishedAccount(backend)).map(nameOf);
  expect(documented.filter((name) => ![...called, 'get /openapi.json'].includes(name))).toEqual([]);
});

test("another account's id is 404 wherever it stands, and changes nothing", async () => {
  const [owner, other] = [await furnishedAccount(backend), await furnishedAccount(backend)];
  await ok(owner.account.patch('/me', { pushToken: `local-${owner.self.id}` }));
  const before = await Promise.all([owner, other].map(({ account }) => readEverything(account)));
  const idsOf = ({ self, partner, match, threadId, rule, hit }: Furnished) => [
    self.id,
    partner.id,
    match.id,
    threadId,
    rule.id,
    hit.id,
  ];

  // Each of the caller's own ids in each call is swapped for the owner's, one place at a time.
  const trespasses = callsOn(other)
    .filter(({ route }) => route !== '/me')
    .flatMap((call) => {
      const text = JSON.stringify(call);
      return idsOf(other).flatMap((id, index) =>
        Array.from(text.matchAll(new RegExp(id, 'g')), ({ index: at }) =>
          JSON.parse(text.slice(0, at) + idsOf(owner)[index] + text.slice(at + id.length)),
        ),
      );
    });
  const question = { id: owner.questionId, profileId: other.self.id, text: 'And next month?' };
  trespasses.push(
    { method: 'get', route: '/threads', query: { matchId: owner.match.id } },
    { method: 'post', route: '/threads/{id}/messages', id: owner.threadId, body: question },
    { method: 'post', route: '/threads/{id}/messages', id: other.threadId, body: question },
  );

  const allowed = [];
  for (const call of trespasses) if ((await make(other, call)).status !== 404) allowed.push(call);
  expect(trespasses.length).toBeGreaterThan(20);
  expect(allowed).toEqual([]);
  expect(await Promise.all([owner, other].map(({ account }) => readEverything(account)))).toEqual(before);
});

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    '\0',
    "' or 1=1 --",
    '__proto__',
    'constructor',
    '{planet}',
    '$&',
    '१२३',
    '-1',
    '1e999',
    'x'.repeat(5000),
  ),
  fc.constantFrom(
    '0000-00-00',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '1900-01-01',
    '24:00',
    '99999999999999999999',
  ),
);
const oddValue = fc.oneof(
  { arbitrary: oddText, weight: 3 },
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom('\ud800', 2 ** 53, [], [[]], undefined),
);

test('odd values get no 500 from any route', async () => {
  const furnished = await furnishedAccount(backend);
  const calls = callsOn(furnished).filter(({ id, query, body }) => id || query || body);
  for (const call of calls) {
    const places = [
      ...(call.id ? [oddText.map((id) => ({ ...call, id: id || '-' }))] : []),
      ...(call.query ? [...Object.keys(call.query), 'cursor'] : []).map((name) =>
        oddText.map((value) => ({ ...call, query: { ...call.query, [name]: value } })),
      ),
      ...Object.keys(call.body ?? {}).map((name) =>
        oddValue.map((value) => ({ ...call, body: { ...call.body, [name]: value } })),
      ),
      ...(call.body ? [oddValue.map((body) => ({ ...call, body }))] : []),
    ];
    await fc.assert(
      fc.asyncProperty(fc.oneof(...places), async (odd) => {
        const { status, body } = await make(furnished, odd);
        expect(status, nameOf(call)).toBeLessThan(500);
        if (typeof body === 'string') expect(body).not.toContain('"internal"');
        else if (status >= 400)
          expect(body.error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
      }),
      { numRuns: 15 * places.length },
    );
  }
}, 180_000);

test('a full run leaves no question, answer, birth detail, code or token in the log', async () => {
  const furnished = await furnishedAccount(backend);
  const { account } = furnished;
  const { messages } = await readEverything(account);
  const code = backend.mailbox.codeFor(account.email);
  for (const call of callsOn(furnished)) await make(furnished, call);

  const log = backend.logLines.join('\n');
  const secrets = [
    ...messages.map(({ text }) => text.slice(0, 25)),
    ...['good match', 'A new job', 'Asha', 'Meera', 'Pune', 'Chennai', '1990-05-17', '1992-07-10'],
    ...[account.token, account.email, `"${code}`],
  ];
  expect(log).toContain('/api/profiles');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});
