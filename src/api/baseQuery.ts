import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { serverOffsetMeasured } from '../store/serverClockSlice';
import { sessionExpired, type SessionState } from '../store/sessionSlice';

const REQUEST_TIMEOUT_MS = 15_000;

/** The part of the root state that requests read. `RootState` itself depends on this module. */
interface RequestState {
  config: { apiUrl: string };
  session: SessionState;
}

export function createAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export const baseQuery: BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError> = async (
  args,
  queryApi,
  extraOptions,
) => {
  const getState = (): RequestState => queryApi.getState() as RequestState;
  const { config, session } = getState();
  const sendRequest = fetchBaseQuery({
    baseUrl: config.apiUrl,
    headers: createAuthorizationHeaders(session.token),
    timeout: REQUEST_TIMEOUT_MS,
    responseHandler: 'content-type',
  });
  const startedAt = Date.now();
  const result = await sendRequest(args, queryApi, extraOptions);

  const serverTime = result.meta?.response?.headers.get('X-Server-Time');
  if (serverTime) {
    queryApi.dispatch(serverOffsetMeasured(Date.parse(serverTime) - Date.now()));
  }
  // A late 401 for a previous token must not end the session that replaced it.
  if (result.error?.status === 401 && session.token && session.token === getState().session.token) {
    queryApi.dispatch(sessionExpired());
  }
  // Expo's fetch rejects an aborted request with a generic error, which hides the timeout.
  if (result.error?.status === 'FETCH_ERROR' && Date.now() - startedAt >= REQUEST_TIMEOUT_MS) {
    return { error: { status: 'TIMEOUT_ERROR', error: result.error.error } };
  }
  return result;
};
