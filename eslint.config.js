import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

const NATIVE_ONLY_PACKAGES = [
  '@notifee/*',
  '@op-engineering/*',
  '@react-native-community/netinfo',
  'expo',
  'expo-*',
  'react-native-config',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-passkey',
  'react-native-share',
  'react-native-vision-camera*',
];

const listAppDirectories = (...names) => names.map(name => `app/src/${name}`);

/** `target` must not import from `from`. */
const IMPORT_ZONES = [
  { target: 'domain/src', from: ['app', 'server', 'domain/test'] },
  {
    target: 'server/src',
    from: ['app', 'server/dev', 'server/test', 'domain/test'],
  },
  { target: 'app/src', from: ['server', 'app/dev', 'app/test', 'domain/test'] },
  {
    target: 'server/src/**/*.controller.ts',
    from: ['server/src/**/*.repository.ts', 'server/src/database/*'],
  },
  {
    target: 'server/src/**/*.repository.ts',
    from: 'server/src/**/*.{service,controller}.ts',
  },
  {
    target: listAppDirectories('screens', 'components', 'hooks', 'context'),
    from: listAppDirectories('navigation', 'native'),
  },
  {
    target: listAppDirectories('components', 'hooks', 'context'),
    from: listAppDirectories('screens'),
  },
  {
    target: listAppDirectories(
      'services',
      'storage',
      'sync',
      'healthConnect',
      'notifications',
      'helpers',
    ),
    from: listAppDirectories(
      'navigation',
      'screens',
      'components',
      'hooks',
      'context',
      'native',
    ),
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/build', '**/.cache', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/native/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: NATIVE_ONLY_PACKAGES }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['app/**/*.js', 'app/src/assets/*', 'app/test/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, rules: { 'import-x/no-restricted-paths': 'off' } },
);
