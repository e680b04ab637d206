import type { AlertHit, AlertRule } from '@astro/contract';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { restored, signedOut } from './actions';
import { alertsApi } from './api/alerts';
import { onePage, withPage, withRecord, type Pages } from './pages';
import { goneProfiles } from './removals';

interface AlertsState {
  rules: AlertRule[] | null;
  inbox: Pages<AlertHit> | null;
  unread: number;
}

const initialState: AlertsState = { rules: null, inbox: null, unread: 0 };

function dropRules(state: AlertsState, gone: (rule: { id: string; profileId: string }) => boolean): void {
  if (state.rules?.some(gone)) state.rules = state.rules.filter((rule) => !gone(rule));
  const lost = state.inbox?.items.filter(({ ruleId, profileId }) => gone({ id: ruleId, profileId })) ?? [];
  if (!state.inbox || lost.length === 0) return;
  state.inbox.items = state.inbox.items.filter((hit) => !lost.includes(hit));
  state.unread -= lost.filter(({ read }) => !read).length;
}

const { alerts, createAlert, updateAlert, deleteAlert, inbox, markHit } = alertsApi.endpoints;

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(restored, (state, { payload }) => {
        state.rules ??= payload.alerts ?? null;
        if (state.inbox || !payload.inbox) return;
        state.inbox = onePage(payload.inbox.hits);
        state.unread = payload.inbox.unread;
      })
      .addCase(signedOut, () => initialState)
      .addMatcher(alerts.matchFulfilled, (state, { payload }) => {
        state.rules = payload.alerts;
      })
      .addMatcher(isAnyOf(createAlert.matchFulfilled, updateAlert.matchFulfilled), (state, { payload }) => {
        state.rules = withRecord(state.rules ?? [], payload);
      })
      .addMatcher(deleteAlert.matchFulfilled, (state, { meta }) =>
        dropRules(state, ({ id }) => id === meta.arg.originalArgs),
      )
      .addMatcher(inbox.matchFulfilled, (state, { payload, meta }) => {
        state.inbox = withPage(state.inbox, payload.hits, payload.next, meta.arg.originalArgs.cursor);
        state.unread = payload.unread;
      })
      .addMatcher(markHit.matchFulfilled, (state, { payload }) => {
        const hit = state.inbox?.items.find(({ id }) => id === payload.id);
        if (!hit || hit.read === payload.read) return;
        hit.read = payload.read;
        state.unread += payload.read ? -1 : 1;
      })
      .addDefaultCase((state, action) => {
        const gone = goneProfiles(action);
        if (gone) dropRules(state, ({ profileId }) => gone(profileId));
      }),
});
