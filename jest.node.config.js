import { availableParallelism } from 'node:os';

const sharedConfiguration = {
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'esnext' } }] },
};

// These run as ES modules. React Native's packages cannot, so the app's tests have their own configuration.
export default {
  testTimeout: 30_000,
  // `test:unit` passes its filter to both Jest configurations, and it may match in only one.
  passWithNoTests: true,
  // Each worker's server opens up to 21 connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(3, availableParallelism()),
  // A worker's heap reaches 1 GB, and Node can need more than the default 500 ms to free it when exiting.
  workerGracefulExitTimeout: 10_000,
  projects: [
    { ...sharedConfiguration, displayName: 'packages', testMatch: ['<rootDir>/packages/**/*.test.ts'] },
    {
      ...sharedConfiguration,
      displayName: 'server',
      testMatch: ['<rootDir>/{apps/server,dev}/**/*.test.ts'],
      globalSetup: '<rootDir>/apps/server/test/globalSetup.js',
      globalTeardown: '<rootDir>/apps/server/test/globalTeardown.js',
    },
  ],
};
