import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../api/generated';

export interface SessionState {
  token: string | null;
  /** Null while signed out, and while a new phone number has not chosen a role. */
  user: User | null;
  /** True after the server ended the session, so that sign-in can say why it is shown. */
  hasExpired: boolean;
}

const initialState: SessionState = { token: null, user: null, hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<{ token: string; user: User | null }>) => ({
      ...action.payload,
      hasExpired: false,
    }),
    userLoaded(state, action: PayloadAction<User>) {
      if (state.token) {
        state.user = action.payload;
      }
    },
    signedOut: () => initialState,
    sessionExpired: () => ({ ...initialState, hasExpired: true }),
  },
});

export const { signedIn, userLoaded, signedOut, sessionExpired } = sessionSlice.actions;

/** Matches the actions after which nothing of the previous account may remain. */
export const isAccountChange = isAnyOf(signedIn, signedOut, sessionExpired);
