import type { ErrorBody } from '@astro/contract';
import { fetch } from 'expo/fetch';
import { apiUrl } from './apiUrl';
import { deviceZone } from './device';
import { failureOf, OFFLINE, type Failure } from './failure';

const TIMEOUT_MS = 30_000;

export interface Call {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | undefined>;
  body?: object;
}

export type Outcome = { data: unknown; error?: undefined } | { error: Failure };

type Reply = Awaited<ReturnType<typeof fetch>>;

export function send(
  { path, method = 'GET', query = {}, body }: Call,
  token: string | null,
  signal: AbortSignal,
  accept = 'application/json',
): Promise<Reply> {
  const given = Object.entries(query).filter((entry): entry is [string, string] => entry[1] !== undefined);
  const search = new URLSearchParams(given).toString();
  return fetch(`${apiUrl()}${path}${search && `?${search}`}`, {
    method,
    signal,
    body: body && JSON.stringify(body),
    headers: {
      Accept: accept,
      'X-Time-Zone': deviceZone(),
      ...(body && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
}

/** A refusal without our error body comes from a proxy in front of the backend. */
export async function refusalIn(reply: Reply): Promise<Failure> {
  const body: Partial<ErrorBody> | null = await reply.json().catch(() => null);
  if (body?.error) return failureOf(body.error);
  if (reply.status === 401) return { code: 'unauthorized' };
  return reply.status === 429 ? { code: 'rate_limited' } : OFFLINE;
}

/** One JSON request. It never throws. */
export async function request(call: Call, token: string | null, timeoutMs = TIMEOUT_MS): Promise<Outcome> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const reply = await send(call, token, controller.signal);
    if (!reply.ok) return { error: await refusalIn(reply) };
    return { data: reply.status === 204 ? null : await reply.json() };
  } catch {
    return { error: OFFLINE };
  } finally {
    clearTimeout(timer);
  }
}
