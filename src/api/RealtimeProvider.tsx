import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refetchActiveReads } from '../store/readCacheThunks';
import { useGetCurrentUserQuery } from './generated';
import { connectSocket, createSocket, type RealtimeSocket } from './realtime';

export const SocketContext = createContext<RealtimeSocket | null>(null);

/**
 * True once the socket's first attempt has succeeded or failed. Connecting refetches every mounted
 * read, so a read that no screen waits for starts then, and is requested once.
 */
export const SocketSettledContext = createContext(false);

interface RealtimeProviderProps {
  token: string;
  children: ReactNode;
}

/** Keeps the signed-in user's reads current: by socket, on reconnect and on foreground. */
export function RealtimeProvider({ token, children }: RealtimeProviderProps): ReactElement {
  const dispatch = useAppDispatch();
  const { network } = useServices();
  const apiUrl = useAppSelector(state => state.config.apiUrl);
  const socket = useMemo(() => createSocket(apiUrl, token), [apiUrl, token]);
  const [isSettled, setIsSettled] = useState(false);
  // The store copies each result into the session.
  useGetCurrentUserQuery(undefined, { skip: !isSettled });

  useEffect(() => {
    socket.once('connect', () => setIsSettled(true));
    socket.once('connect_error', () => setIsSettled(true));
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
