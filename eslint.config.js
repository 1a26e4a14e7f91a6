import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'reader', 'domain'];
const NODE_FILES = ['server/**', 'scripts/**', 'bench/**', 'e2e/**', 'tests/**', '*.config.*'];

const APP_ONLY = ['app', 'components', 'hooks', 'services', 'stores', 'utils', 'config'];

const forbid = (target, folders) => ({ target: `./${target}`, from: folders.map((folder) => `./${folder}`) });
const oneWay = (layers) => layers.slice(1).map((layer, depth) => forbid(layer, layers.slice(0, depth + 1)));
const onServer = (...folders) => oneWay(folders.map((folder) => `server/${folder}`));

// Imports run one way: app → components → hooks → services → reader → domain ← server.
const zones = [
  ...oneWay(APP_LAYERS),
  ...APP_LAYERS.map((layer) => forbid(layer, ['server', 'tests'])),
  forbid('reader', [...APP_ONLY, 'i18n']),
  forbid('domain', [...APP_ONLY, 'i18n']),
  forbid('server', [...APP_ONLY, 'tests']),
  ...onServer('auth', 'config'),
  ...onServer('catalog', 'products'),
  ...onServer('staffUsers', 'reports', 'reviews', 'reportCases'),
  ...onServer('warnings', 'products'),
];

export default defineConfig([
  { ignores: ['dist/', '.expo/', '.data/', 'ios/', 'android/', 'test-results/'] },
  js.configs.recommended,
  expo,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright's fixtures take a function named `use`, which is not React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['tests/screens/**', 'tests/support/**'],
    languageOptions: { globals: { ...globals.jest, standIn: 'readonly' } },
  },
]);
