import 'react-native-gesture-handler/jestSetup';
import * as fc from 'fast-check';

fc.configureGlobal({ seed: 1446, numRuns: 200 });

// Only the device's edge is faked. SQL runs on real SQLite files.
jest.mock('expo-sqlite', () => require('./expoSqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-blob-util/utils/nativeModule', () => require('./blobUtil'));
jest.mock('@react-native-community/netinfo', () => require('./netInfo'));
jest.mock('react-native-google-mobile-ads', () => require('./mobileAds'));
jest.mock('react-native-localize', () => ({ getCountry: jest.fn(() => 'EG') }));
jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('expo-audio', () => require('./expoAudio'));
jest.mock('expo-crypto', () => require('./expoCrypto'));
jest.mock('expo-notifications/build/NotificationScheduler', () => require('./expoNotifications').scheduler);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => require('./expoNotifications').permissions);
jest.mock('expo-notifications/build/NotificationChannelManager', () => require('./expoNotifications').channels);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => require('./expoNotifications').emitter);
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => require('./expoNotifications').handler);
jest.mock('expo-sensors', () => {
  const sensor = () => ({
    isAvailableAsync: jest.fn(async () => true),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  });
  return { Accelerometer: sensor(), Magnetometer: sensor() };
});
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// React Native's own stand-in for a native view keeps its tag in a field that the renderer does not read.
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => {
  const renderer = jest.requireActual('react-native/Libraries/ReactNative/RendererImplementation');
  return { ...renderer, findNodeHandle: (view) => view?._nativeTag ?? renderer.findNodeHandle(view) };
});

afterEach(() => {
  require('./blobUtil').disk.erase();
  require('./netInfo').forgetListeners();
  require('./expoNotifications').reset();
});
