import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.test.ts', 'e2e/**', 'firestore-tests/**', 'dev/tests/**'];

const DEV_IMPORTS = {
  regex: '(^|/)dev(/|$)',
  message: 'Production code must not import dev/. Inject the dependency from a dev entry point.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-i18next'],
  message: 'This layer must not use React.',
};
const SERVER_IMPORTS = {
  regex: '^(firebase-admin|firebase-functions|@alun/functions)|/functions/src',
  message: 'Only the server imports server modules.',
};
const APP_IMPORTS = {
  regex: '^(@/|@alun/app)|/app/src',
  message: 'Only the app imports app modules.',
};
const PLATFORM_IMPORTS = {
  regex: `^(node:|react|expo|firebase|(${builtinModules.join('|')})$)`,
  message: 'core must not import React, Firebase or Node modules.',
};

// The DOM, Node and ES2022 types declare these, but neither Hermes nor the polyfills of React Native
// and Expo define them. The `lib` option of the tsconfig files excludes everything after ES2022.
const UNSUPPORTED_API_MESSAGE = 'It does not exist on iOS and Android.';
const UNSUPPORTED_GLOBALS = [
  'Atomics',
  'Buffer',
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'sessionStorage',
].map((name) => ({ name, message: UNSUPPORTED_API_MESSAGE }));
const UNSUPPORTED_SYNTAX = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
    message: 'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
  },
  {
    selector:
      'MemberExpression[property.name="throwIfAborted"], MemberExpression[property.name="reason"]:matches([object.name=/signal$/i], [object.property.name=/signal$/i])',
    message: 'The AbortSignal of React Native has no throwIfAborted and no reason.',
  },
  {
    selector:
      'NewExpression[callee.name="TextDecoder"][arguments.length>0][arguments.0.value!="utf-8"]',
    message: 'The TextDecoder of Expo decodes only "utf-8".',
  },
];

function forbidLayers(...layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports run one way: screens → hooks → api, storage, sync, services → core.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.build',
    '.dev-data',
    'app/ios',
    'app/android',
    'test-results',
    '**/expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: { react: { version: '19.2' } },
    // The type checker already verifies module resolution and exported names.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['app/{App.tsx,index.ts}', 'app/src/**', 'core/src/**', 'dev/device/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { globals: UNSUPPORTED_GLOBALS, checkGlobalObject: true }],
      'no-restricted-syntax': ['error', ...UNSUPPORTED_SYNTAX],
    },
  },
  restrictImports(['app/**'], [SERVER_IMPORTS]),
  restrictImports(
    ['app/src/{screens,components}/**'],
    [SERVER_IMPORTS, forbidLayers('api', 'storage', 'sync', 'services', 'runtime')],
  ),
  restrictImports(['app/src/hooks/**'], [SERVER_IMPORTS, forbidLayers('screens', 'components')]),
  restrictImports(
    ['app/src/services/**'],
    [SERVER_IMPORTS, forbidLayers('screens', 'components', 'hooks')],
  ),
  restrictImports(
    ['app/src/{api,storage,sync,runtime}/**'],
    [SERVER_IMPORTS, REACT_IMPORTS, forbidLayers('screens', 'components', 'hooks')],
  ),
  restrictImports(['functions/**'], [APP_IMPORTS, REACT_IMPORTS]),
  restrictImports(['core/**'], [APP_IMPORTS, SERVER_IMPORTS, PLATFORM_IMPORTS]),
  restrictImports(['core/**/*.test.ts'], [APP_IMPORTS, SERVER_IMPORTS]),
]);
