import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useConnection } from '../hooks/useConnection';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refetchActiveReads } from '../store/readCacheThunks';
import { useGetCurrentUserQuery } from './generated';
import { connectSocket, createSocket, type RealtimeSocket } from './realtime';

/** Null while offline. */
export const SocketContext = createContext<RealtimeSocket | null>(null);

/** False while offline, and until the socket's first attempt has succeeded or failed. */
export const SocketSettledContext = createContext(true);

interface RealtimeProviderProps {
  token: string;
  children: ReactNode;
}

/** Keeps the signed-in user's reads current: by socket, on reconnect and on foreground. */
export function RealtimeProvider({ token, children }: RealtimeProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const { isOnline } = useConnection();
  const apiUrl = useAppSelector(state => state.config.apiUrl);
  // Each online period has its own socket. The previous one would wait for its ping timeout and its
  // retry delay before it reconnected.
  const socket = useMemo(
    () => (isOnline ? createSocket(apiUrl, token) : null),
    [apiUrl, isOnline, token],
  );
  const [settledSocket, setSettledSocket] = useState<RealtimeSocket>();
  const isSettled = socket === settledSocket;
  // The store copies each result into the session.
  useGetCurrentUserQuery(undefined, { skip: !isSettled });

  useEffect(() => {
    if (!socket) {
      return undefined;
    }
    socket.once('connect', () => setSettledSocket(socket));
    socket.once('connect_error', () => setSettledSocket(socket));
    return connectSocket(socket, dispatch, network.refresh);
  }, [socket, dispatch, network]);

  useEffect(() => {
    let wasOnline = network.isOnline();
    return network.subscribe(() => {
      if (network.isOnline() && !wasOnline) {
        dispatch(refetchActiveReads());
      }
      wasOnline = network.isOnline();
    });
  }, [dispatch, network]);

  useForegroundEffect(() => {
    network.refresh();
    dispatch(refetchActiveReads());
  });

  return (
    <SocketContext value={socket}>
      <SocketSettledContext value={isSettled}>{children}</SocketSettledContext>
    </SocketContext>
  );
}
