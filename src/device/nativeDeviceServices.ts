import {Platform} from 'react-native';
import {AndroidDatePicker} from './AndroidDatePicker';
import {clipboard} from './clipboard';
import type {DeviceServices} from './DeviceServices';
import {fileStorage} from './fileStorage';
import {IosDatePicker} from './IosDatePicker';
import {keychain} from './keychain';
import {location} from './location';
import {createNotificationService} from './notifications';
import {photoPicker} from './photoPicker';

export function createNativeDeviceServices(): DeviceServices {
  return {
    keychain,
    location,
    files: fileStorage,
    photoPicker,
    clipboard,
    notifications: createNotificationService(),
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  };
}
