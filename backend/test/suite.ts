import { afterAll, beforeEach } from 'vitest';
import { startBackend, type Backend, type BackendOptions } from './harness';

/** One backend for the calling test file, whose clock is put back to `now` before each test. */
export async function backendForFile(options: BackendOptions = {}): Promise<Backend> {
  const backend = await startBackend(options);
  const { now } = options;
  if (now) beforeEach(() => backend.clock.set(now));
  afterAll(() => backend.stop());
  return backend;
}

/** The same call, so many times at once. */
export function atOnce<Result>(times: number, call: (index: number) => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: times }, (_, index) => call(index)));
}

/** How many answers had each status. */
export function countStatuses(answers: { status: number }[]): Record<number, number> {
  const counts = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
