import {Platform} from 'react-native';

export function getApiUrl(): string {
  // The Android emulator reaches its host at 10.0.2.2.
  return `http://${Platform.OS === 'android' ? '10.0.2.2' : 'localhost'}:8000`;
}
