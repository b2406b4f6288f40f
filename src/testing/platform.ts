import {Platform} from 'react-native';

/** Sets `Platform.OS` until mocks are restored. */
export function setPlatform(os) {
  jest.replaceProperty(Platform, 'OS', os);
}
