import {focusManager, onlineManager} from '@tanstack/react-query';
import {fakeSocketServer} from '../testing/fakeSocket';
import {MAX_RECONNECT_DELAY_MS} from './socket';
import {SocketConnection} from './SocketConnection';

let tokens;
let socket;
let stopConnection;

function createTokenSource() {
  let accessToken = 'access-1';
  return {
    getAccessToken: () => accessToken,
    renewAccessToken: jest.fn(async () => (accessToken = 'access-2')),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  tokens = createTokenSource();
  const connection = new SocketConnection('http://localhost', tokens);
  socket = connection.socket;
  stopConnection = connection.startConnection();
});

afterEach(() => {
  stopConnection();
  jest.useRealTimers();
});

it('sends the access token in the handshake', () => {
  expect(fakeSocketServer.handshakeTokens).toEqual(['access-1']);
});

it('reconnects with a fresh token after the server closes the socket', async () => {
  await fakeSocketServer.revokeToken();
  await jest.runAllTimersAsync();

  expect(socket.connected).toBe(true);
  expect(fakeSocketServer.handshakeTokens.at(-1)).toBe('access-2');
});

it('repeats a token refresh that failed', async () => {
  tokens.renewAccessToken.mockRejectedValueOnce(new Error('Network Error'));

  await fakeSocketServer.revokeToken();
  await jest.runAllTimersAsync();

  expect(socket.connected).toBe(true);
});

it('backs off to the maximum delay while handshakes are refused', async () => {
  tokens.renewAccessToken.mockRejectedValue(new Error('Network Error'));
  await fakeSocketServer.revokeToken();
  await jest.advanceTimersByTimeAsync(60_000);
  fakeSocketServer.handshakeTokens = [];

  await jest.advanceTimersByTimeAsync(3 * MAX_RECONNECT_DELAY_MS);

  expect(fakeSocketServer.handshakeTokens).toHaveLength(3);
});

it('cancels a pending reconnect when it is stopped', async () => {
  await fakeSocketServer.revokeToken();

  stopConnection();
  await jest.runAllTimersAsync();

  expect(fakeSocketServer.handshakeTokens).toEqual(['access-1']);
});

describe.each([
  ['in the background', isAvailable => focusManager.setFocused(isAvailable)],
  ['offline', isAvailable => onlineManager.setOnline(isAvailable)],
])('while the app is %s', (_stateName, setAvailable) => {
  it('closes the socket', () => {
    setAvailable(false);

    expect(socket.connected).toBe(false);
  });

  it('opens the socket again afterwards', () => {
    setAvailable(false);

    setAvailable(true);

    expect(socket.connected).toBe(true);
  });
});
