import { availableParallelism } from 'node:os';
import preset from 'jest-expo/ios/jest-preset.js';

/** Packages that publish untranspiled or ES module code. */
const TRANSFORMED_PACKAGES =
  'sonner-native|lucide-react-native|@shopify/flash-list|@shopify/react-native-skia|@noble|@sentry|immer';

export default {
  // Unit and acceptance tests have one configuration because it is part of the transform cache's key.
  testMatch: ['<rootDir>/{apps/mobile,test/acceptance}/**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  // `test:unit` passes its filter to both Jest configurations, and it may match in only one.
  passWithNoTests: true,
  // An acceptance test runs its own server, so PostgreSQL's connection limit bounds this too.
  maxWorkers: Math.min(4, availableParallelism()),
  // Reading a global in Jest's sandbox is slow, and the memo model reads `Math` millions of times.
  sandboxInjectedGlobals: ['Math'],
  preset: 'jest-expo/ios',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/apps/mobile/test/environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.js'],
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES}|`),
  ),
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
};
