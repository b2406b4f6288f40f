import type {
  DeviceServices,
  Keychain,
  LocationService,
} from '../../src/device/DeviceServices';
import {BrowserDatePicker} from './BrowserDatePicker';
import {browserFileStorage} from './browserFileStorage';
import {browserNotifications} from './browserNotifications';
import {browserPhotoPicker} from './browserPhotoPicker';

const keychain: Keychain = {
  readSecret: async () => localStorage.getItem('keychain'),
  writeSecret: async secret => localStorage.setItem('keychain', secret),
  deleteSecret: async () => localStorage.removeItem('keychain'),
};

const location: LocationService = {
  requestPosition: () =>
    new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({
            status: 'granted',
            position: {lat: coords.latitude, lng: coords.longitude},
          }),
        error =>
          resolve({
            status:
              error.code === error.PERMISSION_DENIED ? 'denied' : 'failed',
          }),
      ),
    ),
};

export const browserDeviceServices: DeviceServices = {
  keychain,
  location,
  files: browserFileStorage,
  photoPicker: browserPhotoPicker,
  clipboard: {copyText: text => navigator.clipboard.writeText(text)},
  notifications: browserNotifications,
  DatePicker: BrowserDatePicker,
};
