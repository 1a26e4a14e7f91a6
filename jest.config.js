import android from 'jest-expo/android/jest-preset.js';
import ios from 'jest-expo/ios/jest-preset.js';

// These ship only as ES modules, so Babel has to see them.
const UNTRANSPILED = 'marked|entities|p-limit|yocto-queue|@noble|standard-navigation';

const project = ({ watchPlugins, snapshotResolver, ...preset }, displayName) => ({
  ...preset,
  displayName,
  roots: ['<rootDir>/tests/screens'],
  testMatch: ['**/*.test.js'],
  testEnvironment: '<rootDir>/tests/support/jestEnvironment.cjs',
  transform: { '\\.zip$': '<rootDir>/tests/support/zipTransform.cjs', ...preset.transform },
  setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED}|`),
  ),
});

export default {
  projects: [project(ios, 'ios'), project(android, 'android')],
  maxWorkers: '100%',
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
};
