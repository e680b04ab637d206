import { randomUUID } from 'node:crypto';
import type { Language, Profile, User } from '@astro/contract';
import type { Mailbox } from './mailbox';

export interface Answer {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, or else the text. */
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

/** Calls the API over HTTP, as the app does. */
export function apiClient(apiUrl: string, headers: Record<string, string> = {}) {
  /** The raw response, for reading a stream. */
  const send = (method: string, path: string, body?: unknown, init: RequestInit = {}) =>
    fetch(apiUrl + path, {
      method,
      body: JSON.stringify(body),
      ...init,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
        ...init.headers,
      },
    });

  const call =
    (method: string) =>
    async (path: string, body?: unknown, init?: RequestInit): Promise<Answer> => {
      const response = await send(method, path, body, init);
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    };

  return {
    headers,
    send,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that had to succeed. */
export async function ok(call: Promise<Answer>): Promise<Answer['body']> {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}

export interface SignInOptions {
  email?: string;
  language?: Language;
  zone?: string;
}

/** Signs in with the mailed code: by default a new account, on a phone in India. */
export async function signIn(apiUrl: string, mailbox: Mailbox, options: SignInOptions = {}) {
  const { email = `${randomUUID()}@example.org`, language, zone = 'Asia/Kolkata' } = options;
  const visitor = apiClient(apiUrl, { 'x-time-zone': zone });
  await ok(visitor.post('/auth/code', { email, language }));
  const session: { token: string; user: User } = await ok(
    visitor.post('/auth/session', { email, language, code: mailbox.codeFor(email) }),
  );
  const client = apiClient(apiUrl, { ...visitor.headers, authorization: `Bearer ${session.token}` });

  /** A body for `POST /profiles`: Asha, the user herself, born in Chennai. `place` is searched for. */
  async function profileInput({ place = 'Chennai', ...fields }: Record<string, unknown> = {}) {
    const { places } = await ok(client.get(`/places?q=${encodeURIComponent(String(place))}`));
    return {
      name: 'Asha',
      relation: 'self',
      birthDate: '1990-05-17',
      birthTime: '06:45',
      timeUnknown: false,
      placeId: places[0].id,
      ...fields,
    };
  }

  return {
    ...client,
    ...session,
    email,
    profileInput,
    addProfile: async (fields?: Record<string, unknown>): Promise<Profile> =>
      ok(client.post('/profiles', await profileInput(fields))),
  };
}

export type Account = Awaited<ReturnType<typeof signIn>>;
