import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { accountSlice } from './account';
import { alertsSlice } from './alerts';
import { api } from './api/base';
import { conversationsSlice } from './chat/conversations';
import { threadsSlice } from './chat/threads';
import { deviceSlice } from './device';
import { matchesSlice } from './matches';
import { readingsSlice } from './readings';

const reducer = combineSlices(
  api,
  accountSlice,
  deviceSlice,
  readingsSlice,
  threadsSlice,
  conversationsSlice,
  matchesSlice,
  alertsSlice,
);

export const createStore = () =>
  configureStore({
    reducer,
    // The state holds the token and every question.
    devTools: false,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(createListenerMiddleware().middleware)
        .concat(api.middleware),
  });

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type Thunk<Result> = ThunkAction<Result, RootState, unknown, UnknownAction>;
