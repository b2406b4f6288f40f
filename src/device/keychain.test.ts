import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {keychain} from './keychain';

jest.mock(
  'react-native-keychain',
  () => require('../testing/fakeKeychainLibrary').fakeKeychainLibrary,
);

it('reads the secret that was written', async () => {
  await keychain.writeSecret('tokens');

  expect(await keychain.readSecret()).toBe('tokens');
});

it('reads null after the deletion', async () => {
  await keychain.writeSecret('tokens');

  await keychain.deleteSecret();

  expect(await keychain.readSecret()).toBeNull();
});

it('keeps the secret on this device', async () => {
  await keychain.writeSecret('tokens');

  const [, , {accessible}] = setGenericPassword.mock.lastCall;
  expect(accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});

it('reads null when the secret cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await keychain.readSecret()).toBeNull();
});

it('rejects when the write fails', async () => {
  setGenericPassword.mockRejectedValueOnce(new Error('Keystore unavailable'));

  await expect(keychain.writeSecret('tokens')).rejects.toThrow('Keystore');
});
