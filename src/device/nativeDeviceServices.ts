import {keychain} from './keychain';
import {location} from './location';

export const nativeDeviceServices = {keychain, location};
