import { defineConfig } from '@playwright/test';
import { sharedConfiguration } from './support/sharedConfiguration.ts';

export default defineConfig({ ...sharedConfiguration, workers: 1 });
