import type { Profile, User } from '@astro/contract';
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut, started } from './actions';
import { accountApi } from './api/account';
import { profilesApi } from './api/profiles';
import { withRecord } from './pages';

interface AccountState {
  started: boolean;
  token: string | null;
  user: User | null;
  /** Null until known, which is not the same as having none. */
  profiles: Profile[] | null;
  activeProfileId: string | null;
}

/** `loading`: signed in, but the phone has no copy of the account and the backend has not yet sent one. */
export type SessionStatus = 'starting' | 'signedOut' | 'loading' | 'onboarding' | 'ready';

const initialState: AccountState = {
  started: false,
  token: null,
  user: null,
  profiles: null,
  activeProfileId: null,
};

const NO_PROFILES: Profile[] = [];
const isSelf = ({ relation }: Profile): boolean => relation === 'self';

const { signIn, user, updateUser, confirmAlertEmail } = accountApi.endpoints;
const { profiles, createProfile, updateProfile, deleteProfile } = profilesApi.endpoints;

export const userReceived = isAnyOf(
  user.matchFulfilled,
  updateUser.matchFulfilled,
  confirmAlertEmail.matchFulfilled,
);

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    profileSwitched(state, { payload }: PayloadAction<string>) {
      state.activeProfileId = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(started, (state, { payload }) => ({
        ...state,
        ...payload.stored.account,
        token: payload.token,
        started: true,
      }))
      .addCase(signedOut, () => ({ ...initialState, started: true }))
      .addMatcher(signIn.matchFulfilled, (state, { payload }) => ({ ...state, ...payload }))
      .addMatcher(userReceived, (state, { payload }) => {
        state.user = payload;
      })
      .addMatcher(profiles.matchFulfilled, (state, { payload }) => {
        state.profiles = payload.profiles;
      })
      .addMatcher(
        isAnyOf(createProfile.matchFulfilled, updateProfile.matchFulfilled),
        (state, { payload }) => {
          state.profiles = withRecord(state.profiles ?? [], payload);
        },
      )
      .addMatcher(deleteProfile.matchFulfilled, (state, { meta }) => {
        state.profiles &&= state.profiles.filter(({ id }) => id !== meta.arg.originalArgs);
      }),
  selectors: {
    selectStatus({ started, token, user, profiles }): SessionStatus {
      if (!started) return 'starting';
      if (!token) return 'signedOut';
      if (!user || !profiles) return 'loading';
      return profiles.some(isSelf) ? 'ready' : 'onboarding';
    },
    selectProfiles: (state): Profile[] => state.profiles ?? NO_PROFILES,
    selectActiveProfile: ({ profiles, activeProfileId }): Profile | undefined =>
      profiles?.find(({ id }) => id === activeProfileId) ?? profiles?.find(isSelf),
  },
});

export const { profileSwitched } = accountSlice.actions;
export const { selectStatus, selectProfiles, selectActiveProfile } = accountSlice.selectors;
