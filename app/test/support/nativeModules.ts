// Stand-ins for the libraries' native halves. Their JavaScript is the real one.

/** What outlives the app's process. */
export const createPhone = () => ({
  storage: new Map<string, string>(),
  keychain: null as { username: string; password: string } | null,
  authorizationStatus: -1,
  alarms: new Map<string, any>(),
  tapped: null as unknown,
});

const EMITTER = { addListener() {}, removeListeners() {} };
const constants = (values: object = {}) => ({
  ...EMITTER,
  ...values,
  getConstants: () => values,
});

export const nativeModulesOf = (phone: ReturnType<typeof createPhone>) => ({
  RNAsyncStorage: {
    getKeys: async () => [...phone.storage.keys()],
    getValues: async (_database, keys) =>
      keys.map(key => ({ key, value: phone.storage.get(key) ?? null })),
    setValues: async (_database, entries) =>
      entries.forEach(({ key, value }) => phone.storage.set(key, value)),
    removeValues: async (_database, keys) =>
      keys.forEach(key => phone.storage.delete(key)),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: async () => phone.keychain ?? false,
    setGenericPasswordForOptions: async (_options, username, password) =>
      (phone.keychain = { username, password }),
    resetGenericPasswordForOptions: async () => (phone.keychain = null),
  },
  NotifeeApiModule: {
    ...EMITTER,
    getNotificationSettings: async () => ({
      authorizationStatus: phone.authorizationStatus,
      ios: {},
    }),
    requestPermission: async () => ({
      authorizationStatus: (phone.authorizationStatus = 1),
      ios: {},
    }),
    getInitialNotification: async () => phone.tapped,
    getTriggerNotifications: async () => [...phone.alarms.values()],
    createTriggerNotification: async (notification, trigger) =>
      phone.alarms.set(notification.id, { notification, trigger }),
    cancelTriggerNotification: async id => phone.alarms.delete(id),
    cancelAllNotifications: async () => phone.alarms.clear(),
  },
  ReactNativeBlobUtil: {
    ...constants({ DocumentDir: '/documents' }),
    fetchBlob() {},
    fetchBlobForm() {},
    exists: (_path, done) => done(true),
    ls: async () => [],
    lstat: (_path, done) => done(null, []),
  },
  RNCNetInfo: {
    ...EMITTER,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  RNCSafeAreaContext: constants(),
  RNSimpleToast: { ...constants({ LONG: 1 }), show() {} },
  RNPermissions: {},
  RNCalendarEvents: {},
  RNShare: constants(),
});
