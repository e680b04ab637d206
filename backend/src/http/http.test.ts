import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { apiClient } from '../../test/client';
import { ok } from '../../test/harness';
import { backendForFile } from '../../test/suite';

const BUNDLE = '_expo/static/js/web/entry-0123456789abcdef0123456789abcdef.js';
const WEB_DIR = mkdtempSync(join(tmpdir(), 'web-build-'));
for (const [path, content] of Object.entries({
  'index.html': '<title>app</title>',
  'sw.js': 'worker',
  [BUNDLE]: 'bundle',
  [`${BUNDLE}.br`]: brotliCompressSync('bundle'),
})) {
  mkdirSync(dirname(join(WEB_DIR, path)), { recursive: true });
  writeFileSync(join(WEB_DIR, path), content);
}
afterAll(() => rmSync(WEB_DIR, { recursive: true }));

const backend = await backendForFile({ env: { WEB_DIR } });
const { visitor } = backend;
const account = await backend.signIn();
const browser = apiClient(backend.url, { 'accept-encoding': 'br, gzip' });

describe('a bad request names its cause', () => {
  test.each([
    ['malformed JSON', '{"email":', 'application/json', 400, /JSON/],
    ['no body', '', 'application/json', 400, /body/],
    ['a list', '[]', 'application/json', 400, /body/],
    ['an unknown value', '{"email":"a@example.org","language":"xx"}', 'application/json', 400, /language/],
    ['a form', 'email=a@example.org', 'application/x-www-form-urlencoded', 415, /application\/json/],
    ['129 KB', JSON.stringify({ email: 'a'.repeat(129 * 1024) }), 'application/json', 413, /128 KB/],
  ])('%s', async (_, body, type, status, cause) => {
    const answer = await visitor.post('/auth/code', undefined, { body, headers: { 'content-type': type } });
    expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringMatching(cause)]);
  });

  test.each([
    ['/inbox?cursor=%00', 400, /cursor/],
    ['/inbox?cursor=MWU5OQ', 400, /cursor/],
    ['/inbox?limit=201', 400, /limit/],
    ['/profiles/%00/chart', 404, /record/],
    ['/profiles/%E0%A4/chart', 400, /url/i],
    ['/nothing', 404, /route/],
  ])('%s', async (path, status, cause) => {
    const answer = await account.get(path);
    expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringMatching(cause)]);
  });
});

test('a call with the JSON header and no body is accepted', async () => {
  const leaving = await backend.signIn();
  const headers = { 'content-type': 'application/json' };
  expect((await leaving.delete('/auth/session', undefined, { headers })).status).toBe(204);
});

test('the OpenAPI document describes the routes from their schemas', async () => {
  const { paths } = await ok(visitor.get('/openapi.json'));

  expect(paths['/profiles'].post).toMatchObject({
    security: [{ session: [] }],
    requestBody: { content: { 'application/json': { schema: { properties: { name: { maxLength: 40 } } } } } },
    responses: { 201: expect.anything() },
  });
  expect(paths['/auth/code'].post.security).toBeUndefined();
  expect(Object.keys(paths).filter((path) => path.includes('*'))).toEqual([]);
});

describe('the web build', () => {
  test.each(['/', '/chat/123?from=a.b', '/index.html'])(
    '%s is the app, checked anew each time',
    async (path) => {
      const { status, body, headers } = await browser.get(path);
      expect([status, body, headers.get('cache-control')]).toEqual([200, '<title>app</title>', 'no-cache']);
    },
  );

  test('a hashed file is compressed and kept, and the service worker is not kept', async () => {
    const { body, headers } = await browser.get(`/${BUNDLE}`);

    expect([body, headers.get('content-encoding')]).toEqual(['bundle', 'br']);
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await browser.get('/sw.js')).headers.get('cache-control')).toBe('no-cache');
  });

  test.each(['/missing.js', '/..%2fpackage.json', '/%00.js', '/api/'])('%s is refused', async (path) => {
    expect([400, 404]).toContain((await browser.get(path)).status);
  });

  test('runs only its own scripts, over plain HTTP too', async () => {
    const { headers } = await browser.get('/');

    expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'none'/);
    expect(headers.get('content-security-policy')).not.toMatch(/upgrade-insecure|script-src/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect((await account.get('/me')).headers.get('cache-control')).toBe('no-store');
  });
});

describe('the log', () => {
  test('holds route patterns and statuses, and nothing of the user', async () => {
    const { id } = await account.addProfile({ name: 'Meenakshi', place: 'Madurai' });
    await account.get(`/profiles/${id}/chart`);
    await vi.waitFor(() =>
      expect(backend.logLines.join()).toContain('"route":"/api/profiles/:id/chart","status":200'),
    );

    for (const secret of [id, 'Meenakshi', 'Madurai', '1990-05-17', account.token, account.email]) {
      expect(backend.logLines.join()).not.toContain(secret);
    }
  });

  test('keeps the code of a database error, but not its parameters', async () => {
    const printed = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => printed.mockRestore());
    await backend.query(`alter table profiles add check (name <> 'Unwelcome')`);
    const { status, body } = await account.post(
      '/profiles',
      await account.profileInput({ name: 'Unwelcome', relation: 'friend' }),
    );

    expect([status, body]).toEqual([
      500,
      { error: { code: 'internal', message: 'Something went wrong on our side.' } },
    ]);
    expect(backend.logLines.join()).toContain('"code":"23514"');
    expect(backend.logLines.join()).not.toContain('Unwelcome');
  });
});

test('health is 503 while the database is away', async () => {
  const refused = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  vi.spyOn(backend.context.db, 'execute').mockRejectedValueOnce(
    new Error('Failed query', { cause: refused }),
  );

  expect(await visitor.get('/health')).toMatchObject({
    status: 503,
    body: { error: { code: 'unavailable' } },
  });
  expect(await visitor.get('/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});
