import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';
import type {LocationService, PositionResult} from './DeviceServices';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15_000,
  maximumAge: 300_000,
};

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'granted',
          position: {lat: coords.latitude, lng: coords.longitude},
        }),
      error =>
        resolve({
          status: error.code === error.PERMISSION_DENIED ? 'denied' : 'failed',
        }),
      POSITION_OPTIONS,
    ),
  );
}

export const location: LocationService = {
  async requestPosition() {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      // On Android the library's own request includes precise location.
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      locationProvider: 'android',
    });
    if (isAndroid) {
      const permission = await PermissionsAndroid.request(
        'android.permission.ACCESS_COARSE_LOCATION',
      );
      if (permission !== 'granted') {
        return {status: 'denied'};
      }
    }
    return readPosition();
  },
};
