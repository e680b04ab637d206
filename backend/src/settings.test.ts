import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('needs nothing, and takes an empty variable as unset', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    PORT: 3000,
    HOST: '127.0.0.1',
    AI_PROVIDER: 'builtin',
    AI_TIMEOUT_MS: 30_000,
    AI_DAILY_CALLS: 5000,
    RATE_LIMIT_PER_MINUTE: 600,
  });
});

test('an endpoint chooses the model, unless another answerer is named', () => {
  const endpoint = { AI_BASE_URL: 'http://localhost:11434/v1', AI_MODEL: 'local' };
  expect(readSettings(endpoint).AI_PROVIDER).toBe('model');
  expect(readSettings({ ...endpoint, AI_PROVIDER: ' Standin ' }).AI_PROVIDER).toBe('standin');
});

test.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ PORT: '70000' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://user:secret@localhost/db' }, 'DATABASE_URL'],
  [{ SMTP_URL: 'secret' }, 'SMTP_URL'],
  [{ SMTP_URL: 'smtp://localhost' }, 'MAIL_FROM'],
  [{ MAIL_FROM: 'nobody' }, 'MAIL_FROM'],
  [{ NODE_ENV: 'production' }, 'SMTP_URL'],
  [{ AI_PROVIDER: 'oracle' }, 'AI_PROVIDER'],
  [{ AI_PROVIDER: 'model' }, 'AI_BASE_URL'],
  [{ AI_BASE_URL: 'http://localhost' }, 'AI_MODEL'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
])('%j is refused, naming %s and quoting no value', (environment, name) => {
  expect(() => readSettings(environment)).toThrow(new RegExp(`^The setting ${name} (?!.*secret)`));
});
