import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {waitFor} from '@testing-library/react-native';
import {fakeServer} from '../testing/fakeServer';
import {checkServerConnection, monitorConnectivity} from './connectivity';
import {searchClinics} from './generated';
import {createAnonymousClient} from './httpClient';

const API_URL = 'http://localhost';

let stopMonitoring;

function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
}

beforeEach(() => {
  stopMonitoring = monitorConnectivity(API_URL);
});

afterEach(() => stopMonitoring());

it('goes offline when the phone loses its network', () => {
  emitNetworkState({isConnected: false});

  expect(onlineManager.isOnline()).toBe(false);
});

it('goes offline when a request finds the server unreachable', async () => {
  fakeServer.isReachable = false;

  await searchClinics({
    client: createAnonymousClient(API_URL),
    throwOnError: false,
  });

  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
});

it('goes online by itself when the server answers again', async () => {
  onlineManager.setOnline(false);

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

it('sends one probe for concurrent checks', async () => {
  await Promise.all([
    checkServerConnection(API_URL),
    checkServerConnection(API_URL),
  ]);

  expect(fakeServer.listRequests('GET /health/ready')).toHaveLength(1);
});
