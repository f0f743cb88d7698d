import 'react-native-gesture-handler/jestSetup';

// Fakes of the native modules. Everything above them, the SQL and the server included, is real.

Object.assign(globalThis, { WebSocket: require('ws') });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn(), addBreadcrumb: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-linking', () => ({ createURL: () => 'smartoffice://' }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-notifications', () => require('./fake-notifications').expoNotifications);
jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(async () => {}), NotificationFeedbackType: {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', measurementSystem: 'metric' }],
  getCalendars: () => [
    { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone, firstWeekday: 2, uses24hourClock: true },
  ],
}));

jest.mock('expo-sqlite', () => {
  const files = new Map();
  return {
    deleteDatabaseAsync: async (name: string) => void files.delete(name),
    async openDatabaseAsync(name: string) {
      if (!files.has(name)) files.set(name, require('./node-sqlite').nodeSqlite());
      const { all, run, exec, close } = files.get(name);
      return { getAllAsync: all, runAsync: run, execAsync: exec, closeAsync: close };
    },
  };
});

jest.mock('expo-audio', () => {
  const subscription = () => ({ remove() {} });
  const stream = { start: jest.fn(), stop: jest.fn(), addListener: jest.fn(subscription) };
  return {
    useAudioStream: () => ({ stream }),
    requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: true })),
    setAudioModeAsync: jest.fn(async () => {}),
  };
});
