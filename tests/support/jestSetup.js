import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import { closeApp } from './app';
import { resetDevice } from './device/reset';
import { installPhoneFetch } from './device/network';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('./device/network').netInfoModule);
jest.mock('expo-camera', () => require('./device/camera').cameraModule);
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { scheme: 'skincareverify' } },
  };
});
jest.mock('expo-crypto', () => require('./device/crypto').cryptoModule);
jest.mock('expo-file-system', () => require('./device/fileSystem').fileSystemModule);
jest.mock('expo-image-manipulator', () => require('./device/pictures').manipulatorModule);
jest.mock('expo-image-picker', () => require('./device/pictures').pickerModule);
jest.mock('expo-localization', () => require('./device/locale').localizationModule);
jest.mock('expo-location', () => require('./device/places').locationModule);
jest.mock('expo-secure-store', () => require('./device/secureStore').secureStoreModule);
jest.mock('expo-video', () => require('./device/video').videoModule);
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true],
  isLoaded: () => true,
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => require('./device/places').mapsModule);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useSharedValue: jest.requireActual('react-native-reanimated').useSharedValue,
}));

// The mock works out animated styles while rendering, which strict mode would blame on the sheet library.
jest.requireActual('react-native-reanimated').configureReanimatedLogger({ strict: false });

configure({ asyncUtilTimeout: 40_000 });
installPhoneFetch();
for (const name of ['clearDiskCache', 'clearMemoryCache']) jest.spyOn(Image, name).mockResolvedValue(true);

// Replies come from a real server at their own pace, so updates outside act() are expected.
const logError = console.error;
console.error = (message, ...rest) =>
  /not wrapped in act|not configured to support act/.test(message) || logError(message, ...rest);

beforeEach(async () => {
  global.standIn = await global.host.startStandIn();
  Constants.expoConfig = { scheme: 'skincareverify', extra: { apiUrl: global.standIn.origin } };
});

afterEach(async () => {
  await closeApp();
  await global.standIn.close();
  await AsyncStorage.clear();
  resetDevice();
  jest.clearAllMocks();
});
