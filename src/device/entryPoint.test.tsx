import {render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {setGenericPassword} from 'react-native-keychain';
import {buildCredentials} from '../testing/factories';
import {fakeServer} from '../testing/fakeServer';
import {setPlatform} from '../testing/platform';
import {fillField, pressButton} from '../testing/renderApp';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock(
  'react-native-blob-util',
  () => require('../testing/fakeBlobUtil').fakeBlobUtil,
);
jest.mock(
  'react-native-keychain',
  () => require('../testing/fakeKeychainLibrary').fakeKeychainLibrary,
);
jest.mock('react-native-share', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL: 'http://localhost:8081/index.bundle'});
  jest
    .requireMock('@notifee/react-native')
    .default.getInitialNotification.mockResolvedValue(null);
  require('../../index');
});

it('registers the name that the native projects start', () => {
  expect(registerComponent).toHaveBeenCalledWith(
    'Haribiyori',
    expect.any(Function),
  );
});

it.each(['android', 'ios'])(
  'signs in with the native adapters on %s',
  async os => {
    setPlatform(os);
    setGenericPassword.mockClear();
    const credentials = buildCredentials();
    fakeServer.setResponse('POST /auth/login', credentials);
    fakeServer.setResponse('GET /me', credentials.user);
    const [, getRootComponent] = registerComponent.mock.lastCall;
    const PhoneApp = getRootComponent();
    render(<PhoneApp />);

    await fillField('E-mail', 'patient@example.com');
    await fillField('Password', 'correct-password');
    await pressButton('Sign in');

    expect(
      await screen.findByRole('button', {name: 'Bookings'}),
    ).toBeOnTheScreen();
    await waitFor(() => expect(setGenericPassword).toHaveBeenCalled());
  },
);
