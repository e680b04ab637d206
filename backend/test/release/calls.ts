import { randomUUID } from 'node:crypto';
import type { Furnished } from '../seed';

export interface Call {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** As the OpenAPI document has it. */
  route: string;
  id?: string;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
}

export function pathOf({ route, id = '', query }: Call): string {
  const search = new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [name, String(value)]),
  );
  return route.replace('{id}', encodeURIComponent(id)) + (search.size ? `?${search}` : '');
}

/** A well-formed call of every route, on an account's own records. What destroys comes last. */
export function callsOn({ account, self, partner, match, threadId, rule, hit }: Furnished): Call[] {
  const { email } = account;
  const profileId = self.id;
  const birth = { placeId: self.placeId, birthDate: '1992-07-10', birthTime: '08:00' };
  const person = {
    name: 'Meera',
    relation: 'sibling',
    gender: 'female',
    timeUnknown: false,
    utcOffsetSeconds: 19_800,
    ...birth,
  };
  const alert = {
    profileId,
    goal: 'custom',
    customText: 'A new job',
    channels: ['inbox'],
    active: true,
    endsOn: '2099-01-01',
  };
  const page = { limit: 50 };
  return [
    { method: 'get', route: '/health' },
    { method: 'post', route: '/auth/code', body: { email, language: 'en' } },
    { method: 'post', route: '/auth/session', body: { email, code: '123456', language: 'en' } },
    { method: 'get', route: '/me' },
    {
      method: 'patch',
      route: '/me',
      body: { language: 'en', saveChats: true, pushToken: `local-${profileId}` },
    },
    { method: 'post', route: '/me/alert-email', body: { email: `alerts-${email}` } },
    { method: 'put', route: '/me/alert-email', body: { email: `alerts-${email}`, code: '123456' } },
    { method: 'get', route: '/places', query: { q: 'Pune' } },
    { method: 'post', route: '/birth-clock', body: birth },
    { method: 'get', route: '/profiles' },
    { method: 'post', route: '/profiles', body: person },
    { method: 'patch', route: '/profiles/{id}', id: partner.id, body: person },
    { method: 'get', route: '/profiles/{id}/chart', id: profileId },
    { method: 'get', route: '/profiles/{id}/outlook', id: profileId, query: { date: '2027-01-07' } },
    { method: 'get', route: '/threads', query: { profileId, ...page } },
    { method: 'get', route: '/threads/{id}/messages', id: threadId, query: page },
    {
      method: 'post',
      route: '/threads/{id}/messages',
      id: randomUUID(),
      body: {
        id: randomUUID(),
        profileId,
        matchId: match.id,
        text: 'Are we a good match?',
        save: true,
        history: [],
      },
    },
    { method: 'put', route: '/threads/{id}', id: threadId, body: { profileId, date: '2027-01-06' } },
    { method: 'get', route: '/matches', query: page },
    { method: 'post', route: '/matches', body: { baseProfileId: profileId, partnerIds: [partner.id] } },
    { method: 'get', route: '/matches/{id}', id: match.id },
    { method: 'get', route: '/alerts' },
    { method: 'post', route: '/alerts', body: alert },
    { method: 'patch', route: '/alerts/{id}', id: rule.id, body: alert },
    { method: 'post', route: '/alerts/topic', body: { customText: 'A new job' } },
    { method: 'get', route: '/inbox', query: page },
    { method: 'patch', route: '/inbox/{id}', id: hit.id, body: { read: true } },
    { method: 'post', route: '/pushes/collect', body: { token: `local-${profileId}` } },
    { method: 'delete', route: '/alerts/{id}', id: rule.id },
    { method: 'delete', route: '/matches/{id}', id: match.id },
    { method: 'delete', route: '/threads/{id}', id: threadId },
    { method: 'delete', route: '/profiles/{id}', id: partner.id },
    { method: 'delete', route: '/threads' },
    { method: 'delete', route: '/me' },
    { method: 'delete', route: '/auth/session' },
  ];
}
