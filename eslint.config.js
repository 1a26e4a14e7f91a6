import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const APP_LAYERS = ['app', 'components', 'hooks', 'services', 'domain'];
const NODE_FILES = ['server/**', 'scripts/**', 'bench/**', 'e2e/**', 'tests/**', '*.config.*'];

// Imports run one way: app → components → hooks → services → domain ← server.
const zones = [
  ...APP_LAYERS.map((layer, depth) => ({
    target: `./${layer}`,
    from: [...APP_LAYERS.slice(0, depth), 'server', 'tests'].map((folder) => `./${folder}`),
  })),
  { target: './domain', from: ['./stores', './utils', './config', './i18n'] },
  {
    target: './server',
    from: ['./app', './components', './hooks', './services', './stores', './utils', './tests'],
  },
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
