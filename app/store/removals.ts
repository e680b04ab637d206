import type { UnknownAction } from '@reduxjs/toolkit';
import { matchesLost } from './actions';
import { matchesApi } from './api/matches';
import { profilesApi } from './api/profiles';
import { threadsApi } from './api/threads';

const { profiles, deleteProfile } = profilesApi.endpoints;
const { deleteThread, clearHistory } = threadsApi.endpoints;

/** If the action shows profiles to be gone, here or on another device, the test for them. */
export function goneProfiles(action: UnknownAction): ((profileId: string) => boolean) | undefined {
  if (deleteProfile.matchFulfilled(action)) return (id) => id === action.meta.arg.originalArgs;
  if (profiles.matchFulfilled(action)) return (id) => !action.payload.profiles.some((kept) => kept.id === id);
}

interface Owned {
  id: string;
  profileId: string;
  matchId: string | null;
}

/** If the action removes threads, the test for them. */
export function goneThreads(action: UnknownAction): ((thread: Owned) => boolean) | undefined {
  if (clearHistory.matchFulfilled(action)) return () => true;
  if (deleteThread.matchFulfilled(action)) return ({ id }) => id === action.meta.arg.originalArgs;
  if (matchesApi.endpoints.deleteMatch.matchFulfilled(action)) {
    return ({ matchId }) => matchId === action.meta.arg.originalArgs;
  }
  if (matchesLost.match(action)) return ({ matchId }) => action.payload.some((id) => id === matchId);
  const profileIsGone = goneProfiles(action);
  return profileIsGone && (({ profileId }) => profileIsGone(profileId));
}
