import { createAction } from '@reduxjs/toolkit';
import type { Stored } from './storage/schema';

/** Returns every slice that holds the account's data to its start. */
export const signedOut = createAction('signedOut');

/** The token and what Today needs have been read from the phone. */
export const started = createAction<{ token: string | null; stored: Stored }>('started');

/** The rest of the phone's copy has been read. It only fills what the backend has not sent meanwhile. */
export const restored = createAction<Stored>('restored');

export const requestUnanswered = createAction('requestUnanswered');

/** These matches went with a profile, and their threads go with them. */
export const matchesLost = createAction<string[]>('matchesLost');
