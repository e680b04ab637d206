import { dateAtOffset, type Language, type LocalDate } from '@astro/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { deviceLanguage, deviceZone } from '@/services/device';
import { userReceived } from './account';
import { started } from './actions';
import { accountApi } from './api/account';

interface Clock {
  today: LocalDate;
  zone: string;
}

interface DeviceState extends Clock {
  online: boolean;
  /** Of the screens. It follows the account's, and runs ahead of it while a change is being saved. */
  language: Language;
}

export function readClock(): Clock {
  const now = new Date();
  return { today: dateAtOffset(now.getTime(), -60 * now.getTimezoneOffset()), zone: deviceZone() };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: (): DeviceState => ({ ...readClock(), online: true, language: deviceLanguage() }),
  reducers: {
    clockRead(state, { payload }: PayloadAction<Clock>) {
      Object.assign(state, payload);
    },
    connectionChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(started, (state, { payload }) => {
        state.language = payload.stored.account?.user.language ?? state.language;
      })
      .addMatcher(accountApi.endpoints.signIn.matchFulfilled, (state, { payload }) => {
        state.language = payload.user.language;
      })
      .addMatcher(userReceived, (state, { payload }) => {
        state.language = payload.language;
      }),
});

export const { clockRead, connectionChanged, languageChosen } = deviceSlice.actions;
