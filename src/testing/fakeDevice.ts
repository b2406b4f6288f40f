function createFakeKeychain() {
  let storedSecret = null;
  return {
    readSecret: async () => storedSecret,
    async writeSecret(secret) {
      storedSecret = secret;
    },
    async deleteSecret() {
      storedSecret = null;
    },
  };
}

function createFakeFileStorage() {
  const paths = new Set<string>();
  const listPathsUnder = directory =>
    [...paths].filter(path => `${path}/`.startsWith(`${directory}/`));
  return {
    paths,
    findFileUri: async path => (paths.has(path) ? `file:///${path}` : null),
    downloadFile: jest.fn(async ({path}) => {
      paths.add(path);
      return 200;
    }),
    moveFile: jest.fn(async (_sourceUri, path) => {
      paths.add(path);
    }),
    listFileNames: async directory =>
      listPathsUnder(directory).map(path => path.slice(directory.length + 1)),
    deletePath: async deletedPath =>
      listPathsUnder(deletedPath).forEach(path => paths.delete(path)),
    createUploadBody: async () => new FormData(),
    openFile: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
  };
}

/** Starts without permission, and grants it on request. */
function createFakeNotifications() {
  const notificationsById = new Map();
  let pressListener = null;
  const service = {
    isGranted: false,
    /** The target of the notification whose press launches the app. */
    launchTarget: null,
    listNotifications: () => [...notificationsById.values()],
    pressNotification: target => pressListener(target),

    hasPermission: async () => service.isGranted,
    requestPermission: jest.fn(async () => {
      service.isGranted = true;
      return true;
    }),
    openSystemSettings: jest.fn(async () => {}),
    listNotificationIds: async () => [...notificationsById.keys()],
    scheduleNotification: jest.fn(async notification => {
      notificationsById.set(notification.id, notification);
    }),
    async cancelNotification(id) {
      notificationsById.delete(id);
    },
    setPressListener(listener) {
      pressListener = listener;
      if (service.launchTarget) {
        listener(service.launchTarget);
      }
      return () => {
        pressListener = null;
      };
    },
  };
  return service;
}

export function createFakeDevice() {
  return {
    keychain: createFakeKeychain(),
    location: {requestPosition: jest.fn(async () => ({status: 'denied'}))},
    files: createFakeFileStorage(),
    photoPicker: {pickPhoto: jest.fn(async () => ({status: 'cancelled'}))},
    clipboard: {copyText: jest.fn()},
    notifications: createFakeNotifications(),
    DatePicker: jest.fn(() => null),
  };
}
