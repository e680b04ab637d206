import {
  alertHitSchema,
  alertListSchema,
  alertRuleSchema,
  alertTopicSchema,
  inboxSchema,
  pushListSchema,
  type AlertHit,
  type AlertInput,
  type AlertPatch,
  type AlertRule,
  type Push,
  type Topic,
} from '@astro/contract';
import { api, removeRecord, type PageArg } from './base';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    alerts: build.query<{ alerts: AlertRule[] }, void>({
      query: () => ({ path: '/alerts' }),
      responseSchema: alertListSchema,
    }),
    createAlert: build.mutation<AlertRule, AlertInput>({
      query: (body) => ({ path: '/alerts', method: 'POST', body }),
      responseSchema: alertRuleSchema,
    }),
    updateAlert: build.mutation<AlertRule, AlertPatch & { id: string }>({
      query: ({ id, ...body }) => ({ path: `/alerts/${id}`, method: 'PATCH', body }),
      responseSchema: alertRuleSchema,
    }),
    deleteAlert: build.mutation<null, string>({
      queryFn: (id, _context, _options, send) => removeRecord(`/alerts/${id}`, send),
      invalidatesTags: (_result, error) => (error ? [] : ['Inbox']),
    }),
    alertTopic: build.query<{ topic: Topic }, string>({
      query: (customText) => ({ path: '/alerts/topic', method: 'POST', body: { customText } }),
      responseSchema: alertTopicSchema,
    }),
    inbox: build.query<{ hits: AlertHit[]; unread: number; next: string | null }, PageArg>({
      query: (query) => ({ path: '/inbox', query }),
      responseSchema: inboxSchema,
      providesTags: ['Inbox'],
    }),
    markHit: build.mutation<AlertHit, { id: string; read: boolean }>({
      query: ({ id, read }) => ({ path: `/inbox/${id}`, method: 'PATCH', body: { read } }),
      responseSchema: alertHitSchema,
    }),
    collectPushes: build.mutation<{ pushes: Push[] }, string>({
      query: (token) => ({ path: '/pushes/collect', method: 'POST', body: { token } }),
      responseSchema: pushListSchema,
      extraOptions: { unseen: true },
      invalidatesTags: (result) => (result?.pushes.length ? ['Inbox'] : []),
    }),
  }),
});
