// A stand-in for the API behind expo/fetch. It shows that the app handles replies, not that the calls are right:
// the browser tests do that against the real backend.
import { ERROR_STATUS, type ErrorCode } from '@astro/contract';
import { sample } from './sample';

export interface Call {
  /** As in `GET /profiles/…/chart`, without the query. */
  route: string;
  /** The first id in the path. */
  id?: string;
  query: Record<string, string>;
  headers: Record<string, string>;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
  signal: AbortSignal;
}

const ID = /[0-9a-f-]{36}/;

class Reply {
  constructor(
    public status: number,
    private data: unknown,
    public body?: object,
  ) {}
  get ok() {
    return this.status < 300;
  }
  json = async () => JSON.parse(JSON.stringify(this.data));
}

export const refusal = (code: ErrorCode, more = {}) =>
  new Reply(ERROR_STATUS[code], { error: { code, message: code, ...more } });

/** An answer's stream, which the test writes piece by piece. */
export function answerStream({ signal }: Call) {
  const chunks: (Uint8Array | null | Error)[] = [];
  let wake = () => {};
  const push = (chunk) => (chunks.push(chunk), wake());
  signal.addEventListener('abort', () => push(new Error('aborted')));
  async function read() {
    while (chunks.length === 0) await new Promise<void>((resolve) => (wake = resolve));
    const value = chunks.shift();
    if (value instanceof Error) throw value;
    return { done: value === null, value };
  }
  const encode = (event, data) => Buffer.from(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  const finish = { followUps: ['And next month?'], evidence: [{ text: 'Jupiter helps.' }], topic: 'career' };
  return {
    reply: new Reply(200, null, { getReader: () => ({ read }) }),
    encode,
    push,
    send: (event: string, data: object) => push(encode(event, data)),
    done: (more = {}) =>
      push(
        encode('done', {
          ...finish,
          source: 'model',
          remaining: 29,
          askOnProfileId: null,
          saved: true,
          ...more,
        }),
      ),
    cut: () => push(null),
  };
}

const usual = (): Record<string, (call: Call) => unknown> => ({
  'GET /health': () => ({}),
  'POST /auth/code': () => ({ delivery: 'email' }),
  'POST /auth/session': () => ({ token: 'token', user: sample.user }),
  'DELETE /auth/session': () => null,
  'GET /me': () => backend.user,
  'PATCH /me': ({ body }) => (backend.user = { ...backend.user, ...body }),
  'GET /profiles': () => ({ profiles: backend.profiles }),
  'GET /profiles/:id/outlook': ({ id, query }) => ({ ...sample.outlook, ...stamp(id), date: query.date }),
  'GET /profiles/:id/chart': ({ id }) => ({ ...sample.chart, ...stamp(id) }),
  'GET /threads': () => ({ threads: [], next: null }),
  'GET /matches': () => ({ matches: [], next: null }),
  'GET /alerts': () => ({ alerts: [] }),
  'GET /inbox': () => ({ hits: [], unread: 0, next: null }),
  'POST /pushes/collect': () => ({ pushes: [] }),
});

const stamp = (profileId) => ({
  profileId,
  revision: backend.profiles.find(({ id }) => id === profileId)?.revision,
  language: backend.user.language,
});

export const backend = {
  user: sample.user,
  profiles: [sample.self, sample.relative],
  reachable: true,
  calls: [] as Call[],
  handlers: usual(),

  /** Answers a route such as `PATCH /profiles/:id` with JSON, a `refusal`, or null for 204. Others get 404. */
  on(route: string, handler: (call: Call) => unknown) {
    this.handlers[route] = handler;
  },
  /** This stand-in stores no answers, so a test that asks keeps it from saying that there are none. */
  withholdThreads() {
    for (const route of ['GET /threads', 'GET /threads/:id/messages'])
      this.on(route, () => refusal('unavailable'));
  },
  callsTo(route: string): Call[] {
    return this.calls.filter((call) => call.route === route);
  },

  async fetch(address: string, { method, headers, body, signal }) {
    const [path, search] = address.split('/api')[1].split('?');
    const call: Call = {
      route: `${method} ${path.replace(ID, ':id')}`,
      id: ID.exec(path)?.[0],
      query: Object.fromEntries(new URLSearchParams(search)),
      headers,
      body: body && JSON.parse(body),
      signal,
    };
    this.calls.push(call);
    if (!this.reachable) throw new TypeError('Network request failed');
    const result = await (this.handlers[call.route] ?? (() => refusal('not_found')))(call);
    return result instanceof Reply ? result : new Reply(result === null ? 204 : 200, result);
  },

  reset() {
    const profiles = [sample.self, sample.relative];
    Object.assign(this, { user: sample.user, profiles, reachable: true, calls: [], handlers: usual() });
  },
};
