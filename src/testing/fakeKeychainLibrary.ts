const entriesByService = new Map();

/** Replaces react-native-keychain, which ships no mock. */
export const fakeKeychainLibrary = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(
    async ({service}) => entriesByService.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, {service}) =>
    entriesByService.set(service, {username, password}),
  ),
  resetGenericPassword: async ({service}) => entriesByService.delete(service),
};
