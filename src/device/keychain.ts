import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type {Keychain} from './DeviceServices';

const service = 'jp.haribiyori.app.credentials';

export const keychain: Keychain = {
  async readSecret() {
    // Android can lose the key of an entry. An error would then block every launch; null leads to sign-in.
    const entry = await getGenericPassword({service}).catch(() => null);
    return entry ? entry.password : null;
  },
  async writeSecret(secret) {
    await setGenericPassword('patient', secret, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async deleteSecret() {
    await resetGenericPassword({service});
  },
};
