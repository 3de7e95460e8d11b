// Fakes of the native side of each library. A test file changes what they answer.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void items.delete(key)),
  };
});

jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskRegisteredAsync: jest.fn(async () => false),
}));

jest.mock('expo-location', () => {
  const unasked = async () => ({ status: 'undetermined', granted: false, canAskAgain: true });
  return {
    Accuracy: { Balanced: 3 },
    getForegroundPermissionsAsync: jest.fn(unasked),
    getBackgroundPermissionsAsync: jest.fn(unasked),
    requestForegroundPermissionsAsync: jest.fn(unasked),
    requestBackgroundPermissionsAsync: jest.fn(unasked),
    getCurrentPositionAsync: jest.fn(),
    watchPositionAsync: jest.fn(async () => ({ remove() {} })),
    startLocationUpdatesAsync: jest.fn(async () => {}),
    stopLocationUpdatesAsync: jest.fn(async () => {}),
  };
});

jest.mock('expo-notifications', () => {
  const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });
  const listen = () => ({ remove() {} });
  return {
    AndroidImportance: { LOW: 4, HIGH: 6 },
    getPermissionsAsync: jest.fn(granted),
    requestPermissionsAsync: jest.fn(granted),
    getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'token-1' })),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    addPushTokenListener: jest.fn(listen),
    addNotificationReceivedListener: jest.fn(listen),
    addNotificationResponseReceivedListener: jest.fn(listen),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    getPresentedNotificationsAsync: jest.fn(async () => []),
    dismissAllNotificationsAsync: jest.fn(async () => {}),
  };
});

// The router's test library installs Reanimated's own mock, which leaves this hook out.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// Mapbox's own mock lacks these two events, and would warn of them at every render.
Object.assign(jest.requireActual('react-native').NativeModules.RNMBXModule.EventTypes, {
  MapLoadingError: 'MapLoadingError',
  CameraChanged: 'CameraChanged',
});
