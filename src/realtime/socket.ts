import {io, type Socket} from 'socket.io-client';
import type {
  AcknowledgementPayloads,
  ClientEventPayloads,
  ErrorBody,
  ServerEventPayloads,
  SocketHandshake,
} from '../api/generated';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export const MAX_RECONNECT_DELAY_MS = 15_000;

type ServerEvents = {
  [Name in keyof ServerEventPayloads]: (
    payload: ServerEventPayloads[Name],
  ) => void;
};

type ClientEvents = {
  [Name in keyof ClientEventPayloads]: (
    payload: ClientEventPayloads[Name],
    acknowledge: (result: AcknowledgementPayloads[Name] | ErrorBody) => void,
  ) => void;
};

export type ApiSocket = Socket<ServerEvents, ClientEvents>;

/** Creates a disconnected socket, which calls `getToken` for each handshake. */
export function createSocket(
  apiUrl: string,
  getToken: () => string,
): ApiSocket {
  // Socket.IO would read a path prefix of `apiUrl` as a namespace.
  const {origin, pathname} = new URL(`${apiUrl}/socket.io/`);
  return io(origin, {
    path: pathname,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: sendAuth => sendAuth({token: getToken()} satisfies SocketHandshake),
  });
}
