import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid} from 'react-native';
import {setPlatform} from '../testing/platform';
import {location} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

let requestAndroidPermission;

beforeEach(() => {
  jest.clearAllMocks();
  requestAndroidPermission = jest
    .spyOn(PermissionsAndroid, 'request')
    .mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({coords: {latitude: 35.6, longitude: 139.7}}),
  );
});

it.each(['android', 'ios'])('returns the position on %s', async os => {
  setPlatform(os);

  expect(await location.requestPosition()).toEqual({
    status: 'granted',
    position: {lat: 35.6, lng: 139.7},
  });
});

it('asks Android only for the approximate location', async () => {
  setPlatform('android');

  await location.requestPosition();

  expect(requestAndroidPermission.mock.calls).toEqual([
    ['android.permission.ACCESS_COARSE_LOCATION'],
  ]);
});

it.each(['denied', 'never_ask_again'])(
  'returns denied when the Android prompt ends with %s',
  async answer => {
    setPlatform('android');
    requestAndroidPermission.mockResolvedValue(answer);

    expect(await location.requestPosition()).toEqual({status: 'denied'});
  },
);

it.each([
  ['denied', 'PERMISSION_DENIED'],
  ['failed', 'POSITION_UNAVAILABLE'],
  ['failed', 'TIMEOUT'],
])('returns %s for the error %s', async (status, errorName) => {
  const codes = {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3};
  setPlatform('ios');
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({...codes, code: codes[errorName]}),
  );

  expect(await location.requestPosition()).toEqual({status});
});
