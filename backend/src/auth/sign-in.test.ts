import { afterAll, beforeAll, expect, test } from 'vitest';
import { startBackend } from '../../test/harness';
let backend;
beforeAll(async () => {
  backend = await startBackend();
});
afterAll(() => backend.stop());
test('signs in', async () => {
  const a = await backend.signIn();
  expect((await a.get('/me')).body).toEqual(a.user);
  expect((await a.get('/openapi.json')).status).toBe(200);
  expect((await a.delete('/me')).status).toBe(204);
});
