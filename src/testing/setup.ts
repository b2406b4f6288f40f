import '@testing-library/react-native/dont-cleanup-after-each';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {fakeServer} from './fakeServer';
import {fakeSocketServer} from './fakeSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('socket.io-client', () => require('./fakeSocket'));

configure({asyncUtilTimeout: 15_000});

beforeEach(async () => {
  await AsyncStorage.clear();
  fakeServer.resetRoutes();
  fakeSocketServer.resetServer();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

// The automatic cleanup first yields to timers, which then update lists outside act().
afterEach(cleanupAsync);
