import { readdirSync } from 'node:fs';
import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const APP = './apps/mobile/src';
const SERVER = './apps/server/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

const listFeatures = (root) => readdirSync(new URL(`${root}/features`, import.meta.url));
const forbidAppImports = (target, layers) => ({
  target: `${APP}/${target}`,
  from: layers.map((layer) => `${APP}/${layer}`),
});

/** The dependency direction that docs/architecture.md describes. */
const IMPORT_ZONES = [
  {
    target: ['./apps', './packages'],
    from: ['./dev', './test', './benchmarks', './apps/mobile/test', './apps/server/test'],
  },
  { target: './packages', from: './apps' },
  { target: './apps/mobile', from: './apps/server' },
  { target: './apps/server', from: './apps/mobile' },
  forbidAppImports('features', ['navigation']),
  forbidAppImports('components', ['navigation', 'features']),
  forbidAppImports('operations', ['navigation', 'features', 'components', 'design-system']),
  forbidAppImports('design-system', ['navigation', 'features', 'components', 'operations', 'store', 'api', 'domain']),
  ...['store', 'api', 'device', 'domain'].map((layer) =>
    forbidAppImports(layer, ['navigation', 'features', 'components', 'design-system', 'operations']),
  ),
  forbidAppImports('device', ['store', 'api']),
  forbidAppImports('domain', ['store', 'api', 'device']),
  ...listFeatures(APP).map((feature) => ({
    target: `${APP}/features/${feature}`,
    from: `${APP}/features`,
    except: [`./${feature}`],
    message: 'Features navigate to each other. Move shared code to components/ or operations/.',
  })),
  ...listFeatures(SERVER).map((feature) => ({
    target: `${SERVER}/features/!(${feature})/**`,
    from: `${SERVER}/features/${feature}/**/*Repository.ts`,
    message: "Call the other feature's service.",
  })),
];

/** Modules that need the phone. The Expo modules listed after `!` only draw. */
const NATIVE_MODULE_PATTERNS = [
  'expo',
  'expo-*',
  '!expo-blur',
  '!expo-font',
  '!expo-image',
  '!expo-linear-gradient',
  '!expo-status-bar',
  'react-native-mmkv',
  '@sentry/react-native',
  '@react-native-community/datetimepicker',
];

const HERMES_MESSAGE = 'Node and Chromium have this, but Hermes on the iPhone is not known to.';
const restrictMethods = (properties, object) =>
  properties.map((property) => ({ object, property, message: HERMES_MESSAGE }));

/** No test runs on iOS, so these would pass every test and fail on the phone. */
const IPHONE_RULES = {
  'no-restricted-globals': [
    'error',
    ...['Buffer', 'crypto', 'document', 'Iterator', 'localStorage', 'Temporal', 'WebAssembly'].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...restrictMethods(['toSorted', 'groupBy', 'fromAsync', 'isWellFormed', 'toWellFormed', 'toBase64', 'toHex']),
    ...restrictMethods(['difference', 'symmetricDifference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom']),
    ...['union', 'intersection'].map((property) => ({ property, allowObjects: ['z'], message: HERMES_MESSAGE })),
    ...restrictMethods(['try', 'withResolvers'], 'Promise'),
    ...restrictMethods(['escape'], 'RegExp'),
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message: HERMES_MESSAGE },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name!="next"] > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
      message: `Spread the iterator instead of calling an iterator helper. ${HERMES_MESSAGE}`,
    },
    { selector: 'Property[key.name="notation"]', message: HERMES_MESSAGE },
    { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
    {
      selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
      message: 'VoiceOver cannot adjust role="slider". Use accessibilityRole="adjustable".',
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', '.data', 'test-results']),
  eslint.configs.recommended,
  typescript.configs.strictTypeChecked,
  typescript.configs.stylisticTypeChecked,
  {
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.node.json', './tsconfig.app.json', './benchmarks/*/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: './tsconfig.node.json' })],
    },
    rules: {
      eqeqeq: 'error',
      'no-undef': 'off',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }] },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/device/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['ActionSheetIOS', 'Alert', 'AppState', 'Linking', 'Platform', 'Share'],
              message: 'Use `services`.',
            },
          ],
          patterns: [
            { group: NATIVE_MODULE_PATTERNS, message: 'Only device/ imports native modules. Use `services`.' },
          ],
        },
      ],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}', 'packages/*/src/**/*.ts'], ignores: TEST_FILES, rules: IPHONE_RULES },
  // A fake implements an asynchronous interface without waiting for anything.
  { files: ['dev/**'], rules: { '@typescript-eslint/require-await': 'off' } },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's mock factories and environments use `require`.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
